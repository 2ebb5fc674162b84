import { usePreventRemove } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { DrillCard } from "@/components/DrillCard";
import { DrillRunner } from "@/components/DrillRunner";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Grid } from "@/components/ui/Grid";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useLayout } from "@/hooks/useLayout";
import { useTranslation } from "@/hooks/useTranslation";
import { useAppSelector } from "@/store/hooks";
import { DrillEditor } from "./DrillEditor";

/** The list, editor and runner share this one gated route, so that a visit spends one free open. */
export default function CustomDrillsScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const params = useRouteParams<"CustomDrills">();
  const drills = useAppSelector((state) => state.drills.customDrills);
  const [openDrillId, setOpenDrillId] = useState(params?.drillId);
  const [isEditing, setIsEditing] = useState(false);
  const openDrill = drills.find(({ id }) => id === openDrillId);
  const openEditor = (): void => setIsEditing(true);

  usePreventRemove(openDrill !== undefined && !isEditing, () => setOpenDrillId(undefined));

  if (isEditing) return <DrillEditor drill={openDrill} onClose={() => setIsEditing(false)} />;

  if (openDrill) {
    const { id, name, setup } = openDrill;
    const editButton = (
      <IconButton icon={Pencil} label={t("drills.custom.edit")} onPress={openEditor} />
    );
    return (
      <DrillRunner drillId={id} title={name} setup={setup} headerActions={editButton}>
        {"tempo" in setup && (
          <RowGroup>
            <ListRow
              label={t("drills.setup.tempo")}
              value={t("drills.bpm", { value: setup.tempo })}
              onPress={openEditor}
            />
          </RowGroup>
        )}
      </DrillRunner>
    );
  }

  return (
    <Screen
      wide
      title={t("drills.custom.title")}
      footer={
        <CapsuleButton
          large
          variant="primary"
          icon={Plus}
          label={t("drills.custom.new")}
          onPress={openEditor}
        />
      }
    >
      {drills.length === 0 ? (
        <EmptyState
          icon={SlidersHorizontal}
          title={t("drills.custom.emptyTitle")}
          message={t("drills.custom.emptyMessage")}
        />
      ) : (
        <Grid columnCount={hasTwoColumns ? 2 : 1}>
          {drills.map((drill) => (
            <DrillCard key={drill.id} {...drill} onPress={() => setOpenDrillId(drill.id)} />
          ))}
        </Grid>
      )}
    </Screen>
  );
}
