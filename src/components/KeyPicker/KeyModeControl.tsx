import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTranslation } from "@/hooks/useTranslation";
import { KEY_MODES, type KeyMode } from "@/lib/theory/spelling";

interface KeyModeControlProps {
  mode: KeyMode;
  onChange: (mode: KeyMode) => void;
}

export function KeyModeControl({ mode, onChange }: KeyModeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t("theory.keyMode")}
      options={KEY_MODES.map((value) => ({ value, label: t(`theory.keyModes.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}
