import { type RefObject, useEffect, useEffectEvent } from "react";
import { BackHandler, type View } from "react-native";

/** Lets Android's Back button dismiss the top overlay. */
export function useModalBehavior(
  _container: RefObject<View | null>,
  isTop: boolean,
  onDismiss: () => void,
): void {
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isTop) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);
}
