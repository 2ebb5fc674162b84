import ChevronDown from "lucide-react-native/icons/chevron-down";
import Metronome from "lucide-react-native/icons/metronome";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import SkipBack from "lucide-react-native/icons/skip-back";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useAnimationFrame } from "@/hooks/useAnimationFrame";
import { useTranslation } from "@/hooks/useTranslation";
import { selectCursorTrack } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { createStyles, MAX_COLUMN_WIDTH, MIN_TARGET_SIZE, RADII } from "@/themes";
import type { ActionHandler } from "./types";
import type { EditorPlayback } from "./useEditorPlayback";

interface TransportBarProps {
  playback: EditorPlayback;
  onAction: ActionHandler;
}

/** Returns the speed that is heard, which the speed trainer raises above the chosen one. */
function useCurrentSpeedPercent({ settings, getPlayheadPosition }: EditorPlayback): number {
  const [trainerPercent, setTrainerPercent] = useState<number | null>(null);
  const isTraining = settings.trainer !== null && getPlayheadPosition !== null;
  useAnimationFrame(isTraining, () => {
    const position = getPlayheadPosition?.();
    setTrainerPercent(position ? Math.round(position.tempoScale * 100) : null);
  });
  return isTraining && trainerPercent !== null ? trainerPercent : settings.speedPercent;
}

export function TransportBar({ playback, onAction }: TransportBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const trackName = useAppSelector((state) => selectCursorTrack(state).name);
  const isSecondVoice = useAppSelector((state) => state.editor.cursor.voiceIndex === 1);
  const hasMetronome = useAppSelector((state) => state.editorPreferences.metronome);
  const speedPercent = useCurrentSpeedPercent(playback);
  const name = isSecondVoice ? t("editor.tracks.secondVoiceName", { name: trackName }) : trackName;

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t("editor.tracks.button", { name })}
        onPress={() => onAction("openTracks")}
        style={styles.trackButton}
      >
        <AppText variant="button" numberOfLines={1} style={styles.trackName}>
          {name}
        </AppText>
        <Icon icon={ChevronDown} size={14} color="textSecondary" />
      </Touchable>
      <IconButton
        icon={SkipBack}
        variant="plain"
        label={t("editor.actions.goToStart")}
        onPress={() => onAction("goToStart")}
      />
      <Touchable
        shrinksOnPress
        haptic="submit"
        aria-label={t(playback.isPlaying ? "editor.playback.pause" : "common.play")}
        onPress={() => onAction("play")}
        style={styles.playButton}
      >
        <Icon icon={playback.isPlaying ? Pause : Play} color="onPrimary" />
      </Touchable>
      <IconButton
        icon={Repeat}
        variant="plain"
        label={t("editor.actions.loop")}
        selected={playback.settings.loop !== null}
        onPress={() => onAction("loop")}
      />
      <IconButton
        icon={Metronome}
        variant="plain"
        label={t("editor.actions.metronome")}
        selected={hasMetronome}
        onPress={() => onAction("metronome")}
      />
      <Touchable
        aria-label={t("editor.playback.speedButton", { value: speedPercent })}
        onPress={() => onAction("openPlayback")}
        style={styles.speedButton}
      >
        <AppText variant="button" maxFontSizeMultiplier={1.2} centered>
          {t("common.percent", { value: speedPercent })}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    padding: 4,
  },
  trackButton: { flex: 3, flexDirection: "row", alignItems: "center", gap: 2, paddingLeft: 8 },
  trackName: { flexShrink: 1 },
  playButton: {
    flex: 2,
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  speedButton: { justifyContent: "center", minWidth: 52 },
}));
