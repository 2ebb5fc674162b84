import { memo, type ReactElement } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { LABEL_STYLES } from "@/lib/trainer/neckView";

export const LabelStyleControl = memo(function LabelStyleControl(): ReactElement {
  const { t } = useTranslation();
  const { view, updateView } = useNeckView();
  return (
    <SegmentedControl
      label={t("fretboard.labels")}
      options={LABEL_STYLES.map((value) => ({ value, label: t(`fretboard.labelStyles.${value}`) }))}
      value={view.labelStyle}
      onChange={(labelStyle) => updateView({ labelStyle })}
      segmentWidth={62}
    />
  );
});
