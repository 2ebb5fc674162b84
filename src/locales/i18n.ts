import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import english from "./en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // React renders strings as text, so escaping would only garble users' titles.
  interpolation: { escapeValue: false },
});
