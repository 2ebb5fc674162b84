import type { ReactElement } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useIosAnnouncement } from "@/hooks/useIosAnnouncement";
import { createStyles, FONTS, RADII, useTheme } from "@/themes";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  useIosAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="description" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error ? styles.invalid : null,
          style,
        ]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" aria-live="assertive" variant="description" color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: "top" },
  invalid: { borderColor: colors.dangerText },
}));
