import { type ReactElement, useState } from "react";
import { TextField } from "@/components/ui/TextField";
import { useTranslation } from "@/hooks/useTranslation";

interface NameFieldProps {
  label: string;
  initialName: string;
  onChange: (name: string) => void;
}

/** Applies a name as it is typed. While the field is blank, the initial name is back in force. */
export function NameField({ label, initialName, onChange }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const [originalName] = useState(initialName);
  const [text, setText] = useState(initialName);

  function handleChangeText(changedText: string): void {
    setText(changedText);
    onChange(changedText.trim() || originalName);
  }

  return (
    <TextField
      label={label}
      value={text}
      error={text.trim() ? undefined : t("editor.nameRequired")}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={handleChangeText}
    />
  );
}
