import { memo, type ReactElement, useContext, useDeferredValue } from "react";
import { View } from "react-native";
import type { NeckDot } from "@/components/FlatNeck/types";
import { VerdictBadge } from "@/components/FlatNeck/VerdictBadge";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Touchable } from "@/components/ui/Touchable";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useTranslation } from "@/hooks/useTranslation";
import type { DrillPrompt } from "@/lib/trainer/prompts/types";
import { createStyles, RADII } from "@/themes";
import { VerdictContext } from "./verdictContext";

const MAX_COLUMN_COUNT = 6;
const MAX_SHORT_OPTION_LENGTH = 3;

interface OptionButtonProps {
  option: string;
  verdict: NeckDot["verdict"];
  onChoose: (option: string) => void;
}

const OptionButton = memo(function OptionButton(props: OptionButtonProps): ReactElement {
  const { option, verdict, onChoose } = props;
  const styles = useStyles();
  // The colour changes at once; the badge, which is slower to mount, follows.
  const isBadgeShown = useDeferredValue(verdict) === verdict;
  return (
    <Touchable
      shrinksOnPress
      onPress={() => onChoose(option)}
      style={[styles.option, verdict && styles[verdict]]}
    >
      <AppText variant="cardTitle" color={verdict ? "onStatusFill" : "text"} centered>
        {option}
      </AppText>
      {verdict && isBadgeShown && <VerdictBadge verdict={verdict} />}
    </Touchable>
  );
});

interface AnswerOptionProps extends Omit<OptionButtonProps, "verdict"> {
  isCorrect: boolean;
}

function AnswerOption({ option, isCorrect, onChoose }: AnswerOptionProps): ReactElement {
  const response = useContext(VerdictContext)?.response;

  function getOptionVerdict(): NeckDot["verdict"] {
    if (response && isCorrect) return "correct";
    return response?.kind === "option" && response.option === option ? "wrong" : undefined;
  }

  return <OptionButton option={option} verdict={getOptionVerdict()} onChoose={onChoose} />;
}

/** Spreads short names over rows of equal length; long names take two columns. */
function getColumnCount(options: readonly string[]): number {
  if (options.some((option) => option.length > MAX_SHORT_OPTION_LENGTH)) return 2;
  const rowCount = Math.ceil(options.length / MAX_COLUMN_COUNT);
  return Math.ceil(options.length / rowCount);
}

interface AnswerOptionsProps {
  choice: DrillPrompt["choice"];
  onChoose: (option: string) => void;
}

/** The names to choose from; nothing for a prompt that is answered on the neck. */
export function AnswerOptions({ choice, onChoose }: AnswerOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const handleChoose = useStableCallback(onChoose);
  if (!choice) return null;

  return (
    <View role="group" aria-label={t("fretboard.drill.answers")}>
      <Grid columnCount={getColumnCount(choice.options)} gap={4}>
        {choice.options.map((option) => (
          <AnswerOption
            key={option}
            option={option}
            isCorrect={option === choice.correctOption}
            onChoose={handleChoose}
          />
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    justifyContent: "center",
    minHeight: 52,
    borderRadius: RADII.pill,
    backgroundColor: colors.resting,
  },
  correct: { backgroundColor: colors.successFill },
  wrong: { backgroundColor: colors.dangerFill },
}));
