import type { ReactElement, ReactNode } from "react";
import { Animated, ScrollView } from "react-native";
import { Overlay } from "@/components/ui/Overlay";
import { createStyles, RADII, SHADOWS } from "@/themes";

interface PopupProps {
  visible: boolean;
  label: string;
  width: number;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred card above the app, for dialogs and menus. */
export function Popup({ width, children, ...overlayProps }: PopupProps): ReactElement {
  const styles = useStyles();

  function renderCard(progress: Animated.Value): ReactElement {
    const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.85, 1] });
    return (
      <Animated.View style={[styles.card, { width, opacity: progress, transform: [{ scale }] }]}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Animated.View>
    );
  }

  return <Overlay presentation="popup" renderContent={renderCard} {...overlayProps} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    maxWidth: "90%",
    maxHeight: "85%",
    overflow: "hidden",
    borderRadius: RADII.tile,
    borderColor: colors.controlOutline,
    borderWidth: 1,
    backgroundColor: colors.sheet,
    boxShadow: SHADOWS.lifted,
  },
}));
