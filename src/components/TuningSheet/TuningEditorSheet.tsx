import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import { useTranslation } from "@/hooks/useTranslation";
import {
  MAX_TUNING_NAME_LENGTH,
  type TuningNameError,
  validateTuningName,
} from "@/lib/instrument/customTuning";
import { formatNoteName } from "@/lib/instrument/pitch";
import type { Tuning } from "@/lib/instrument/tuning";
import { playHaptic } from "@/services/haptics";
import { useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { SPACING } from "@/themes";
import { StringsEditor } from "./StringsEditor";
import { useDeleteTuning } from "./useDeleteTuning";

export interface TuningEditorTarget {
  tuning: Tuning;
  isNew: boolean;
  /** The scores in the tuning. Other strings would change their pitches, so these fix the strings. */
  scoreTitles: readonly string[];
}

interface TuningEditorSheetProps extends TuningEditorTarget {
  visible: boolean;
  onSave: (tuning: Tuning) => void;
  onClose: () => void;
}

export function TuningEditorSheet(props: TuningEditorSheetProps): ReactElement {
  const { tuning, isNew, scoreTitles, visible, onSave, onClose } = props;
  const { t } = useTranslation();
  const tunings = useAppSelector(selectTunings);
  const confirmDiscard = useConfirmDiscard();
  const { isDeleting, deleteTuning } = useDeleteTuning(tuning, scoreTitles, onClose);
  const [name, setName] = useState(tuning.name);
  const [strings, setStrings] = useState(tuning.strings);
  const [nameError, setNameError] = useState<TuningNameError | null>(null);

  function changeName(nextName: string): void {
    setName(nextName);
    setNameError(null);
  }

  function submitTuning(): void {
    const otherTunings = tunings.filter(({ id }) => id !== tuning.id);
    const error = validateTuningName(name, otherTunings);
    setNameError(error);
    if (error) playHaptic("error");
    else onSave({ ...tuning, name: name.trim(), strings });
  }

  async function requestClose(): Promise<void> {
    const hasChanges = name !== tuning.name || strings.join() !== tuning.strings.join();
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      size="full"
      scrollable={false}
      title={t(isNew ? "tuner.editor.newTuning" : "tuner.editor.editTuning")}
      confirmLabel={t("common.save")}
      onConfirm={submitTuning}
      onClose={() => void requestClose()}
    >
      {/* The name does not scroll, so that its error is in view whenever Save is refused. */}
      <View style={styles.name}>
        <TextField
          label={t("tuner.editor.name")}
          value={name}
          error={
            nameError
              ? t(`tuner.errors.${nameError}`, { maxLength: MAX_TUNING_NAME_LENGTH })
              : undefined
          }
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={changeName}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {scoreTitles.length === 0 ? (
          <StringsEditor strings={strings} onChange={setStrings} />
        ) : (
          <>
            <AppText variant="title" centered>
              {strings.map(formatNoteName).join("  ")}
            </AppText>
            <Notice message={t("tuner.editor.stringsFixed", { count: scoreTitles.length })} />
          </>
        )}
        {!isNew && (
          <CapsuleButton
            variant="danger"
            icon={Trash}
            label={t("tuner.editor.deleteTuning")}
            disabled={isDeleting}
            onPress={() => void deleteTuning()}
            style={styles.deleteButton}
          />
        )}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  name: { paddingHorizontal: SPACING.page, paddingTop: SPACING.cardGap },
  content: { gap: SPACING.cardGap, padding: SPACING.page },
  deleteButton: { marginTop: SPACING.cardGap },
});
