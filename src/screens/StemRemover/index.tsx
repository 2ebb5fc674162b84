import FileMusic from "lucide-react-native/icons/file-music";
import Headphones from "lucide-react-native/icons/headphones";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import { PreviewCard } from "./PreviewCard";
import { PreviewPlayer } from "./PreviewPlayer";
import { StemPicker } from "./StemPicker";
import { TaskProgress } from "./TaskProgress";
import { useStemRemover } from "./useStemRemover";
import { useStemTask } from "./useStemTask";

export default function StemRemoverScreen(): ReactElement {
  const { t } = useTranslation();
  const { activeTask, errorMessage, runTask, cancelTask } = useStemTask();
  const { song, muted, preview, previewStartSec, ...actions } = useStemRemover(runTask);
  const title = t("stems.results.new");
  const errorNotice = errorMessage !== null && <Notice message={errorMessage} isError />;

  if (activeTask) {
    return (
      <Screen title={title}>
        <TaskProgress task={activeTask} onCancel={cancelTask} />
      </Screen>
    );
  }

  if (!song) {
    const chooseButton = (
      <CapsuleButton
        label={t("stems.tool.choose")}
        variant="primary"
        large
        onPress={actions.chooseSong}
      />
    );
    return (
      <Screen title={title} footer={chooseButton}>
        {errorNotice}
        <EmptyState
          icon={FileMusic}
          title={t("stems.tool.chooseTitle")}
          message={t("stems.tool.chooseMessage")}
        />
      </Screen>
    );
  }

  const processButton = (
    <CapsuleButton
      label={t("stems.tool.process")}
      variant="primary"
      large
      disabled={muted.length === 0}
      onPress={actions.processSong}
    />
  );
  return (
    <Screen title={title} wide footer={processButton}>
      {errorNotice}
      <TwoColumns
        first={
          <>
            <SectionHeading title={t("stems.tool.songHeading")} />
            <RowGroup>
              <ListRow label={song.name} description={formatClockTime(song.durationSec)}>
                <CapsuleButton label={t("stems.tool.change")} onPress={actions.chooseSong} />
              </ListRow>
            </RowGroup>
            <StemPicker muted={muted} onChange={actions.changeMuted} />
          </>
        }
        second={
          <PreviewCard
            songDurationSec={song.durationSec}
            startSec={previewStartSec}
            onStartChange={actions.changePreviewStart}
          >
            {preview ? (
              <PreviewPlayer preview={preview} />
            ) : (
              <CapsuleButton
                label={t("stems.tool.preview")}
                icon={Headphones}
                disabled={muted.length === 0}
                onPress={actions.createPreview}
              />
            )}
          </PreviewCard>
        }
      />
    </Screen>
  );
}
