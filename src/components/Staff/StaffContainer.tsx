import { memo, type ReactElement, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { LoadingView } from "@/components/ui/LoadingView";
import { useEngraver } from "@/hooks/useEngraver";
import { useTranslation } from "@/hooks/useTranslation";
import { SPACING } from "@/themes";
import { CursorAnnouncer } from "./CursorAnnouncer";
import { Music } from "./Music";
import { useViewport } from "./useViewport";

interface StaffContainerProps {
  trackName: string;
  inline: boolean | undefined;
}

/** Loads the engraver, measures the available width and scrolls the music. */
export const StaffContainer = memo(function StaffContainer({
  trackName,
  inline,
}: StaffContainerProps): ReactElement {
  const { t } = useTranslation();
  const { viewport, scrollViewProps } = useViewport();
  const engraver = useEngraver();
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A browser reports a width of 0 while another screen covers this one.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }

  const music = (
    <View testID="staff" onLayout={handleLayout}>
      {!engraver && <LoadingView />}
      {engraver && width > 0 && (
        <Music drawSystem={engraver.drawSystem} width={width} viewport={inline ? null : viewport} />
      )}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={t("staff.label", { track: trackName })}
      style={inline ? styles.inline : styles.fill}
    >
      <CursorAnnouncer />
      {inline ? (
        music
      ) : (
        <ScrollView
          nestedScrollEnabled
          tabIndex={0}
          contentContainerStyle={styles.content}
          {...scrollViewProps}
        >
          {music}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { alignSelf: "stretch" },
  content: { paddingHorizontal: SPACING.controlGap },
});
