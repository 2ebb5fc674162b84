import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="button"
      color="textSecondary"
      style={styles.heading}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginHorizontal: 4 },
});
