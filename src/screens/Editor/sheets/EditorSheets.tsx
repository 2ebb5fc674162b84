import type { ReactElement } from "react";
import { ExportSheet } from "@/components/ExportSheet";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { useTranslation } from "@/hooks/useTranslation";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { TrackList } from "../tracks/TrackList";
import type { SheetName } from "../types";
import type { EditorPlayback } from "../useEditorPlayback";
import { BeatSettings } from "./BeatSettings";
import { KeyboardSettings } from "./KeyboardSettings";
import { MeasureSettings } from "./MeasureSettings";
import { PlaybackControls } from "./PlaybackControls";
import { SongSettings } from "./SongSettings";
import { ViewSettings } from "./ViewSettings";

interface EditorSheetsProps {
  openSheet: SheetName | null;
  playback: EditorPlayback;
  onClose: () => void;
}

/** Every sheet edits live, so none has anything to confirm or discard. */
export function EditorSheets({ openSheet, playback, onClose }: EditorSheetsProps): ReactElement {
  const { t } = useTranslation();
  const scoreId = useAppSelector((state) => selectOpenScore(state).id);
  const sheets: { name: SheetName; title: string; content: ReactElement }[] = [
    {
      name: "tracks",
      title: t("editor.actions.openTracks"),
      content: <TrackList onShowTrack={onClose} />,
    },
    {
      name: "playback",
      title: t("editor.actions.openPlayback"),
      content: <PlaybackControls playback={playback} />,
    },
    { name: "song", title: t("editor.song.title"), content: <SongSettings /> },
    { name: "measure", title: t("editor.actions.openMeasure"), content: <MeasureSettings /> },
    { name: "beat", title: t("editor.actions.openBeat"), content: <BeatSettings /> },
    { name: "view", title: t("editor.view.title"), content: <ViewSettings /> },
    { name: "keyboard", title: t("editor.keyboard.title"), content: <KeyboardSettings /> },
  ];

  return (
    <>
      {sheets.map(({ name, title, content }) => (
        <BottomSheet
          key={name}
          visible={openSheet === name}
          title={title}
          size={name === "view" ? "content" : "half"}
          onClose={onClose}
        >
          {content}
        </BottomSheet>
      ))}
      <ExportSheet visible={openSheet === "export"} scoreId={scoreId} onClose={onClose} />
    </>
  );
}
