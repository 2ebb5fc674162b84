import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTranslation } from "@/hooks/useTranslation";

/** The field of a Stem Remover result that holds the file to play. */
export type StemVersion = "outputPath" | "originalPath";

const SEGMENT_WIDTH = 110;

interface StemVersionControlProps {
  value: StemVersion;
  onChange: (version: StemVersion) => void;
}

/** Switches between a backing track and the original song. */
export function StemVersionControl({ value, onChange }: StemVersionControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl<StemVersion>
      label={t("stems.player.version")}
      options={[
        { value: "outputPath", label: t("stems.player.backing") },
        { value: "originalPath", label: t("stems.player.original") },
      ]}
      value={value}
      onChange={onChange}
      segmentWidth={SEGMENT_WIDTH}
    />
  );
}
