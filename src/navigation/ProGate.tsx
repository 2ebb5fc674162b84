import { useIsFocused, useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { ProSheet } from "@/components/ProSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useTranslation } from "@/hooks/useTranslation";
import { canOpenTool, type ProToolId } from "@/lib/pro/trials";
import { track } from "@/store/analytics/track";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { recordToolOpen } from "@/store/pro/proSlice";

interface ProGateProps {
  toolId: ProToolId;
  children: ReactNode;
}

/** Spends one free open when a tool's screen is entered, or shows the Pro sheet if none is left. */
export function ProGate({ toolId, children }: ProGateProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const proState = useAppSelector((state) => state.pro);
  const hasRecordedOpen = useRef(false);

  // Once admitted, the visit lasts to its end, even when it has spent the last free open.
  const [isAdmitted, setIsAdmitted] = useState(false);
  if (!isAdmitted && isFocused && canOpenTool(proState, toolId)) setIsAdmitted(true);

  useEffect(() => {
    if (!isAdmitted || hasRecordedOpen.current) return;
    hasRecordedOpen.current = true;
    dispatch(recordToolOpen(toolId));
    dispatch(track("pro_tool_opened", { tool: toolId, unlocked: proState.unlocked }));
  }, [isAdmitted, toolId, proState.unlocked, dispatch]);

  if (isAdmitted) return children;
  const toolName = t(`pro.tools.${toolId}`);
  return (
    <Screen title={toolName}>
      <EmptyState icon={Lock} title={t("pro.exhausted", { tool: toolName })} />
      <ProSheet visible onClose={() => navigation.goBack()} />
    </Screen>
  );
}
