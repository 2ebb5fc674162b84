import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useTranslation } from "@/hooks/useTranslation";
import { createStyles, FONTS, MIN_TARGET_SIZE, RADII, useTheme } from "@/themes";

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={18} color="textSecondary" />
      </View>
      {inputProps.value !== "" && (
        <IconButton
          icon={X}
          label={t("common.clear")}
          variant="plain"
          onPress={() => inputProps.onChangeText("")}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 42,
    borderRadius: RADII.pill,
    backgroundColor: colors.recessed,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  searchIcon: { position: "absolute", left: 14, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
}));
