import { requireOptionalNativeModule } from "expo";
import type { StoreBilling } from "./types";

/** The native module in `modules/store-billing`; null in a browser. */
export const storeBilling = requireOptionalNativeModule<StoreBilling>("StoreBilling");
