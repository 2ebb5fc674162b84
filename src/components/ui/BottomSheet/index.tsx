import { LinearGradient } from "expo-linear-gradient";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Animated, ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Overlay } from "@/components/ui/Overlay";
import { useAnimatedNumber } from "@/hooks/useAnimatedNumber";
import { useTranslation } from "@/hooks/useTranslation";
import { clampToRange } from "@/lib/common/math";
import {
  applyOpacity,
  createStyles,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  USE_NATIVE_DRIVER,
  useTheme,
} from "@/themes";

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Asks to close; the sheet stays until `visible` becomes false. */
  onClose: () => void;
  /** Replaces Close with Back, for a deeper page within the same sheet. */
  onBack?: () => void;
  /** Adds a tick button on the right, labelled `confirmLabel` or "Done". */
  onConfirm?: () => void;
  confirmLabel?: string;
  /** "half" leaves the top of the screen visible, "content" fits the content, "full" is tall. */
  size?: "half" | "content" | "full";
  /** False when the content scrolls by itself, as a FlashList does. */
  scrollable?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel(props: BottomSheetProps & { progress: Animated.Value }): ReactElement {
  const {
    title,
    onClose,
    onBack,
    onConfirm,
    confirmLabel,
    size = "half",
    scrollable = true,
    footer,
    children,
    progress,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const dragOffset = useAnimatedNumber(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      Animated.timing(dragOffset, { toValue: 0, useNativeDriver: USE_NATIVE_DRIVER }).start();
    });

  const height = {
    half: clampToRange(windowHeight * 0.62, 360, 520),
    content: undefined,
    full: windowHeight * 0.9,
  }[size];
  const entryOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height ?? windowHeight, 0],
  });
  const transform = [{ translateY: entryOffset }, { translateY: dragOffset }];

  return (
    <Animated.View
      style={[
        styles.panel,
        { height, marginTop: insets.top + 12, paddingBottom: insets.bottom, transform },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.header}>
            <IconButton
              icon={onBack ? ChevronLeft : X}
              label={t(onBack ? "common.back" : "common.close")}
              onPress={onBack ?? onClose}
            />
            <AppText
              role="heading"
              aria-level={2}
              variant="title"
              centered
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <View style={styles.confirmSlot}>
              {onConfirm && (
                <IconButton
                  icon={Check}
                  variant="solid"
                  label={confirmLabel ?? t("common.done")}
                  onPress={onConfirm}
                />
              )}
            </View>
          </View>
        </View>
      </GestureDetector>
      <View style={styles.body}>
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <LinearGradient
          colors={[colors.sheet, applyOpacity(colors.sheet, 0)]}
          style={styles.headerFade}
        />
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay
      presentation="sheet"
      visible={props.visible}
      label={props.title}
      onDismiss={props.onClose}
      renderContent={(progress) => <SheetPanel {...props} progress={progress} />}
    />
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: "continuous",
    backgroundColor: colors.sheet,
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: 3,
    backgroundColor: colors.controlOutline,
  },
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: 12, paddingTop: 4 },
  title: { flex: 1 },
  confirmSlot: { width: MIN_TARGET_SIZE },
  body: { flexGrow: 1, flexShrink: 1 },
  headerFade: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 12,
    pointerEvents: "none",
  },
  content: { gap: SPACING.cardGap, padding: SPACING.page, paddingTop: 12 },
  footer: { gap: SPACING.controlGap, padding: SPACING.page, paddingTop: 8 },
}));
