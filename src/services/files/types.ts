export interface PickedFile {
  name: string;
  uri: string;
  byteCount: number;
}

export interface ExportFile {
  /** A safe file name with its extension. */
  name: string;
  mimeType: string;
}

/** The directories of the app's private files. */
export const STORED_DIRECTORIES = ["recordings", "stems"] as const;
type StoredDirectory = (typeof STORED_DIRECTORIES)[number];
export type StoredPath = `${StoredDirectory}/${string}`;

/** Writes are not atomic: write under a new name, and record the name once the file is closed. */
export interface FileWriter {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  closeFile: () => Promise<void>;
}

export interface FileService {
  /** Opens the system picker for a file of any type. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Describes the file at a URL that another app handed over through "Open with". */
  openIncomingFile: (url: string) => Promise<PickedFile>;
  /** Frees the temporary copy of a picked or incoming file. It never deletes the user's original. */
  releasePickedFile: (file: PickedFile) => void;
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  readAsset: (assetModule: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Writes a temporary file and opens the share sheet; a browser downloads it. */
  shareBytes: (bytes: Uint8Array, file: ExportFile) => Promise<void>;
  shareStoredFile: (path: StoredPath, file: ExportFile) => Promise<void>;
  /** Deletes the temporary copy that the last share left behind. */
  deleteExportFiles: () => void;
  createStoredFile: (path: StoredPath) => Promise<FileWriter>;
  getStoredFileUri: (path: StoredPath) => Promise<string>;
  listStoredFiles: (directory: StoredDirectory) => Promise<StoredPath[]>;
  /** Does nothing if the file does not exist. */
  deleteStoredFile: (path: StoredPath) => Promise<void>;
}
