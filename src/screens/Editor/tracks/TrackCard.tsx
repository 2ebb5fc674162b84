import Headphones from "lucide-react-native/icons/headphones";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Slider } from "@/components/ui/Slider";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { MIN_TARGET_SIZE } from "@/themes";
import { type TrackHeader, useTrackTuning, useUpdateTrack } from "./useTrackHeader";

interface TrackCardProps {
  track: TrackHeader;
  grip: ReactElement;
  onShow: () => void;
  onOpenSettings: () => void;
}

export function TrackCard({ track, grip, onShow, onOpenSettings }: TrackCardProps): ReactElement {
  const { name, muted, solo = false, volume = 1, capo } = track;
  const { t } = useTranslation();
  const updateTrack = useUpdateTrack(track);
  const isShown = useAppSelector((state) => state.editor.cursor.trackIndex === track.order);
  const tuning = useTrackTuning(track).name;
  const strings = capo ? t("editor.tracks.withCapo", { tuning, capo }) : tuning;

  return (
    <Card selected={isShown} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={t("editor.tracks.show", { name })}
          selected={isShown}
          onPress={onShow}
          style={styles.summary}
        >
          <AppText variant="cardTitle" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {track.instrument === "drums" ? t("editor.tracks.drumKit") : strings}
          </AppText>
        </Touchable>
        <IconButton
          icon={SlidersHorizontal}
          variant="plain"
          label={t("editor.tracks.settings", { name })}
          onPress={onOpenSettings}
        />
        {grip}
      </View>
      <View style={styles.row}>
        <IconButton
          icon={VolumeX}
          label={t("editor.tracks.mute", { name })}
          selected={muted}
          onPress={() => updateTrack({ muted: !muted })}
        />
        <IconButton
          icon={Headphones}
          label={t("editor.tracks.solo", { name })}
          selected={solo}
          onPress={() => updateTrack({ solo: solo ? undefined : true })}
        />
        <View style={styles.volume}>
          <Slider
            label={t("editor.tracks.volume", { name })}
            value={Math.round(volume * 100)}
            minimum={0}
            maximum={100}
            step={5}
            onChange={(percent) => updateTrack({ volume: percent / 100 }, "volume")}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1, justifyContent: "center", minHeight: MIN_TARGET_SIZE, paddingLeft: 6 },
  volume: { flex: 1, paddingHorizontal: 8 },
});
