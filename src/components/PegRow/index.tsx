import Check from "lucide-react-native/icons/check";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringView } from "@/components/ui/SpringView";
import { Touchable } from "@/components/ui/Touchable";
import { useSetting } from "@/hooks/useSetting";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import { createStyles, MIN_TARGET_SIZE, RADII } from "@/themes";

interface PegRowProps {
  /** Pitch names, lowest string first. */
  strings: readonly string[];
  /** Filled, as the user's own choice. */
  selectedString: number | null;
  /** Ringed, as the string being heard. */
  activeString?: number | null;
  tunedStrings?: readonly number[];
  onPress: (string: number) => void;
}

/** One round button for each open string, lowest on the left unless left-handed. */
export const PegRow = memo(function PegRow(props: PegRowProps): ReactElement {
  const { strings, selectedString, activeString, tunedStrings, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const leftHanded = useSetting("leftHanded");

  const pegs = strings.map((pitchName, index) => {
    const string = strings.length - index;
    const note = formatNoteName(pitchName);
    const isSelected = string === selectedString;
    const isTuned = tunedStrings?.includes(string) ?? false;
    return (
      <Touchable
        key={string}
        shrinksOnPress
        selected={isSelected}
        aria-label={t(isTuned ? "tuner.tunedString" : "tuner.string", { string, note })}
        onPress={() => onPress(string)}
        style={styles.target}
      >
        <SpringView
          trigger={isTuned}
          style={[
            styles.peg,
            string === activeString && styles.active,
            isSelected && styles.selected,
            isTuned && styles.tuned,
          ]}
        >
          <AppText
            variant="cardTitle"
            color={isSelected ? "onSelected" : "text"}
            maxFontSizeMultiplier={1.1}
          >
            {note}
          </AppText>
        </SpringView>
        <View style={[styles.badge, isTuned && styles.tunedBadge]}>
          {isTuned ? (
            <Icon icon={Check} size={14} color="onStatusFill" />
          ) : (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {string}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  });

  return (
    <View role="group" aria-label={t("tuner.strings")} style={styles.row}>
      {leftHanded ? pegs.reverse() : pegs}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  // Reaches into the page margin, so that seven targets fit the narrowest phone.
  row: { flexDirection: "row", justifyContent: "center", marginHorizontal: -10 },
  target: {
    flex: 1,
    alignItems: "center",
    gap: 4,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: 76,
  },
  peg: {
    alignItems: "center",
    justifyContent: "center",
    width: "88%",
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.recessed,
    backgroundColor: colors.recessed,
  },
  active: { borderColor: colors.text },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  tuned: { borderColor: colors.successText },
  badge: {
    alignItems: "center",
    justifyContent: "center",
    width: 20,
    height: 20,
    borderRadius: RADII.pill,
  },
  tunedBadge: { backgroundColor: colors.successFill },
}));
