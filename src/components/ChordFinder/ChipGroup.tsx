import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { SectionHeading } from "@/components/ui/SectionHeading";

interface ChipGroupProps<Value extends string | number> {
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A heading over chips to choose one from. */
export function ChipGroup<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <ControlRow role="group" aria-label={title} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ControlRow>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: "flex-start" },
});
