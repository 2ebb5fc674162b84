import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactElement, ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFeedback } from "@/hooks/useFeedback";
import type { MicrophoneState } from "@/hooks/useMicrophone";
import { useTranslation } from "@/hooks/useTranslation";

interface MicrophoneNoticeProps extends MicrophoneState {
  /** Further buttons, such as a way to go on without the microphone. */
  children?: ReactNode;
}

/** Explains a denied or failed microphone; draws nothing for any other status. */
export function MicrophoneNotice({
  status,
  retryCapture,
  children,
}: MicrophoneNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  if (status !== "denied" && status !== "failed") return null;

  function openSettings(): void {
    if (Platform.OS === "web") {
      void showDialog({
        title: t("microphone.browserTitle"),
        message: t("microphone.browserMessage"),
      });
    } else {
      void Linking.openSettings();
    }
  }

  return (
    <EmptyState
      icon={MicOff}
      title={t(`microphone.${status}Title`)}
      message={t(`microphone.${status}Message`)}
    >
      {status === "denied" && (
        <CapsuleButton
          variant="primary"
          label={t("microphone.openSettings")}
          onPress={openSettings}
        />
      )}
      <CapsuleButton label={t("common.tryAgain")} onPress={retryCapture} />
      {children}
    </EmptyState>
  );
}
