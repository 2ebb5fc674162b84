import { STORED_DIRECTORIES } from "@/services/files/types";
import type { AppThunk } from "@/store/types";
import { resetUserData } from "./actions";
import { isKeyOfKind } from "./sliceRecords";

/** Wipes all user data, and keeps what each kind's `getStateAfterDeletion` returns. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, recordStore, sliceStorages, flushState }) => {
    services.transport.stopSequence();
    // The reset closes the open score, so a pending autosave finds nothing to write.
    dispatch(resetUserData());
    await flushState();

    // Readable slices have just been rewritten with their reset state. An unreadable slice is
    // removed too, unless it may hold something that deletion keeps.
    const keptStorages = sliceStorages.filter(
      ({ kind, loadStatus }) => loadStatus !== "unreadable" || kind.getStateAfterDeletion,
    );
    const keys = await recordStore.listKeys();
    await recordStore.removeRecords(
      keys.filter((key) => !keptStorages.some(({ kind }) => isKeyOfKind(key, kind))),
    );
    for (const sliceStorage of sliceStorages) {
      if (!keptStorages.includes(sliceStorage)) sliceStorage.markRecordsDeleted();
    }

    services.files.deleteExportFiles();
    for (const directory of STORED_DIRECTORIES) {
      const paths = await services.files.listStoredFiles(directory);
      await Promise.all(paths.map(services.files.deleteStoredFile));
    }
  };
}
