import { useStore } from "react-redux";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import {
  COMMANDS_BY_ACTION,
  type EditorAction,
  isCommandAction,
  type ScreenAction,
} from "@/lib/editor/actions";
import { getTargetRange } from "@/lib/editor/session";
import { countTargetMeasureNotes, deleteTargetMeasures } from "@/lib/editor/structure";
import { getEditSession, stepHistory } from "@/store/editor/commands";
import { updateEditorPreferences } from "@/store/editor/preferencesSlice";
import { selectCursorTrack } from "@/store/editor/selectors";
import { useAppDispatch } from "@/store/hooks";
import type { RootState } from "@/store/types";
import type { ActionHandler, SheetName } from "./types";
import { useClipboardActions } from "./useClipboardActions";
import type { EditorPlayback } from "./useEditorPlayback";
import { useRunCommand } from "./useRunCommand";

/** Returns the handler that the keypad, the transport and the hardware keyboard share. */
export function useEditorActions(
  playback: EditorPlayback,
  openSheet: (sheetName: SheetName) => void,
): ActionHandler {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const runCommand = useRunCommand();
  const clipboardActions = useClipboardActions();
  const { confirmAction, showToast } = useFeedback();

  async function confirmDeleteMeasures(): Promise<void> {
    const session = getEditSession(store.getState());
    if (!session) return;
    const { start, end } = getTargetRange(session);
    const [first, last] = [start.measureIndex + 1, end.measureIndex + 1];
    const noteCount = countTargetMeasureNotes(session);
    const question = {
      title: t("editor.deleteMeasuresTitle", { first, last, count: last - first + 1 }),
      message: t("editor.deleteMeasuresMessage", { count: noteCount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    };
    if (noteCount === 0 || (await confirmAction(question))) await runCommand(deleteTargetMeasures);
  }

  function toggleLoop(): void {
    const needsRange = !playback.settings.loop && !store.getState().editor.anchor;
    playback.toggleLoop();
    if (needsRange) openSheet("playback");
  }

  function toggleMetronome(): void {
    dispatch(updateEditorPreferences({ metronome: !store.getState().editorPreferences.metronome }));
  }

  function openChordFinder(): void {
    const track = selectCursorTrack(store.getState());
    if (track.instrument !== "drums") navigation.navigate("ChordPicker", { trackId: track.id });
    else showToast({ message: t("editor.rejections.drumTrack"), isError: true });
  }

  const handlers: Record<ScreenAction, () => void> = {
    ...clipboardActions,
    undo: () => dispatch(stepHistory("undo")),
    redo: () => dispatch(stepHistory("redo")),
    deleteMeasure: () => void confirmDeleteMeasures(),
    play: playback.togglePlayback,
    goToStart: playback.goToStart,
    loop: toggleLoop,
    metronome: toggleMetronome,
    openChordFinder,
    openBeat: () => openSheet("beat"),
    openMeasure: () => openSheet("measure"),
    openTracks: () => openSheet("tracks"),
    openPlayback: () => openSheet("playback"),
  };

  return useStableCallback((action: EditorAction) => {
    if (isCommandAction(action)) void runCommand(COMMANDS_BY_ACTION[action]);
    else handlers[action]();
  });
}
