// The app's only way to the file formats and jszip; import it dynamically. Expo moves any module
// that two lazy chunks share into the start-up bundle.
export { createBackupFile } from "@/store/backup/createBackupFile";
export { importBackup } from "@/store/backup/importBackup";
export { createScoreFile } from "./createScoreFile";
export { importScoreFile } from "./importScoreFile";
