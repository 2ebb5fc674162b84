import { usePreventRemove } from "@react-navigation/native";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { DrillSetupForm } from "@/components/DrillSetupForm";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { OptionRow } from "@/components/ui/OptionRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import { useFeedback } from "@/hooks/useFeedback";
import { useStoredScore } from "@/hooks/useStoredScore";
import { useTranslation } from "@/hooks/useTranslation";
import { createId } from "@/lib/common/createId";
import { createDrillExercise } from "@/lib/drills/createDrillExercise";
import {
  type CustomDrill,
  customDrillSchema,
  DEFAULT_SETUPS,
  drillSetupSchema,
  MAX_DRILL_NAME_LENGTH,
} from "@/lib/drills/setup";
import { deleteCustomDrill, saveCustomDrill } from "@/store/drills/drillsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectDefaultTuning } from "@/store/tunings/selectors";

interface DrillEditorProps {
  /** Absent for a new drill. */
  drill: CustomDrill | undefined;
  onClose: () => void;
}

export function DrillEditor({ drill, onClose }: DrillEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const { confirmAction } = useFeedback();
  const tuning = useAppSelector(selectDefaultTuning);
  const [initialDraft] = useState<CustomDrill>(
    () => drill ?? { id: createId(), name: "", setup: DEFAULT_SETUPS.changes },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { name, setup } = draft;
  const score = useStoredScore(setup.kind === "score" ? setup.scoreId : undefined);

  usePreventRemove(true, async () => {
    if (draft === initialDraft || (await confirmDiscard())) onClose();
  });

  function findSetupError(): string | null {
    if (setup.kind === "strumming" && !drillSetupSchema.safeParse(setup).success) {
      return t("drills.custom.strokeRequired");
    }
    if (createDrillExercise(setup, tuning, score)) return null;
    return t(setup.kind === "score" ? "drills.custom.notesRequired" : "drills.unplayableChord");
  }

  function saveDraft(): void {
    setHasTriedSaving(true);
    const validation = customDrillSchema.safeParse(draft);
    if (!validation.success || findSetupError()) return;
    dispatch(saveCustomDrill(validation.data));
    onClose();
  }

  async function deleteDrill(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("drills.custom.deleteTitle", { name: initialDraft.name }),
      message: t("drills.custom.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(deleteCustomDrill(draft.id));
    onClose();
  }

  const hasNameError = hasTriedSaving && !customDrillSchema.shape.name.safeParse(name).success;
  const setupError = hasTriedSaving ? findSetupError() : null;
  return (
    <Screen
      title={t(drill ? "drills.custom.edit" : "drills.custom.new")}
      headerActions={
        drill && (
          <IconButton icon={Trash2} label={t("drills.custom.delete")} onPress={deleteDrill} />
        )
      }
      footer={
        <>
          {setupError ? <Notice isError message={setupError} /> : null}
          <CapsuleButton large variant="primary" label={t("common.save")} onPress={saveDraft} />
        </>
      }
    >
      <TextField
        label={t("drills.custom.name")}
        value={name}
        maxLength={MAX_DRILL_NAME_LENGTH}
        error={hasNameError ? t("drills.custom.nameRequired") : undefined}
        onChangeText={(text) => setDraft({ ...draft, name: text })}
      />
      <RowGroup>
        <OptionRow
          label={t("drills.custom.kind")}
          options={Object.values(DEFAULT_SETUPS).map(({ kind }) => ({
            value: kind,
            label: t(`drills.kinds.${kind}.title`),
            description: t(`drills.kinds.${kind}.description`),
          }))}
          value={setup.kind}
          onChange={(kind) =>
            kind !== setup.kind && setDraft({ ...draft, setup: DEFAULT_SETUPS[kind] })
          }
        />
      </RowGroup>
      <DrillSetupForm
        isCustom
        setup={setup}
        score={score}
        onChange={(nextSetup) => setDraft((current) => ({ ...current, setup: nextSetup }))}
      />
    </Screen>
  );
}
