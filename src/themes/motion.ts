import { Platform } from "react-native";

/** Browsers have no native animation driver and warn when it is requested. */
export const USE_NATIVE_DRIVER = Platform.OS !== "web";

export const SPRINGS = {
  change: { friction: 5, tension: 150, useNativeDriver: USE_NATIVE_DRIVER },
  press: { friction: 5, tension: 180, useNativeDriver: USE_NATIVE_DRIVER },
  dot: { friction: 6, tension: 120, useNativeDriver: USE_NATIVE_DRIVER },
};

export const PULSE = { minScale: 0.75, periodMs: 2000 };
