import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTranslation } from "@/hooks/useTranslation";
import { CHORD_SIZES, type ChordSize } from "@/lib/theory/keys";

interface ChordSizeControlProps {
  size: ChordSize;
  onChange: (size: ChordSize) => void;
}

export function ChordSizeControl({ size, onChange }: ChordSizeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("theory.chordSize")}
      options={CHORD_SIZES.map((value) => ({ value, label: t(`theory.chordSizes.${value}`) }))}
      value={size}
      onChange={onChange}
      segmentWidth={66}
    />
  );
}
