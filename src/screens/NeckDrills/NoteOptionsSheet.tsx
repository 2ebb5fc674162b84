import type { ReactElement } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useNeckView } from "@/hooks/useNeckView";
import { useTranslation } from "@/hooks/useTranslation";
import { createRange } from "@/lib/common/math";
import { toggleItem } from "@/lib/common/toggleItem";
import { listAskedStrings } from "@/lib/trainer/prompts/notePrompts";

interface NoteOptionsSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function NoteOptionsSheet(sheetProps: NoteOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { view, instrument, updateView } = useNeckView();
  const strings = createRange(1, instrument.openPitches.length);
  const askedStrings = listAskedStrings(instrument, view);
  const excludedStrings = strings.filter((string) => !askedStrings.includes(string));

  return (
    <BottomSheet title={t("fretboard.drillList.options")} size="content" {...sheetProps}>
      <RowGroup>
        <SwitchRow
          label={t("fretboard.drillList.naturalNotesOnly")}
          description={t("fretboard.drillList.naturalNotesDescription")}
          value={view.naturalNotesOnly}
          onChange={(naturalNotesOnly) => updateView({ naturalNotesOnly })}
        />
      </RowGroup>
      <SectionHeading title={t("fretboard.drillList.strings")} />
      <ControlRow>
        {strings.map((string) => (
          <Chip
            key={string}
            label={t("fretboard.progress.string", { string })}
            selected={askedStrings.includes(string)}
            disabled={askedStrings.length === 1 && askedStrings[0] === string}
            onPress={() => updateView({ excludedStrings: toggleItem(excludedStrings, string) })}
          />
        ))}
      </ControlRow>
    </BottomSheet>
  );
}
