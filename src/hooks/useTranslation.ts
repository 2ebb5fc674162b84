import type { TFunction } from "i18next";
import { createContext, useContext } from "react";

interface Translation {
  t: TFunction;
}

export const TranslationContext = createContext<Translation | null>(null);

/**
 * Use this in place of react-i18next's hook, which copies the i18next instance on every mount and
 * subscribes to it again on every render.
 */
export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation) throw new Error("useTranslation must be called inside TranslationContext");
  return translation;
}
