import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import type { ToastOptions } from "@/hooks/useFeedback";
import { playHaptic } from "@/services/haptics";
import { createStyles, HEADER_HEIGHT, MIN_TARGET_SIZE, RADII, SHADOWS, SPACING } from "@/themes";

const BASE_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 40;
const ACTION_EXTRA_MS = 3000;

interface ToastProps {
  toast: ToastOptions;
  onHide: () => void;
}

/** Appears under the header, where neither the keyboard nor a keypad covers it. */
export function Toast({ toast, onHide }: ToastProps): ReactElement {
  const { message, isError, action } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = isError ? "onStatusFill" : "onPrimary";

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) playHaptic("error");
    const readingMs = BASE_DURATION_MS + toast.message.length * READING_MS_PER_CHARACTER;
    const timer = setTimeout(onHide, readingMs + (toast.action ? ACTION_EXTRA_MS : 0));
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <View
      style={[styles.anchor, !action && styles.passThrough, { top: insets.top + HEADER_HEIGHT }]}
    >
      <View role="alert" style={[styles.toast, isError && styles.error]}>
        <AppText color={color} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="button" color={color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: {
    position: "absolute",
    left: SPACING.page,
    right: SPACING.page,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  passThrough: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    maxWidth: 480,
    paddingHorizontal: 16,
    borderRadius: RADII.tile,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  error: { backgroundColor: colors.dangerFill },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
