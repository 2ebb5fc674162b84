import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { ReorderList } from "@/components/ui/ReorderList";
import { useTranslation } from "@/hooks/useTranslation";
import { createUniqueName } from "@/lib/common/createUniqueName";
import { appendTrack, reorderTrack, selectTrack } from "@/lib/editor/structure";
import { TRACK_INSTRUMENTS, type TrackInstrument } from "@/lib/score/types";
import { useRunCommand } from "../useRunCommand";
import { TrackCard } from "./TrackCard";
import { TrackSettingsSheet } from "./TrackSettingsSheet";
import { useTrackHeaders } from "./useTrackHeader";

/** `onShowTrack` is called when the user picks or adds a track. */
export function TrackList({ onShowTrack }: { onShowTrack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const tracks = useTrackHeaders();
  const [settings, setSettings] = useState({ isOpen: false, trackId: "" });

  function showTrack(trackIndex: number): void {
    void runCommand((session) => selectTrack(session, trackIndex));
    onShowTrack?.();
  }

  function addTrack(instrument: TrackInstrument): void {
    const usedNames = tracks.map((track) => track.name);
    const name = createUniqueName(t(`editor.tracks.instruments.${instrument}`), usedNames);
    void runCommand((session, tunings) => appendTrack(session, { name, instrument }, tunings));
    onShowTrack?.();
  }

  return (
    <View style={styles.list}>
      <ReorderList
        items={tracks}
        getItemName={(track) => track.name}
        onMove={(fromIndex, toIndex) =>
          void runCommand((session) => reorderTrack(session, fromIndex, toIndex))
        }
        renderItem={(track, grip) => (
          <TrackCard
            track={track}
            grip={grip}
            onShow={() => showTrack(track.order)}
            onOpenSettings={() => setSettings({ isOpen: true, trackId: track.id })}
          />
        )}
      />
      <ControlRow>
        {TRACK_INSTRUMENTS.map((instrument) => (
          <CapsuleButton
            key={instrument}
            icon={Plus}
            label={t(`editor.tracks.instruments.${instrument}`)}
            aria-label={t(`editor.tracks.add.${instrument}`)}
            onPress={() => addTrack(instrument)}
          />
        ))}
      </ControlRow>
      <TrackSettingsSheet
        visible={settings.isOpen}
        track={tracks.find((track) => track.id === settings.trackId)}
        isOnlyTrack={tracks.length === 1}
        onClose={() => setSettings({ ...settings, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
});
