import { createContext, useContext } from "react";

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  variant?: "primary" | "outline" | "danger";
}

export interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  /** A Cancel button follows these; without any, a single Close button is shown. */
  actions?: DialogAction<Value>[];
}

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (options: ToastOptions) => void;
  /** Resolves to the chosen action's value, or null if the dialog is dismissed. */
  showDialog: <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;
  confirmAction: (options: ConfirmOptions) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** Returns the app's toasts and dialogs. The functions never change identity. */
export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error("useFeedback must be called inside FeedbackProvider");
  return feedback;
}
