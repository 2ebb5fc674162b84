import AudioLines from "lucide-react-native/icons/audio-lines";
import Check from "lucide-react-native/icons/check";
import Drum from "lucide-react-native/icons/drum";
import FileText from "lucide-react-native/icons/file-text";
import Mic from "lucide-react-native/icons/mic";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useEffect } from "react";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTranslation } from "@/hooks/useTranslation";
import {
  FREE_OPEN_COUNT,
  getRemainingOpenCount,
  PRO_TOOL_IDS,
  type ProToolId,
} from "@/lib/pro/trials";
import { track } from "@/store/analytics/track";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PurchaseControls } from "./PurchaseControls";

const TOOL_ICONS: Record<ProToolId, IconComponent> = {
  transcription: Mic,
  stemRemover: AudioLines,
  pdfExport: FileText,
  grooveLibrary: Drum,
  customDrills: SlidersHorizontal,
};

interface ProSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function ProSheet({ visible, onClose }: ProSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const proState = useAppSelector((state) => state.pro);

  useEffect(() => {
    if (visible) dispatch(track("pro_sheet_viewed", {}));
  }, [visible, dispatch]);

  function renderToolStatus(toolId: ProToolId): ReactElement {
    if (proState.unlocked) return <Icon icon={Check} size={18} color="successText" />;
    const remaining = getRemainingOpenCount(proState, toolId);
    return (
      <AppText variant="mono" color={remaining === 0 ? "dangerText" : "text"}>
        {t("pro.opensLeft", { remaining, total: FREE_OPEN_COUNT })}
      </AppText>
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={t("pro.title")}
      size="content"
      onClose={onClose}
      footer={!proState.unlocked && <PurchaseControls />}
    >
      <AppText color="textSecondary" centered>
        {t(proState.unlocked ? "pro.unlockedSummary" : "pro.summary")}
      </AppText>
      {!proState.unlocked && <SectionHeading title={t("pro.freeOpensHeading")} />}
      <RowGroup>
        {PRO_TOOL_IDS.map((toolId) => (
          <ListRow
            key={toolId}
            icon={TOOL_ICONS[toolId]}
            label={t(`pro.tools.${toolId}`)}
            description={t(`pro.toolDescriptions.${toolId}`)}
          >
            {renderToolStatus(toolId)}
          </ListRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
