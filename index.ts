import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/App";
import { createHttpAnalyticsSink } from "@/services/analytics/httpSink";
import { createDeviceServices } from "@/services/createDeviceServices";
import { checkIsOnline } from "@/services/purchase/checkIsOnline";
import { createPurchaseService } from "@/services/purchase/createPurchaseService";
import { storeBilling } from "@/services/purchase/storeBilling";
import type { Services } from "@/services/types";

const services: Services = {
  ...createDeviceServices(),
  purchase: createPurchaseService(storeBilling, checkIsOnline),
  analyticsSink: createHttpAnalyticsSink(process.env.EXPO_PUBLIC_ANALYTICS_URL),
};

registerRootComponent(() => createElement(App, { services }));
