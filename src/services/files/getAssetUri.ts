import { Asset } from "expo-asset";

/** Resolves a bundled asset to a file URI on phones and to a URL path in the browser. */
export async function getAssetUri(assetModule: number): Promise<string> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}
