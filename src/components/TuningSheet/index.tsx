import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { TuningList } from "@/components/TuningList";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useFeedback } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";
import { createId } from "@/lib/common/createId";
import { findTuning, STANDARD_TUNING, type Tuning } from "@/lib/instrument/tuning";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectTunings } from "@/store/tunings/selectors";
import { listScoresInTuning } from "@/store/tunings/thunks";
import { addCustomTuning, updateCustomTuning } from "@/store/tunings/tuningsSlice";
import { TuningEditorSheet, type TuningEditorTarget } from "./TuningEditorSheet";

interface TuningSheetProps {
  visible: boolean;
  title: string;
  selectedTuningId: string | null;
  onSelect: (tuning: Tuning) => void;
  onClose: () => void;
}

/** The one picker for built-in and custom tunings, which also creates, edits and deletes them. */
export function TuningSheet({
  selectedTuningId,
  onSelect,
  ...sheetProps
}: TuningSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const tunings = useAppSelector(selectTunings);
  const [editor, setEditor] = useState<{ key: string; target: TuningEditorTarget } | null>(null);
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  function chooseTuning(tuning: Tuning): void {
    sheetProps.onClose();
    onSelect(tuning);
  }

  function openEditor(target: TuningEditorTarget): void {
    setEditor({ key: createId(), target });
    setIsEditorVisible(true);
  }

  function startNewTuning(): void {
    const { strings } = findTuning(tunings, selectedTuningId ?? STANDARD_TUNING.id);
    const tuning = { id: createId(), name: "", builtIn: false, strings };
    openEditor({ tuning, isNew: true, scoreTitles: [] });
  }

  async function editTuning(tuning: Tuning): Promise<void> {
    try {
      const entries = await dispatch(listScoresInTuning(tuning.id));
      openEditor({ tuning, isNew: false, scoreTitles: entries.map((entry) => entry.title) });
    } catch {
      showToast({ message: t("tuner.editor.libraryFailed"), isError: true });
    }
  }

  function saveTuning(tuning: Tuning): void {
    setIsEditorVisible(false);
    if (tunings.some(({ id }) => id === tuning.id)) {
      dispatch(updateCustomTuning(tuning));
    } else {
      dispatch(addCustomTuning(tuning));
      chooseTuning(tuning);
    }
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        footer={
          <CapsuleButton icon={Plus} label={t("tuner.editor.newTuning")} onPress={startNewTuning} />
        }
      >
        <TuningList
          selectedTuningId={selectedTuningId}
          onSelect={chooseTuning}
          onEdit={(tuning) => void editTuning(tuning)}
        />
      </BottomSheet>
      {editor && (
        <TuningEditorSheet
          key={editor.key}
          {...editor.target}
          visible={isEditorVisible}
          onSave={saveTuning}
          onClose={() => setIsEditorVisible(false)}
        />
      )}
    </>
  );
}
