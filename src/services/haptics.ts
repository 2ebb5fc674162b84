import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const HAPTIC_EFFECTS = {
  choose: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  submit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  menu: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  if (Platform.OS === "web") return;
  // A device without a haptic engine rejects the call, which needs no handling.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
