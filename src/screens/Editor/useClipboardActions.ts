import { useStore } from "react-redux";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import {
  createClip,
  type PasteMode,
  pasteClip,
  removeClipSource,
  wouldPasteOverMusic,
} from "@/lib/editor/clipboard";
import type { EditorCommand } from "@/lib/editor/session";
import { getEditSession } from "@/store/editor/commands";
import { setClipboard } from "@/store/editor/editorSlice";
import { selectTunings } from "@/store/tunings/selectors";
import type { RootState } from "@/store/types";
import { useRunCommand } from "./useRunCommand";

export function useClipboardActions(): Record<"copy" | "cut" | "paste", () => void> {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const runCommand = useRunCommand();
  const { showToast, showDialog } = useFeedback();

  function copyTarget(followUpCommand: EditorCommand): void {
    const session = getEditSession(store.getState());
    const clip = session && createClip(session, selectTunings(store.getState()));
    if (!clip) return showToast({ message: t("editor.nothingToCopy"), isError: true });
    store.dispatch(setClipboard(clip));
    void runCommand(followUpCommand);
    showToast({
      message: clip.isWholeMeasures
        ? t("editor.copiedMeasures", { count: clip.measures.length })
        : t("editor.copiedBeats", { count: clip.measures[0].beats.length }),
    });
  }

  function askPasteMode(): Promise<PasteMode | null> {
    return showDialog<PasteMode>({
      title: t("editor.pasteTitle"),
      message: t("editor.pasteMessage"),
      actions: [
        { value: "replace", label: t("editor.pasteReplace") },
        { value: "insert", label: t("editor.pasteInsert"), variant: "outline" },
      ],
    });
  }

  async function pasteAtCursor(): Promise<void> {
    const session = getEditSession(store.getState());
    const clip = store.getState().editor.clipboard;
    if (!session || !clip) return showToast({ message: t("editor.emptyClipboard"), isError: true });
    const mode = wouldPasteOverMusic(session, clip) ? await askPasteMode() : "replace";
    if (mode) await runCommand((current, tunings) => pasteClip(current, { clip, mode }, tunings));
  }

  return {
    // Copying ends the selection, so that the next tap places the cursor for pasting.
    copy: () => copyTarget(() => ({ anchor: null })),
    cut: () => copyTarget(removeClipSource),
    paste: () => void pasteAtCursor(),
  };
}
