import type { AnalyticsEventName, AnalyticsProps } from "@/services/analytics/types";
import { settingsKind } from "@/store/settings/settingsSlice";
import type { AppThunk } from "@/store/types";

/** Sends an event, unless analytics is off or the stored setting could not be read. */
export function track<Name extends AnalyticsEventName>(
  name: Name,
  props: AnalyticsProps<Name>,
): AppThunk {
  return (_dispatch, getState, { services, sliceStorages }) => {
    const { settings, installation } = getState();
    const settingsStorage = sliceStorages.find(({ kind }) => kind === settingsKind);
    if (!settings.analytics || settingsStorage?.loadStatus === "unreadable") return;
    services.analyticsSink.sendEvent({ installId: installation.installId, name, props });
  };
}
