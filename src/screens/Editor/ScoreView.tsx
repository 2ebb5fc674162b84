import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Staff } from "@/components/Staff";
import { AppText } from "@/components/ui/AppText";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import { moveCursor } from "@/lib/editor/cursor";
import { createBeatRange } from "@/lib/score/ranges";
import type { BeatAddress } from "@/lib/score/types";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { SPACING } from "@/themes";
import { SelectionBar } from "./SelectionBar";
import type { EditorPlayback } from "./useEditorPlayback";
import { useRunCommand } from "./useRunCommand";

export function ScoreView({ playback }: { playback: EditorPlayback }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const score = useAppSelector(selectOpenScore);
  const cursor = useAppSelector((state) => state.editor.cursor);
  const anchor = useAppSelector((state) => state.editor.anchor);
  const { viewMode, zoomPercent } = useAppSelector((state) => state.editorPreferences);
  const selection = useMemo(() => anchor && createBeatRange(anchor, cursor), [anchor, cursor]);
  const { loop } = playback.settings;
  const track = score.tracks[cursor.trackIndex];
  const isTrackEmpty = track.measures.every((measure) => measure.beats.length === 0);

  const placeCursor = useStableCallback((address: BeatAddress, string: number | null) => {
    const target = { ...address, string: string ?? cursor.string };
    void runCommand((session) => moveCursor(session, target));
    // A loop plays on undisturbed, so that it can be edited while it is heard.
    if (!loop) playback.seekTo(address);
  });

  const startSelection = useStableCallback((address: BeatAddress) => {
    void runCommand((session) => ({
      ...moveCursor(session, address, false),
      anchor: address,
      isSelecting: true,
    }));
  });

  return (
    <View style={styles.container}>
      <Staff
        score={score}
        trackIndex={cursor.trackIndex}
        viewMode={viewMode}
        zoom={zoomPercent / 100}
        cursor={cursor}
        selection={selection}
        loop={loop}
        getPlayheadPosition={playback.getPlayheadPosition}
        onTap={placeCursor}
        onLongPress={startSelection}
      />
      {isTrackEmpty && (
        <AppText variant="description" color="textSecondary" centered style={styles.hint}>
          {t(track.instrument === "drums" ? "editor.drumHint" : "editor.frettedHint")}
        </AppText>
      )}
      {anchor && <SelectionBar onClear={() => void runCommand(() => ({ anchor: null }))} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: { paddingHorizontal: SPACING.page, paddingVertical: 6 },
});
