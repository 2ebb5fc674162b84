import type { ReactElement } from "react";
import { Badge } from "@/components/ui/Badge";
import { useTranslation } from "@/hooks/useTranslation";
import { FREE_OPEN_COUNT, getRemainingOpenCount, type ProToolId } from "@/lib/pro/trials";
import { useAppSelector } from "@/store/hooks";
import { LAYER_COLORS } from "@/themes";

/** Shows a Pro tool's free opens at its entry point; draws nothing once Pro is unlocked. */
export function ProBadge({ toolId }: { toolId: ProToolId }): ReactElement | null {
  const { t } = useTranslation();
  const proState = useAppSelector((state) => state.pro);
  if (proState.unlocked) return null;
  const counts = { remaining: getRemainingOpenCount(proState, toolId), total: FREE_OPEN_COUNT };
  return <Badge label={t("pro.badge", counts)} tintColor={LAYER_COLORS.gold} />;
}
