import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";
import { LoadingView } from "@/components/ui/LoadingView";
import { useEngraver } from "@/hooks/useEngraver";
import { SPACING } from "@/themes";
import { CursorAnnouncer } from "./CursorAnnouncer";
import { Music } from "./Music";
import type { StaffProps } from "./types";
import { useViewport } from "./useViewport";

/** One track of a score, engraved and wrapped to the available width. */
export function Staff(props: StaffProps): ReactElement {
  const { score, trackIndex, cursor, inline } = props;
  const { t } = useTranslation();
  const { viewport, scrollViewProps } = useViewport();
  const engraver = useEngraver();
  const [width, setWidth] = useState(0);
  const track = score.tracks[trackIndex];

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A browser reports a width of 0 while another screen covers this one.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }

  const music = (
    <View testID="staff" onLayout={handleLayout}>
      {!engraver && <LoadingView />}
      {engraver && width > 0 && (
        <Music
          {...props}
          drawSystem={engraver.drawSystem}
          width={width}
          viewport={inline ? null : viewport}
        />
      )}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={t("staff.label", { track: track.name })}
      style={inline ? styles.inline : styles.fill}
    >
      {cursor && <CursorAnnouncer track={track} cursor={cursor} />}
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
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { alignSelf: "stretch" },
  content: { paddingHorizontal: SPACING.controlGap },
});
