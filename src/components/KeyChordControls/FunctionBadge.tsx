import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import { useTranslation } from "@/hooks/useTranslation";
import type { HarmonicFunction } from "@/lib/theory/keys";
import { FUNCTION_COLORS } from "@/themes/harmony";

export function FunctionBadge({
  harmonicFunction,
}: {
  harmonicFunction: HarmonicFunction;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`theory.functions.${harmonicFunction}`)}
      tintColor={FUNCTION_COLORS[harmonicFunction]}
    />
  );
}
