import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getAssetUri } from "./getAssetUri";
import { pickFile } from "./pickFile";
import type { FileService, StoredPath } from "./types";

/**
 * The picker copies into DocumentPicker, and iOS copies an incoming file into the app's Inbox.
 * An incoming file on Android is a content URI of the original.
 */
const TEMPORARY_COPY_PATTERN = /^file:.*\/(DocumentPicker|Documents\/Inbox|[\w.]+-Inbox)\/[^/]+$/;

/** `Paths.join` leaves these unescaped. Android's URI parser throws on them. */
const INVALID_URI_CHARACTER_PATTERN = /[[\]^|]/g;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteExportFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Replaces the previous export, which the receiving app may read after the share sheet closes. */
function createExportFile(name: string): File {
  deleteExportFiles();
  const directory = getExportDirectory();
  directory.create();
  const uri = Paths.join(directory, name);
  return new File(uri.replace(INVALID_URI_CHARACTER_PATTERN, encodeURIComponent));
}

function getStoredFile(path: StoredPath): File {
  return new File(Paths.document, path);
}

export const fileService: FileService = {
  pickFile,
  deleteExportFiles,

  async openIncomingFile(url) {
    const { name, uri, size } = new File(url);
    return { name, uri, byteCount: size };
  },

  releasePickedFile({ uri }) {
    if (!TEMPORARY_COPY_PATTERN.test(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  readBytes: (uri) => new File(uri).bytes(),
  readAsset: async (assetModule) => new File(await getAssetUri(assetModule)).bytes(),

  async shareBytes(bytes, { name, mimeType }) {
    const file = createExportFile(name);
    file.create();
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async shareStoredFile(path, { name, mimeType }) {
    const file = createExportFile(name);
    await getStoredFile(path).copy(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async createStoredFile(path) {
    const file = getStoredFile(path);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: async (bytes) => handle.writeBytes(bytes),
      closeFile: async () => handle.close(),
    };
  },

  getStoredFileUri: async (path) => getStoredFile(path).uri,

  async listStoredFiles(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    if (!directory.exists) return [];
    return directory.list().map((entry): StoredPath => `${directoryName}/${entry.name}`);
  },

  async deleteStoredFile(path) {
    const file = getStoredFile(path);
    if (file.exists) file.delete();
  },
};
