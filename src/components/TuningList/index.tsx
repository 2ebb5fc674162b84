import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useTranslation } from "@/hooks/useTranslation";
import { formatTuningNotes, isBassTuning, type Tuning } from "@/lib/instrument/tuning";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";

const GROUPS = ["custom", "guitar", "bass"] as const;

interface TuningListProps {
  selectedTuningId: string | null;
  onSelect: (tuning: Tuning) => void;
  /** Adds an Edit button to each custom tuning. */
  onEdit?: (tuning: Tuning) => void;
}

function getGroup(tuning: Tuning): (typeof GROUPS)[number] {
  if (!tuning.builtIn) return "custom";
  return isBassTuning(tuning) ? "bass" : "guitar";
}

/** Every tuning, in groups, with a tick on the chosen one. */
export function TuningList({ selectedTuningId, onSelect, onEdit }: TuningListProps): ReactElement {
  const { t } = useTranslation();
  const tunings = useAppSelector(selectTunings);
  const groups = GROUPS.map((name) => ({
    name,
    members: tunings.filter((tuning) => getGroup(tuning) === name),
  })).filter(({ members }) => members.length > 0);

  const renderRow = (tuning: Tuning): ReactElement => (
    <View key={tuning.id} style={styles.row}>
      <View style={styles.choice}>
        <ListRow
          label={tuning.name}
          description={formatTuningNotes(tuning)}
          selected={tuning.id === selectedTuningId}
          onPress={() => onSelect(tuning)}
        >
          {tuning.id === selectedTuningId && <Icon icon={Check} size={18} />}
        </ListRow>
      </View>
      {onEdit && !tuning.builtIn && (
        <IconButton
          icon={Pencil}
          label={t("tuner.editor.editNamed", { name: tuning.name })}
          onPress={() => onEdit(tuning)}
        />
      )}
    </View>
  );

  return (
    <>
      {groups.map(({ name, members }) => (
        <Fragment key={name}>
          <SectionHeading title={t(`tuner.groups.${name}`)} />
          <RowGroup>{members.map(renderRow)}</RowGroup>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.controlGap },
  choice: { flex: 1 },
});
