import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updateSettings } from "@/store/settings/settingsSlice";

const THEMES = ["system", "light", "dark"] as const;
const ACCIDENTAL_STYLES = ["sharps", "flats"] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  return (
    <>
      <SectionHeading title={t("settings.displayHeading")} />
      <RowGroup>
        <ListRow label={t("settings.theme")}>
          <SegmentedControl
            label={t("settings.theme")}
            options={THEMES.map((theme) => ({
              value: theme,
              label: t(`settings.themes.${theme}`),
            }))}
            value={settings.theme}
            onChange={(theme) => dispatch(updateSettings({ theme }))}
          />
        </ListRow>
        <ListRow label={t("settings.accidentals")}>
          <SegmentedControl
            label={t("settings.accidentals")}
            options={ACCIDENTAL_STYLES.map((style) => ({
              value: style,
              label: t(`settings.accidentalStyles.${style}`),
            }))}
            value={settings.accidentalStyle}
            segmentWidth={92}
            onChange={(accidentalStyle) => dispatch(updateSettings({ accidentalStyle }))}
          />
        </ListRow>
        <SwitchRow
          label={t("settings.uprightDiagrams")}
          description={t("settings.uprightDiagramsDescription")}
          value={settings.uprightDiagrams}
          onChange={(uprightDiagrams) => dispatch(updateSettings({ uprightDiagrams }))}
        />
      </RowGroup>
    </>
  );
}
