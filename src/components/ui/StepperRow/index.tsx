import type { ComponentProps, ReactElement } from "react";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";

type StepperRowProps = ComponentProps<typeof Stepper> & { description?: string };

export function StepperRow({ description, ...stepperProps }: StepperRowProps): ReactElement {
  return (
    <ListRow label={stepperProps.label} description={description}>
      <Stepper {...stepperProps} />
    </ListRow>
  );
}
