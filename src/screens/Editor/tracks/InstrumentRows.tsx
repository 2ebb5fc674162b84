import { type ReactElement, useState } from "react";
import { TuningSheet } from "@/components/TuningSheet";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { StepperRow } from "@/components/ui/StepperRow";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { MAX_CAPO_FRET } from "@/lib/instrument/geometry";
import { GUITAR_SOUNDS } from "@/lib/instrument/sounds";
import type { Tuning } from "@/lib/instrument/tuning";
import { hasNotes } from "@/lib/score/edits/measures";
import { type RetuneMode, retuneTrack } from "@/lib/score/edits/retune";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import { useRunCommand } from "../useRunCommand";
import { type TrackHeader, useTrackTuning, useUpdateTrack } from "./useTrackHeader";

const SOUND_CHOICES = ["default", ...GUITAR_SOUNDS] as const;

/** The tuning, capo and sound of a guitar or bass track. */
export function InstrumentRows({ track }: { track: TrackHeader }): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const updateTrack = useUpdateTrack(track);
  const { showDialog } = useFeedback();
  const currentTuning = useTrackTuning(track);
  const hasMusic = useAppSelector((state) =>
    hasNotes(selectOpenScore(state).tracks[track.order]?.measures ?? []),
  );
  const [isTuningSheetOpen, setIsTuningSheetOpen] = useState(false);

  function getSoundLabel(sound: (typeof SOUND_CHOICES)[number]): string {
    return sound === "default"
      ? t("editor.tracks.defaultSound")
      : t(`settings.guitarSounds.${sound}`);
  }

  function askRetuneMode({ name }: Tuning): Promise<RetuneMode | null> {
    return showDialog<RetuneMode>({
      title: t("editor.tracks.retuneTitle", { name }),
      message: t("editor.tracks.retuneMessage"),
      actions: [
        { value: "keepFrets", label: t("editor.tracks.keepFrets") },
        { value: "keepPitches", label: t("editor.tracks.keepPitches") },
      ],
    });
  }

  async function changeTuning(tuning: Tuning): Promise<void> {
    if (tuning.id === currentTuning.id) return;
    const mode = hasMusic ? await askRetuneMode(tuning) : "keepFrets";
    if (!mode) return;
    await runCommand(({ score }, tunings) =>
      retuneTrack(score, track.order, { tuning, mode }, tunings),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          label={t("editor.tracks.tuning")}
          value={currentTuning.name}
          onPress={() => setIsTuningSheetOpen(true)}
        />
        <StepperRow
          label={t("editor.tracks.capo")}
          description={t("editor.tracks.capoDescription")}
          value={track.capo ?? 0}
          valueText={track.capo ? undefined : t("editor.tracks.noCapo")}
          minimum={0}
          maximum={MAX_CAPO_FRET}
          onChange={(capo) => updateTrack({ capo: capo || undefined }, "capo")}
        />
        {track.instrument === "guitar" && (
          <OptionRow
            label={t("editor.tracks.sound")}
            options={SOUND_CHOICES.map((value) => ({ value, label: getSoundLabel(value) }))}
            value={track.sound ?? "default"}
            onChange={(sound) => updateTrack({ sound: sound === "default" ? undefined : sound })}
          />
        )}
      </RowGroup>
      <TuningSheet
        visible={isTuningSheetOpen}
        title={t("editor.tracks.tuning")}
        selectedTuningId={currentTuning.id}
        onSelect={(tuning) => void changeTuning(tuning)}
        onClose={() => setIsTuningSheetOpen(false)}
      />
    </>
  );
}
