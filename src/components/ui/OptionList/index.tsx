import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

export interface OptionListProps<Value extends string | number> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Rows to choose one from, with a tick on the current choice. */
export function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map((option) => (
        <ListRow
          key={option.value}
          label={option.label}
          description={option.description}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        >
          {option.value === value && <Icon icon={Check} size={18} />}
        </ListRow>
      ))}
    </RowGroup>
  );
}
