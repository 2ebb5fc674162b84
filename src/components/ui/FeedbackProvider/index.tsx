import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from "react";
import { OverlayHost } from "@/components/ui/Overlay/OverlayHost";
import {
  type DialogOptions,
  type Feedback,
  FeedbackContext,
  type ToastOptions,
} from "@/hooks/useFeedback";
import { Dialog } from "./Dialog";
import { Toast } from "./Toast";

interface DialogRequest {
  options: DialogOptions<string>;
  resolve: (value: string | null) => void;
}

/** Hosts overlays, and serves `useFeedback`. Dialogs are shown one at a time, in order. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [dialogQueue, setDialogQueue] = useState<DialogRequest[]>([]);
  const [answeredDialog, setAnsweredDialog] = useState<DialogRequest | null>(null);
  const hideToast = useCallback(() => setToast(null), []);

  const feedback = useMemo((): Feedback => {
    function showDialog<Value extends string>(
      options: DialogOptions<Value>,
    ): Promise<Value | null> {
      return new Promise((resolve) => {
        const request = {
          options,
          resolve: (value: string | null) => resolve(value as Value | null),
        };
        setDialogQueue((queue) => [...queue, request]);
      });
    }

    return {
      showToast: setToast,
      showDialog,
      async confirmAction({ confirmLabel, isDestructive, ...text }) {
        const variant = isDestructive ? "danger" : "primary";
        const answer = await showDialog({
          ...text,
          actions: [{ value: "confirm", label: confirmLabel, variant }],
        });
        return answer !== null;
      },
    };
  }, []);

  const openDialog = dialogQueue.at(0);
  // The answered dialog keeps its text while it fades out.
  const shownDialog = openDialog ?? answeredDialog;

  function answerDialog(value: string | null): void {
    if (!openDialog) return;
    setAnsweredDialog(openDialog);
    setDialogQueue((queue) => queue.filter((request) => request !== openDialog));
    openDialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {shownDialog && (
          <Dialog
            {...shownDialog.options}
            visible={openDialog !== undefined}
            onAnswer={answerDialog}
          />
        )}
      </OverlayHost>
      {toast && <Toast toast={toast} onHide={hideToast} />}
    </FeedbackContext>
  );
}
