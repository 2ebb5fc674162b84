import AudioLines from "lucide-react-native/icons/audio-lines";
import FileMusic from "lucide-react-native/icons/file-music";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement, ReactNode } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useTranslation } from "@/hooks/useTranslation";
import { ClickRows } from "./ClickRows";
import { SetupRows } from "./SetupRows";

interface SetupViewProps {
  notice: ReactNode;
  onRecord: () => void;
  onChooseFile: () => void;
}

export function SetupView({ notice, onRecord, onChooseFile }: SetupViewProps): ReactElement {
  const { t } = useTranslation();
  const recordButton = (
    <CapsuleButton
      label={t("transcribe.setup.record")}
      icon={Mic}
      variant="primary"
      large
      onPress={onRecord}
    />
  );
  return (
    <Screen title={t("transcribe.title")} wide footer={recordButton}>
      {notice}
      <TwoColumns
        first={
          <EmptyState
            icon={AudioLines}
            title={t("transcribe.setup.title")}
            message={t("transcribe.setup.message")}
          >
            <CapsuleButton
              label={t("transcribe.setup.chooseFile")}
              icon={FileMusic}
              onPress={onChooseFile}
            />
          </EmptyState>
        }
        second={
          <>
            <SetupRows />
            <ClickRows />
          </>
        }
      />
    </Screen>
  );
}
