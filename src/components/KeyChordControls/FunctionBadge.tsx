import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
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
