import { type ReactElement, useState } from "react";
import { ListRow } from "@/components/ui/ListRow";
import type { OptionListProps } from "@/components/ui/OptionList";
import { OptionSheet } from "@/components/ui/OptionSheet";

interface OptionRowProps<Value extends string | number> extends OptionListProps<Value> {
  label: string;
  /** Shown when `value` is none of the options. */
  placeholder?: string;
}

/** A row that shows the chosen option and opens a sheet of the others. */
export function OptionRow<Value extends string | number>({
  label,
  placeholder,
  ...listProps
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = listProps.options.find(({ value }) => value === listProps.value);
  return (
    <>
      <ListRow
        label={label}
        value={chosenOption?.label ?? placeholder}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet visible={isOpen} title={label} onClose={() => setIsOpen(false)} {...listProps} />
    </>
  );
}
