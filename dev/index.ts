import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import type { AnalyticsEvent } from "@/services/analytics/types";
import { createDeviceServices } from "@/services/createDeviceServices";
import { checkIsOnline } from "@/services/purchase/checkIsOnline";
import { createPurchaseService } from "@/services/purchase/createPurchaseService";
import type { Services } from "@/services/types";
import { StandInBilling } from "./standInBilling";

// The store account is kept apart from the app's data, as a real one is.
const billing = new StandInBilling(createAsyncStorage("stand-in-store-account"));
const analyticsEvents: AnalyticsEvent[] = [];

// Browser tests and the developer console control the stand-ins through this global.
Object.assign(globalThis, { standIns: { billing, analyticsEvents } });

const services: Services = {
  ...createDeviceServices(),
  purchase: createPurchaseService(billing, checkIsOnline),
  analyticsSink: { sendEvent: (event) => void analyticsEvents.push(event) },
};

registerRootComponent(() => createElement(App, { services }));
