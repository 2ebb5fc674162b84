/** A file service in memory. Set `nextPickedFile` to `{ name, bytes }` before the picker opens. */
export function createMemoryFiles() {
  const files = {
    storedFiles: new Map(),
    sharedFiles: [],
    nextPickedFile: null,

    async pickFile() {
      if (!files.nextPickedFile) return null;
      const { name, bytes } = files.nextPickedFile;
      return { name, uri: "picked", byteCount: bytes.length };
    },
    openIncomingFile: () => files.pickFile(),
    releasePickedFile() {},
    readBytes: async (uri) =>
      uri === "picked" ? files.nextPickedFile.bytes : files.storedFiles.get(uri),
    async readAsset(assetModule) {
      throw new Error(`Asset ${assetModule} is not available in tests`);
    },
    shareBytes: async (bytes, file) => void files.sharedFiles.push({ ...file, bytes }),
    shareStoredFile: (path, file) => files.shareBytes(files.storedFiles.get(path), file),
    deleteExportFiles() {
      files.sharedFiles = [];
    },
    async createStoredFile(path) {
      files.storedFiles.set(path, new Uint8Array());
      return {
        async appendBytes(bytes) {
          files.storedFiles.set(
            path,
            new Uint8Array(Buffer.concat([files.storedFiles.get(path), bytes])),
          );
        },
        closeFile: async () => {},
      };
    },
    getStoredFileUri: async (path) => path,
    listStoredFiles: async (directory) =>
      [...files.storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`)),
    deleteStoredFile: async (path) => void files.storedFiles.delete(path),
  };
  return files;
}
