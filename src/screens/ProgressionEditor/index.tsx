import { type ReactElement, useState } from "react";
import { ChordSizeControl } from "@/components/KeyChordControls/ChordSizeControl";
import { KeyChordGrid } from "@/components/KeyChordControls/KeyChordGrid";
import { KeyPicker } from "@/components/KeyPicker";
import { KeyModeControl } from "@/components/KeyPicker/KeyModeControl";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { ControlRow } from "@/components/ui/ControlRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { TextField } from "@/components/ui/TextField";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useRouteParams } from "@/hooks/useAppNavigation";
import { useNeckView } from "@/hooks/useNeckView";
import { usePlayChord } from "@/hooks/usePlayChord";
import { useTranslation } from "@/hooks/useTranslation";
import { createId } from "@/lib/common/createId";
import { type ChordSize, type KeyChord, listKeyChords } from "@/lib/theory/keys";
import { spellTonic } from "@/lib/theory/progressions";
import { MAX_PROGRESSION_NAME_LENGTH, MAX_STEP_COUNT } from "@/lib/theory/progressionSchema";
import { StepList } from "./StepList";
import { useProgressionDraft } from "./useProgressionDraft";

export default function ProgressionEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const progressionId = useRouteParams<"ProgressionEditor">()?.progressionId;
  const { view, updateView } = useNeckView();
  const playChord = usePlayChord();
  const { draft, invalidFields, updateDraft, saveDraft } = useProgressionDraft(progressionId);
  const [size, setSize] = useState<ChordSize>("triads");
  const tonic = spellTonic(view.tonic, draft.mode);
  const isFull = draft.steps.length >= MAX_STEP_COUNT;

  function appendChord(chord: KeyChord): void {
    playChord(chord);
    updateDraft({ steps: [...draft.steps, { ...chord.step, id: createId() }] });
  }

  const form = (
    <>
      <TextField
        label={t("theory.editor.name")}
        value={draft.name}
        maxLength={MAX_PROGRESSION_NAME_LENGTH}
        returnKeyType="done"
        error={invalidFields.includes("name") ? t("theory.editor.nameMissing") : undefined}
        onChangeText={(name) => updateDraft({ name })}
      />
      <SectionHeading title={t("theory.editor.addHeading")} />
      <ControlRow>
        <KeyModeControl mode={draft.mode} onChange={(mode) => updateDraft({ mode })} />
        <ChordSizeControl size={size} onChange={setSize} />
      </ControlRow>
      <KeyChordGrid
        chords={listKeyChords(tonic, draft.mode, size)}
        getAccessibleName={({ label }) => t("theory.editor.addChord", { chord: label })}
        onPressChord={appendChord}
        disabled={isFull}
      />
      {isFull && <Notice message={t("theory.editor.stepsFull", { count: MAX_STEP_COUNT })} />}
    </>
  );
  const stepList = (
    <>
      <SectionHeading title={t("theory.editor.stepsHeading")} />
      {invalidFields.includes("steps") && (
        <Notice isError message={t("theory.editor.stepsMissing")} />
      )}
      {draft.steps.length === 0 && <Notice message={t("theory.editor.hint")} />}
      <StepList
        steps={draft.steps}
        tonic={tonic}
        mode={draft.mode}
        onChange={(steps) => updateDraft({ steps })}
      />
    </>
  );

  return (
    <Screen
      title={t(progressionId ? "theory.editor.editTitle" : "theory.editor.newTitle")}
      headerActions={
        <KeyPicker
          tonic={tonic}
          mode={draft.mode}
          onChange={(nextTonic) => updateView({ tonic: nextTonic })}
        />
      }
      footer={
        <CapsuleButton large variant="primary" label={t("common.save")} onPress={saveDraft} />
      }
      wide
    >
      <TwoColumns first={form} second={stepList} />
    </Screen>
  );
}
