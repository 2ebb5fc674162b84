import "@/locales/i18n";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TranslationContext } from "@/hooks/useTranslation";
import { memoizeTranslate } from "@/locales/memoizeTranslate";

/** Holds the app's one subscription to i18next. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const translation = useMemo(() => ({ t: memoizeTranslate(t) }), [t]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}
