import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConfirmDiscard } from "@/hooks/useConfirmDiscard";
import type { SessionDraft } from "@/lib/journal/session";

interface SessionDraftState {
  draft: SessionDraft;
  updateDraft: (changes: Partial<SessionDraft>) => void;
  /** Call before navigating away from a draft that has been saved or deleted. */
  disableDiscardPrompt: () => void;
}

/** Holds the form's values, and asks for confirmation before the screen is left with edits. */
export function useSessionDraft(initialDraft: SessionDraft): SessionDraftState {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [draft, setDraft] = useState(initialDraft);
  const isPromptDisabled = useRef(false);

  usePreventRemove(!shallowEqual(draft, initialDraft), async ({ data }) => {
    if (isPromptDisabled.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    disableDiscardPrompt() {
      isPromptDisabled.current = true;
    },
  };
}
