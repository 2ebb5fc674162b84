// Stored files live in the browser's origin private file system.
import { getAssetUri } from "./getAssetUri";
import { pickFile } from "./pickFile";
import type { FileService, StoredPath } from "./types";

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const objectUrlByPath = new Map<StoredPath, string>();

async function openDirectory(directoryName: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directoryName, { create: true });
}

async function openFile(
  path: StoredPath,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [directoryName, fileName] = path.split("/");
  return (await openDirectory(directoryName)).getFileHandle(fileName, options);
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const fileService: FileService = {
  pickFile,
  openIncomingFile: () => Promise.reject(new Error("A browser receives no incoming files")),
  releasePickedFile: ({ uri }) => URL.revokeObjectURL(uri),
  readBytes,
  readAsset: async (assetModule) => readBytes(await getAssetUri(assetModule)),

  async shareBytes(bytes, { name, mimeType }) {
    downloadBlob(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }), name);
  },

  async shareStoredFile(path, { name, mimeType }) {
    const file = await (await openFile(path)).getFile();
    downloadBlob(new Blob([file], { type: mimeType }), name);
  },

  // A download leaves no copy with the app.
  deleteExportFiles() {},

  async createStoredFile(path) {
    const stream = await (await openFile(path, { create: true })).createWritable();
    return {
      appendBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      closeFile: () => stream.close(),
    };
  },

  async getStoredFileUri(path) {
    const objectUrl =
      objectUrlByPath.get(path) ?? URL.createObjectURL(await (await openFile(path)).getFile());
    objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  },

  async listStoredFiles(directoryName) {
    const paths: StoredPath[] = [];
    for await (const fileName of (await openDirectory(directoryName)).keys()) {
      paths.push(`${directoryName}/${fileName}`);
    }
    return paths;
  },

  async deleteStoredFile(path) {
    const objectUrl = objectUrlByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlByPath.delete(path);

    const [directoryName, fileName] = path.split("/");
    try {
      await (await openDirectory(directoryName)).removeEntry(fileName);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === "NotFoundError")) throw error;
    }
  },
};
