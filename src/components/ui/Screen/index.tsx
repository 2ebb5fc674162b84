import { type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBarInsetContext, useBottomInset } from "@/hooks/useBottomInset";
import { createStyles, MAX_COLUMN_WIDTH, SPACING } from "@/themes";
import { Header } from "./Header";
import { StorageNotice } from "./StorageNotice";

const MAX_WIDE_CONTENT_WIDTH = 1200;

interface ScreenProps {
  title: string;
  /** Icon buttons at the right of the header. */
  headerActions?: ReactNode;
  /**
   * False gives the children the whole area without padding, for a screen that scrolls by itself.
   * It then leaves `useBottomInset()` clear itself, unless it has a footer.
   */
  scrollable?: boolean;
  /** Lets scrolling content use a tablet's width, for two columns. */
  wide?: boolean;
  /** Stays in view at thumb height, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  title,
  headerActions,
  scrollable = true,
  wide,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomInset() + SPACING.cardGap;
  const isHomeTab = useContext(TabBarInsetContext) !== null;
  const contentSize = {
    maxWidth: wide ? MAX_WIDE_CONTENT_WIDTH : MAX_COLUMN_WIDTH,
    paddingBottom: footer ? SPACING.cardGap : bottomPadding,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Header title={title} isHomeTab={isHomeTab} actions={headerActions} />
      <StorageNotice />
      {scrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, contentSize]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.page,
    paddingTop: 4,
  },
  footer: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    gap: SPACING.controlGap,
    paddingHorizontal: SPACING.page,
    paddingTop: 8,
  },
}));
