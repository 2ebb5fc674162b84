import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StepperRow } from "@/components/ui/StepperRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useTranslation } from "@/hooks/useTranslation";
import { VIEW_MODES } from "@/lib/engraving/viewMode";
import {
  MAX_ZOOM_PERCENT,
  MIN_ZOOM_PERCENT,
  updateEditorPreferences,
} from "@/store/editor/preferencesSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export function ViewSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.editorPreferences);
  return (
    <RowGroup>
      <ListRow label={t("editor.view.staves")}>
        <SegmentedControl
          label={t("editor.view.staves")}
          options={VIEW_MODES.map((value) => ({ value, label: t(`editor.view.modes.${value}`) }))}
          value={preferences.viewMode}
          onChange={(viewMode) => dispatch(updateEditorPreferences({ viewMode }))}
        />
      </ListRow>
      <StepperRow
        label={t("editor.view.zoom")}
        value={preferences.zoomPercent}
        valueText={t("common.percent", { value: preferences.zoomPercent })}
        minimum={MIN_ZOOM_PERCENT}
        maximum={MAX_ZOOM_PERCENT}
        step={10}
        onChange={(zoomPercent) => dispatch(updateEditorPreferences({ zoomPercent }))}
      />
      <SwitchRow
        label={t("editor.view.neck")}
        description={t("editor.view.neckDescription")}
        value={preferences.showNeck}
        onChange={(showNeck) => dispatch(updateEditorPreferences({ showNeck }))}
      />
    </RowGroup>
  );
}
