import type { ReactElement, ReactNode } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { OptionList, type OptionListProps } from "@/components/ui/OptionList";

const MAX_FITTED_OPTION_COUNT = 6;

interface OptionSheetProps<Value extends string | number> extends OptionListProps<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A sheet that closes once one option is chosen. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function chooseOption(chosenValue: Value): void {
    sheetProps.onClose();
    onChange(chosenValue);
  }

  return (
    <BottomSheet
      size={options.length <= MAX_FITTED_OPTION_COUNT ? "content" : "half"}
      {...sheetProps}
    >
      <OptionList options={options} value={value} onChange={chooseOption} />
    </BottomSheet>
  );
}
