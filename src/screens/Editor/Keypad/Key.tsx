import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createStyles, FONTS, MIN_TARGET_SIZE } from "@/themes";

/** Keys have a fixed size, so their text grows only a little with the system's text size. */
const MAX_FONT_SCALE = 1.15;

interface KeyProps extends Omit<TouchableProps, "children"> {
  /** Read by screen readers. */
  label: string;
  /** An icon, or a few characters. */
  symbol?: IconComponent | string;
  /** Small text under the symbol; without a symbol, the key's name. */
  caption?: string;
  /** Keys that write notes stand out from the tools around them. */
  isRaised?: boolean;
}

export function Key(props: KeyProps): ReactElement {
  const { label, symbol, caption, isRaised, style, ...touchableProps } = props;
  const styles = useStyles();
  const color = props.selected ? "onSelected" : "text";
  const textProps = { color, centered: true, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.face, isRaised && styles.raised, props.selected && styles.selected]}>
        {typeof symbol === "string" ? (
          <AppText {...textProps} numberOfLines={1} style={styles.symbol}>
            {symbol}
          </AppText>
        ) : (
          symbol && <Icon icon={symbol} size={caption ? 18 : 22} color={color} />
        )}
        {caption ? (
          <AppText
            {...textProps}
            numberOfLines={symbol ? 1 : 2}
            adjustsFontSizeToFit
            style={symbol ? styles.caption : styles.name}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flexGrow: 1, width: MIN_TARGET_SIZE, padding: 2 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderCurve: "continuous",
    backgroundColor: colors.recessed,
  },
  raised: { borderWidth: 1, borderColor: colors.controlOutline, backgroundColor: colors.raised },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  symbol: { fontFamily: FONTS.mono, fontSize: 17, lineHeight: 20 },
  caption: { fontSize: 10, lineHeight: 12, letterSpacing: -0.2 },
  name: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 14 },
}));
