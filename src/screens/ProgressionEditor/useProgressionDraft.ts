import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import { createId } from "@/lib/common/createId";
import {
  type Progression,
  progressionSchema,
  type ProgressionStep,
} from "@/lib/theory/progressionSchema";
import { saveProgression } from "@/store/fretboard/progressionsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** The id keeps a row's identity while it is reordered. It is not stored. */
export interface DraftStep extends ProgressionStep {
  id: string;
}

interface Draft extends Progression {
  steps: DraftStep[];
}

interface ProgressionDraft {
  draft: Draft;
  /** The fields that fail the schema, once saving has been tried. */
  invalidFields: readonly PropertyKey[];
  updateDraft: (changes: Partial<Draft>) => void;
  saveDraft: () => void;
}

function createDraft(progression: Progression | undefined): Draft {
  if (!progression) return { id: createId(), name: "", mode: "major", steps: [] };
  return { ...progression, steps: progression.steps.map((step) => ({ ...step, id: createId() })) };
}

/** Edits the user's progression with `progressionId`, or a new one, and asks before losing edits. */
export function useProgressionDraft(progressionId: string | undefined): ProgressionDraft {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const storedProgression = useAppSelector((state) =>
    state.progressions.customProgressions.find(({ id }) => id === progressionId),
  );
  const [initialDraft] = useState(() => createDraft(storedProgression));
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const isSaved = useRef(false);
  const validation = progressionSchema.safeParse(draft);
  const issues = validation.error?.issues ?? [];

  usePreventRemove(draft !== initialDraft, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function saveDraft(): void {
    setHasTriedSaving(true);
    if (!validation.success) return;
    dispatch(saveProgression(validation.data));
    isSaved.current = true;
    navigation.popTo("Progressions", { progressionId: draft.id });
  }

  return {
    draft,
    invalidFields: hasTriedSaving ? issues.map((issue) => issue.path[0]) : [],
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    saveDraft,
  };
}
