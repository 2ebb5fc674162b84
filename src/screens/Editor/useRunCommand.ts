import { useStore } from "react-redux";
import { useFeedback } from "@/hooks/useFeedback";
import { useServices } from "@/hooks/useServices";
import { useSoundErrorHandler } from "@/hooks/useSoundErrorHandler";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import type { CommandOutcome } from "@/lib/editor/runCommand";
import type { EditorCommand } from "@/lib/editor/session";
import { createPreviewEvents } from "@/lib/playback/score/scoreSequence";
import { EditRejectedError } from "@/lib/score/edits/rejection";
import type { Note } from "@/lib/score/types";
import { applyOutcome, prepareCommand, retractPendingDigit } from "@/store/editor/commands";
import { selectCursorInstrument, selectCursorTrack } from "@/store/editor/selectors";
import { useAppDispatch } from "@/store/hooks";
import type { RootState } from "@/store/types";

/**
 * Returns the one way in which the screen edits: it explains a refusal, asks before notes are lost
 * and sounds what was entered. It resolves to whether the command was applied, and applies it
 * synchronously unless it has to ask.
 */
export function useRunCommand(): (command: EditorCommand) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const { transport } = useServices();
  const { showToast, confirmAction } = useFeedback();
  const handleSoundError = useSoundErrorHandler();

  function prepareOrExplain(command: EditorCommand): CommandOutcome | null {
    try {
      return dispatch(prepareCommand(command));
    } catch (error) {
      if (!(error instanceof EditRejectedError)) throw error;
      if (error.reason === "fretOutOfRange") dispatch(retractPendingDigit());
      const message = t(`editor.rejections.${error.reason}`, { replace: error.values });
      showToast({ message, isError: true });
      return null;
    }
  }

  function confirmDroppedNotes(count: number): Promise<boolean> {
    return confirmAction({
      title: t("editor.dropNotesTitle", { count }),
      message: t("editor.dropNotesMessage", { count }),
      confirmLabel: t("editor.dropNotesConfirm"),
      isDestructive: true,
    });
  }

  function playNotes(notes: readonly Note[]): void {
    const state = store.getState();
    const track = selectCursorTrack(state);
    const instrument = selectCursorInstrument(state);
    const events = createPreviewEvents(notes, track, instrument, state.settings.guitarSound);
    transport.playPreview(events).catch(handleSoundError);
  }

  return useStableCallback(async (command: EditorCommand) => {
    const outcome = prepareOrExplain(command);
    if (!outcome) return false;
    const { droppedNoteCount, previewNotes } = outcome;
    if (droppedNoteCount && !(await confirmDroppedNotes(droppedNoteCount))) return false;
    dispatch(applyOutcome(outcome));
    if (previewNotes?.length && store.getState().editor.score) playNotes(previewNotes);
    return true;
  });
}
