import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { removeTrack } from "@/lib/editor/structure";
import { NameField } from "../NameField";
import { useRunCommand } from "../useRunCommand";
import { InstrumentRows } from "./InstrumentRows";
import { type TrackHeader, useUpdateTrack } from "./useTrackHeader";

interface TrackSettingsSheetProps {
  visible: boolean;
  /** Undefined while the sheet closes after the track was deleted. */
  track: TrackHeader | undefined;
  isOnlyTrack: boolean;
  onClose: () => void;
}

function TrackSettings(props: TrackSettingsSheetProps & { track: TrackHeader }): ReactElement {
  const { track, isOnlyTrack, onClose } = props;
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const updateTrack = useUpdateTrack(track);
  const { confirmAction } = useFeedback();

  async function confirmDeleteTrack(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("editor.tracks.deleteTitle", { name: track.name }),
      message: t("editor.tracks.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await runCommand((session) => removeTrack(session, track.order));
  }

  return (
    <>
      <NameField
        label={t("editor.tracks.name")}
        initialName={track.name}
        onChange={(name) => updateTrack({ name }, "name")}
      />
      {track.instrument !== "drums" && <InstrumentRows track={track} />}
      {!isOnlyTrack && (
        <CapsuleButton
          label={t("editor.tracks.delete")}
          icon={Trash}
          variant="danger"
          onPress={() => void confirmDeleteTrack()}
        />
      )}
    </>
  );
}

export function TrackSettingsSheet(props: TrackSettingsSheetProps): ReactElement {
  const { visible, track, onClose } = props;
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} title={t("editor.tracks.settingsTitle")} onClose={onClose}>
      {track && <TrackSettings key={track.id} {...props} track={track} />}
    </BottomSheet>
  );
}
