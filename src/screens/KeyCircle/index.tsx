import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import type { ReactElement } from "react";
import { FunctionBadge } from "@/components/KeyChordControls/FunctionBadge";
import { KeyChordGrid } from "@/components/KeyChordControls/KeyChordGrid";
import { useKeyChordSheet } from "@/components/KeyChordControls/useKeyChordSheet";
import { PatternSummary } from "@/components/NeckControls/PatternSummary";
import { AppText } from "@/components/ui/AppText";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Card } from "@/components/ui/Card";
import { ControlRow } from "@/components/ui/ControlRow";
import { Screen } from "@/components/ui/Screen";
import { TwoColumns } from "@/components/ui/TwoColumns";
import { useLayout } from "@/hooks/useLayout";
import { useNeckView } from "@/hooks/useNeckView";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import { formatNoteName } from "@/lib/instrument/pitch";
import { describeKey, HARMONIC_FUNCTIONS, listKeyChords } from "@/lib/theory/keys";
import type { KeyMode } from "@/lib/theory/spelling";
import { getViewKey } from "@/lib/trainer/neckView";
import { SPACING } from "@/themes";
import { KeyWheel } from "./KeyWheel";

const MAX_WHEEL_SIZE = 480;
const SHORT_WINDOW_WHEEL_SIZE = 310;
const KEY_SCALE_IDS = { major: "major", minor: "natural-minor" };

export default function KeyCircleScreen(): ReactElement {
  const { t } = useTranslation();
  const { width, hasTwoColumns, isShort } = useLayout();
  const { view, updateView } = useNeckView();
  const { openOnNeck } = useTheoryLinks();
  const { openChord, sheet } = useKeyChordSheet();
  const key = getViewKey(view);
  const { circleIndex, alteration, relativeTonic, relativeMode } = describeKey(
    key.root,
    view.keyMode,
  );
  const columnWidth = (hasTwoColumns ? width / 2 : width) - 2 * SPACING.page;

  const formatKeyName = (tonic: string, mode: KeyMode): string =>
    t(`theory.keyNames.${mode}`, { tonic: formatNoteName(tonic) });
  const accidentalsKey = alteration > 0 ? "sharps" : "flats";
  const signatureKey = alteration === 0 ? "noAccidentals" : accidentalsKey;

  const wheel = (
    <KeyWheel
      size={Math.min(columnWidth, isShort ? SHORT_WINDOW_WHEEL_SIZE : MAX_WHEEL_SIZE)}
      selectedIndex={circleIndex}
      selectedMode={view.keyMode}
      onSelect={(tonic, keyMode) => updateView({ tonic, keyMode })}
    >
      <AppText variant="button" centered maxFontSizeMultiplier={1.3}>
        {t(`theory.circle.${signatureKey}`, { count: Math.abs(alteration) })}
      </AppText>
    </KeyWheel>
  );
  const details = (
    <Card>
      <PatternSummary
        title={formatKeyName(key.root, view.keyMode)}
        noteSet={key}
        description={t("theory.circle.explanation", {
          relative: formatKeyName(relativeTonic, relativeMode),
        })}
      />
      <KeyChordGrid
        chords={listKeyChords(key.root, view.keyMode, "triads")}
        getAccessibleName={({ label, numeral }) => `${label}, ${numeral}`}
        onPressChord={openChord}
      />
      <ControlRow>
        {HARMONIC_FUNCTIONS.map((name) => (
          <FunctionBadge key={name} harmonicFunction={name} />
        ))}
      </ControlRow>
      <CapsuleButton
        icon={Grid3x3}
        label={t("theory.openOnNeck")}
        onPress={() => openOnNeck(key.root, KEY_SCALE_IDS[view.keyMode])}
      />
    </Card>
  );

  return (
    <Screen title={t("theory.circle.title")} wide>
      <TwoColumns first={wheel} second={details} />
      {sheet}
    </Screen>
  );
}
