import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { VIEW_MODES } from "@/lib/engraving/viewMode";
import { PAPER_SIZES, type PdfSettings } from "@/lib/pdf/types";
import type { Track } from "@/lib/score/types";

interface OptionsFormProps {
  tracks: readonly Track[];
  settings: PdfSettings;
  onChange: (changes: Partial<PdfSettings>) => void;
}

export function OptionsForm({ tracks, settings, onChange }: OptionsFormProps): ReactElement {
  const { t } = useTranslation();

  function setTrackIncluded(trackIndex: number, isIncluded: boolean): void {
    const trackIndices = tracks
      .map((track) => track.order)
      .filter((index) =>
        index === trackIndex ? isIncluded : settings.trackIndices.includes(index),
      );
    onChange({ trackIndices });
  }

  return (
    <>
      <RowGroup>
        <ListRow label={t("pdf.paperSize")}>
          <SegmentedControl
            label={t("pdf.paperSize")}
            options={PAPER_SIZES.map((value) => ({ value, label: t(`pdf.paperSizes.${value}`) }))}
            value={settings.paperSize}
            onChange={(paperSize) => onChange({ paperSize })}
          />
        </ListRow>
        <ListRow label={t("pdf.staves")}>
          <SegmentedControl
            label={t("pdf.staves")}
            options={VIEW_MODES.map((value) => ({ value, label: t(`pdf.viewModes.${value}`) }))}
            value={settings.viewMode}
            onChange={(viewMode) => onChange({ viewMode })}
          />
        </ListRow>
        <SwitchRow
          label={t("pdf.chordBoxes")}
          value={settings.includeChordBoxes}
          onChange={(includeChordBoxes) => onChange({ includeChordBoxes })}
        />
      </RowGroup>
      {tracks.length > 1 && (
        <>
          <SectionHeading title={t("pdf.tracks")} />
          <RowGroup>
            {tracks.map(({ id, name, order }) => (
              <SwitchRow
                key={id}
                label={name}
                value={settings.trackIndices.includes(order)}
                onChange={(isIncluded) => setTrackIncluded(order, isIncluded)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
