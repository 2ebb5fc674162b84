import type { ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { TextField } from "@/components/ui/TextField";
import { useTranslation } from "@/hooks/useTranslation";

const SUGGESTION_IDS = ["course", "chords", "rhythm", "scales", "technique", "songs"] as const;

interface FocusFieldProps {
  focus: string;
  onChange: (focus: string) => void;
}

export function FocusField({ focus, onChange }: FocusFieldProps): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_IDS.map((id) => t(`journal.entry.suggestions.${id}`));
  return (
    <>
      <TextField
        label={t("journal.entry.focus")}
        placeholder={t("journal.entry.focusPlaceholder")}
        returnKeyType="done"
        value={focus}
        onChangeText={onChange}
      />
      <ControlRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            selected={suggestion === focus}
            onPress={() => onChange(suggestion === focus ? "" : suggestion)}
          />
        ))}
      </ControlRow>
    </>
  );
}
