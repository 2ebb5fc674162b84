import { format } from "date-fns/format";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionMenu } from "@/components/ui/ActionMenu";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useStemJob } from "@/hooks/useStemJob";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import type { StemJob } from "@/store/stems/stemsSlice";
import { SPACING } from "@/themes";

export function StemJobRow({ job }: { job: StemJob }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, mutedSummary, sizeText, shareJob, confirmDeletion } = useStemJob(job);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const details = [formatClockTime(job.durationSec), sizeText, format(job.createdAt, "d MMM yyyy")];

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.text}
        onPress={() => navigation.navigate("StemPlayer", { jobId: job.id })}
        onLongPress={() => setIsMenuOpen(true)}
      >
        <AppText variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
        <AppText>{mutedSummary}</AppText>
        <AppText variant="description" color="textSecondary">
          {details.join(" · ")}
        </AppText>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        label={t("stems.results.actions", { name: title })}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        visible={isMenuOpen}
        title={title}
        items={[
          { label: t("stems.actions.share"), icon: Share, onPress: shareJob },
          { label: t("common.delete"), icon: Trash, onPress: confirmDeletion, isDestructive: true },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, paddingRight: 6 },
  text: { flex: 1, gap: 2, padding: SPACING.card, paddingRight: 0 },
});
