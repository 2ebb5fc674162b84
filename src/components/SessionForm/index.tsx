import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import { getTimestampDay, moveTimestampToDay } from "@/lib/journal/days";
import {
  MAX_SESSION_MINUTES,
  parseSessionDraft,
  type PracticeSession,
  type SessionDraft,
} from "@/lib/journal/session";
import { DateRow } from "./DateRow";
import { FocusField } from "./FocusField";
import { useSessionDraft } from "./useSessionDraft";

interface SessionFormProps {
  title: string;
  /** Its values must not change between renders. */
  initialDraft: SessionDraft;
  /** Must store `session` and navigate away. */
  onSave: (session: PracticeSession) => void;
  /** `onPress` resolves to whether it deleted the session, in which case the form closes. */
  deleteAction?: { label: string; onPress: () => Promise<boolean> };
  notice?: ReactNode;
}

/** A whole screen that edits one practice session. */
export function SessionForm(props: SessionFormProps): ReactElement {
  const { title, initialDraft, onSave, deleteAction, notice } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { draft, updateDraft, disableDiscardPrompt } = useSessionDraft(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const session = parseSessionDraft(draft);

  function submitForm(): void {
    setHasSubmitted(true);
    Keyboard.dismiss();
    if (!session) return;
    disableDiscardPrompt();
    onSave(session);
  }

  async function deleteAndClose(): Promise<void> {
    if (!(await deleteAction?.onPress())) return;
    disableDiscardPrompt();
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      headerActions={
        deleteAction && (
          <IconButton
            icon={Trash}
            label={deleteAction.label}
            onPress={() => void deleteAndClose()}
          />
        )
      }
      footer={
        <CapsuleButton
          large
          variant="primary"
          label={t("journal.entry.save")}
          onPress={submitForm}
        />
      }
    >
      {notice}
      <TextField
        label={t("journal.entry.minutes")}
        inputMode="numeric"
        selectTextOnFocus
        value={draft.minutesText}
        error={
          hasSubmitted && !session
            ? t("journal.entry.minutesInvalid", { maximum: MAX_SESSION_MINUTES })
            : undefined
        }
        onChangeText={(minutesText) => updateDraft({ minutesText })}
      />
      <TextField
        label={t("journal.entry.note")}
        placeholder={t("journal.entry.notePlaceholder")}
        multiline
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
      />
      <FocusField focus={draft.focus} onChange={(focus) => updateDraft({ focus })} />
      <DateRow
        day={getTimestampDay(draft.startedAt)}
        onChange={(day) =>
          updateDraft({ startedAt: moveTimestampToDay(initialDraft.startedAt, day) })
        }
      />
    </Screen>
  );
}
