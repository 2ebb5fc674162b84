import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./types";

export async function pickFile(): Promise<PickedFile | null> {
  // Phones mislabel music files, so every type is offered and the content decides.
  const result = await getDocumentAsync({ type: "*/*", base64: false, copyToCacheDirectory: true });
  if (result.canceled) return null;
  const [{ name, uri, size = 0 }] = result.assets;
  return { name, uri, byteCount: size };
}
