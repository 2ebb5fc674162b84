import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { NeckDot } from "@/components/FlatNeck/types";
import { VerdictBadge } from "@/components/FlatNeck/VerdictBadge";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Touchable } from "@/components/ui/Touchable";
import { useStableCallback } from "@/hooks/useStableCallback";
import type { DrillSession } from "@/lib/trainer/session";
import { createStyles, RADII } from "@/themes";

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
  return (
    <Touchable
      shrinksOnPress
      onPress={() => onChoose(option)}
      style={[styles.option, verdict && styles[verdict]]}
    >
      <AppText variant="cardTitle" color={verdict ? "onStatusFill" : "text"} centered>
        {option}
      </AppText>
      {verdict && <VerdictBadge verdict={verdict} />}
    </Touchable>
  );
});

/** Spreads short names over rows of equal length; long names take two columns. */
function getColumnCount(options: readonly string[]): number {
  if (options.some((option) => option.length > MAX_SHORT_OPTION_LENGTH)) return 2;
  const rowCount = Math.ceil(options.length / MAX_COLUMN_COUNT);
  return Math.ceil(options.length / rowCount);
}

interface AnswerOptionsProps {
  session: DrillSession;
  onChoose: (option: string) => void;
}

/** The names to choose from; nothing for a prompt that is answered on the neck. */
export function AnswerOptions({ session, onChoose }: AnswerOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const handleChoose = useStableCallback(onChoose);
  const { choice } = session.prompt;
  const response = session.verdict?.response;
  if (!choice) return null;

  function getOptionVerdict(option: string): NeckDot["verdict"] {
    if (response && option === choice?.correctOption) return "correct";
    return response?.kind === "option" && response.option === option ? "wrong" : undefined;
  }

  return (
    <View role="group" aria-label={t("fretboard.drill.answers")}>
      <Grid columnCount={getColumnCount(choice.options)} gap={4}>
        {choice.options.map((option) => (
          <OptionButton
            key={option}
            option={option}
            verdict={getOptionVerdict(option)}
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
