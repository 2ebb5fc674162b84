import Download from "lucide-react-native/icons/download";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { ProBadge } from "@/components/ProBadge";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";

/** The ways to add a tab other than writing it. */
export function SourceButtons({ onImport }: { onImport: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <CapsuleButton label={t("library.import")} icon={Download} onPress={onImport} />
      <CapsuleButton
        label={t("library.transcribe")}
        icon={Mic}
        badge={<ProBadge toolId="transcription" />}
        onPress={() => navigation.navigate("Transcribe")}
      />
    </>
  );
}
