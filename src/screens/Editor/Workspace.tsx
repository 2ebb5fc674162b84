import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { ScrollView, View } from "react-native";
import { Screen } from "@/components/ui/Screen";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useKeepScreenAwake } from "@/hooks/useKeepScreenAwake";
import { useLayout } from "@/hooks/useLayout";
import { saveOpenScore } from "@/store/editor/autosave";
import { selectCursorTrack, selectIsDrumTrack, selectOpenScore } from "@/store/editor/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { createStyles, SPACING } from "@/themes";
import { HardwareKeyboard } from "./HardwareKeyboard";
import { HeaderActions } from "./HeaderActions";
import { Keypad } from "./Keypad";
import { ScoreView } from "./ScoreView";
import { EditorSheets } from "./sheets/EditorSheets";
import { SoundingNeck } from "./SoundingNeck";
import { TrackList } from "./tracks/TrackList";
import { TransportBar } from "./TransportBar";
import type { SheetName } from "./types";
import { useEditorActions } from "./useEditorActions";
import { useEditorPlayback } from "./useEditorPlayback";
import { useShortcuts } from "./useShortcuts";

/** A lower window has no room for both, so the neck replaces the keypad during playback. */
const NECK_AND_KEYPAD_MIN_HEIGHT = 760;
const TRACK_COLUMN_WIDTH = 248;
const SIDE_DOCK_WIDTH = 336;

/** The editor around an open score. Its parts subscribe to the store, so edits do not render it. */
export function Workspace(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const { height, hasTwoColumns, isShort } = useLayout();
  const title = useAppSelector((state) => selectOpenScore(state).title);
  const trackId = useAppSelector((state) => selectCursorTrack(state).id);
  const isNeckEnabled = useAppSelector(
    (state) => state.editorPreferences.showNeck && !selectIsDrumTrack(state),
  );
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [isKeypadEnabled, setIsKeypadEnabled] = useState(true);
  const playback = useEditorPlayback();
  const runAction = useEditorActions(playback, setOpenSheet);
  const handleKeyPress = useShortcuts(runAction);

  useKeepScreenAwake();
  useFocusEffect(useCallback(() => () => void dispatch(saveOpenScore()), [dispatch]));

  const isTablet = hasTwoColumns && !isShort;
  const hasRoomForNeck = height >= NECK_AND_KEYPAD_MIN_HEIGHT || !isKeypadEnabled;
  const showsNeck = isNeckEnabled && (hasRoomForNeck || playback.isPlaying);
  const showsKeypad = isKeypadEnabled && (hasRoomForNeck || !showsNeck);
  const hasSideDock = isShort && isKeypadEnabled;

  return (
    <Screen
      title={title}
      scrollable={false}
      headerActions={
        <HeaderActions
          isKeypadEnabled={isKeypadEnabled}
          onToggleKeypad={() => setIsKeypadEnabled(!isKeypadEnabled)}
          loop={playback.settings.loop}
          onAction={runAction}
          onOpenSheet={setOpenSheet}
        />
      }
    >
      <View style={hasSideDock ? styles.row : styles.column}>
        <View style={styles.row}>
          {isTablet && (
            <ScrollView style={styles.trackColumn} contentContainerStyle={styles.tracks}>
              <TrackList />
            </ScrollView>
          )}
          <ScoreView playback={playback} />
        </View>
        <View style={[hasSideDock ? styles.sideDock : styles.dock, { paddingBottom: bottomInset }]}>
          {showsNeck && <SoundingNeck getPlayheadPosition={playback.getPlayheadPosition} />}
          <TransportBar playback={playback} onAction={runAction} />
          {showsKeypad && <Keypad key={trackId} isWide={isTablet} onAction={runAction} />}
        </View>
      </View>
      <EditorSheets openSheet={openSheet} playback={playback} onClose={() => setOpenSheet(null)} />
      {isFocused && <HardwareKeyboard onKeyPress={handleKeyPress} />}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  trackColumn: { flexGrow: 0, flexShrink: 0, width: TRACK_COLUMN_WIDTH },
  tracks: { padding: SPACING.cardGap },
  dock: { borderTopWidth: 1, borderTopColor: colors.cardOutline },
  sideDock: { justifyContent: "flex-end", width: SIDE_DOCK_WIDTH },
}));
