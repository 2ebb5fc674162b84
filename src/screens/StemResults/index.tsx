import AudioLines from "lucide-react-native/icons/audio-lines";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { ProBadge } from "@/components/ProBadge";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Grid } from "@/components/ui/Grid";
import { Screen } from "@/components/ui/Screen";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useFormatSize } from "@/hooks/useStemJob";
import { useTranslation } from "@/hooks/useTranslation";
import { computeSum } from "@/lib/common/math";
import { useAppSelector } from "@/store/hooks";
import { StemJobRow } from "./StemJobRow";

export default function StemResultsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatSize = useFormatSize();
  const { hasTwoColumns } = useLayout();
  const jobs = useAppSelector((state) => state.stems.jobs);
  const totalSize = formatSize(computeSum(jobs.map((job) => job.byteCount)));

  const footer = (
    <>
      <ControlRow>
        <ProBadge toolId="stemRemover" />
      </ControlRow>
      <CapsuleButton
        label={t("stems.results.new")}
        icon={Plus}
        variant="primary"
        large
        onPress={() => navigation.navigate("StemRemover")}
      />
    </>
  );

  return (
    <Screen title={t("stems.title")} wide footer={footer}>
      {jobs.length === 0 ? (
        <EmptyState
          icon={AudioLines}
          title={t("stems.results.emptyTitle")}
          message={t("stems.results.emptyMessage")}
        />
      ) : (
        <>
          <AppText variant="description" color="textSecondary">
            {t("stems.results.total", { count: jobs.length, size: totalSize })}
          </AppText>
          <Grid columnCount={hasTwoColumns ? 2 : 1}>
            {jobs.map((job) => (
              <StemJobRow key={job.id} job={job} />
            ))}
          </Grid>
        </>
      )}
    </Screen>
  );
}
