import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from "react-native";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { USE_NATIVE_DRIVER, useTheme } from "@/themes";
import { IsTopOverlayContext } from "./OverlayHost";
import { Portal } from "./Portal";
import { useModalBehavior } from "./useModalBehavior";

const PRESENTATIONS = {
  sheet: { openMs: 320, closeMs: 280, scrim: "sheetScrim", justifyContent: "flex-end" },
  popup: { openMs: 160, closeMs: 120, scrim: "menuScrim", justifyContent: "center" },
} as const;

interface OverlayProps {
  visible: boolean;
  /** Names the dialog for screen readers. */
  label: string;
  presentation: keyof typeof PRESENTATIONS;
  onDismiss: () => void;
  /** `progress` runs from 0 (hidden) to 1 (shown). */
  renderContent: (progress: Animated.Value) => ReactNode;
}

function OverlayFrame(props: OverlayProps & { progress: Animated.Value }): ReactElement {
  const { visible, label, presentation, onDismiss, renderContent, progress } = props;
  const { colors } = useTheme();
  const { scrim, justifyContent } = PRESENTATIONS[presentation];
  const container = useRef<View>(null);
  useModalBehavior(container, useContext(IsTopOverlayContext), onDismiss);

  return (
    <View
      ref={container}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      style={styles.frame}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors[scrim], opacity: progress }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.frame} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
        {renderContent(progress)}
      </KeyboardAvoidingView>
      {!visible && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** The base of sheets, dialogs and menus: a scrim, dismissal, and the opening and closing motion. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const { visible, presentation } = props;
  const progress = useAnimatedNumber(0);
  const isMotionReduced = useReducedMotion();
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useLayoutEffect(() => {
    if (isMounted && Platform.OS !== "web") Keyboard.dismiss();
  }, [visible, isMounted]);

  useEffect(() => {
    if (!isMounted) return;
    const { openMs, closeMs } = PRESENTATIONS[presentation];
    const durationMs = visible ? openMs : closeMs;
    const animation = Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: isMotionReduced ? 0 : durationMs,
      easing: visible ? Easing.out(Easing.cubic) : Easing.in(Easing.cubic),
      useNativeDriver: USE_NATIVE_DRIVER,
    });
    animation.start(() => setIsMounted(visible));
    return () => animation.stop();
  }, [visible, isMounted, presentation, isMotionReduced, progress]);

  if (!isMounted) return null;
  return (
    <Portal>
      <OverlayFrame {...props} progress={progress} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  content: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
});
