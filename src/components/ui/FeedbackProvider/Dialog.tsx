import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Popup } from "@/components/ui/Popup";
import type { DialogOptions } from "@/hooks/useFeedback";
import { useTranslation } from "@/hooks/useTranslation";

interface DialogProps extends DialogOptions<string> {
  visible: boolean;
  onAnswer: (value: string | null) => void;
}

export function Dialog({
  visible,
  title,
  message,
  actions = [],
  onAnswer,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Popup visible={visible} label={title} width={320} onDismiss={() => onAnswer(null)}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title" centered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" centered>
            {message}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>
        {actions.map(({ value, label, variant = "primary" }) => (
          <CapsuleButton
            key={value}
            label={label}
            variant={variant}
            onPress={() => onAnswer(value)}
          />
        ))}
        <CapsuleButton
          label={t(actions.length > 0 ? "common.cancel" : "common.close")}
          onPress={() => onAnswer(null)}
        />
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  text: { gap: 8, padding: 20 },
  actions: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
});
