import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useTranslation } from "@/hooks/useTranslation";
import { AppSettings } from "./AppSettings";
import { DataSettings } from "./DataSettings";
import { DisplaySettings } from "./DisplaySettings";
import { InstrumentSettings } from "./InstrumentSettings";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")} wide>
      <TwoColumns
        first={
          <>
            <InstrumentSettings />
            <DisplaySettings />
          </>
        }
        second={
          <>
            <DataSettings />
            <AppSettings />
          </>
        }
      />
    </Screen>
  );
}
