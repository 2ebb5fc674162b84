import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import FileMusic from "lucide-react-native/icons/file-music";
import Guitar from "lucide-react-native/icons/guitar";
import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { AppText } from "@/components/ui/AppText";
import { HubCard } from "@/components/ui/HubCard";
import { useDrillText } from "@/hooks/useDrillText";
import { useTranslation } from "@/hooks/useTranslation";
import { findBestRecord, listComparableRecords } from "@/lib/drills/records";
import type { DrillSetup } from "@/lib/drills/setup";
import { useAppSelector } from "@/store/hooks";
import { CATEGORY_COLORS } from "@/themes";

const APPEARANCE_BY_KIND = {
  changes: { icon: ArrowLeftRight, tintColor: CATEGORY_COLORS.chords },
  picking: { icon: Guitar, tintColor: CATEGORY_COLORS.notes },
  strumming: { icon: ArrowDownUp, tintColor: CATEGORY_COLORS.scales },
  timing: { icon: Timer, tintColor: CATEGORY_COLORS.harmony },
  score: { icon: FileMusic, tintColor: CATEGORY_COLORS.intervals },
};

interface DrillCardProps {
  id: string;
  /** A custom drill's name; a built-in drill is named after its kind. */
  name?: string;
  setup: DrillSetup;
  onPress: () => void;
  /** A badge. */
  children?: ReactNode;
}

/** A drill in a list, with the best result for its current set-up. */
export function DrillCard({ id, name, setup, onPress, children }: DrillCardProps): ReactElement {
  const { t } = useTranslation();
  const { describeSetup, formatRecord } = useDrillText();
  const records = useAppSelector((state) => state.drills.records);
  const bestRecord = useMemo(
    () => findBestRecord(listComparableRecords(records, id, setup)),
    [records, id, setup],
  );
  const kindTitle = t(`drills.kinds.${setup.kind}.title`);
  return (
    <HubCard
      {...APPEARANCE_BY_KIND[setup.kind]}
      title={name ?? kindTitle}
      description={
        name
          ? `${kindTitle} · ${describeSetup(setup)}`
          : t(`drills.kinds.${setup.kind}.description`)
      }
      onPress={onPress}
    >
      {bestRecord && (
        <AppText variant="button">
          {t("drills.history.bestValue", { value: formatRecord(bestRecord) })}
        </AppText>
      )}
      {children}
    </HubCard>
  );
}
