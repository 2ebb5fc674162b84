import AudioLines from "lucide-react-native/icons/audio-lines";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation, useRouteParams } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { JobPlayer } from "./JobPlayer";

export default function StemPlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { jobId } = useRouteParams<"StemPlayer">();
  const job = useAppSelector((state) => state.stems.jobs.find(({ id }) => id === jobId));

  if (job) return <JobPlayer key={job.id} job={job} />;
  return (
    <Screen title={t("stems.player.title")}>
      <EmptyState
        icon={AudioLines}
        title={t("stems.player.missingTitle")}
        message={t("stems.player.missingMessage")}
      >
        <CapsuleButton
          label={t("stems.player.showAll")}
          onPress={() => navigation.popTo("StemResults")}
        />
      </EmptyState>
    </Screen>
  );
}
