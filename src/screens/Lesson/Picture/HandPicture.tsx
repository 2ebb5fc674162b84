import Play from "lucide-react-native/icons/play";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Neck3D } from "@/components/Neck3D";
import type { Neck3DHandle } from "@/components/Neck3D/types";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { Chip } from "@/components/ui/Chip";
import { ControlRow } from "@/components/ui/ControlRow";
import { VoicingDiagram } from "@/components/VoicingDiagram";
import { describeFingering } from "@/components/VoicingDiagram/describeFingering";
import { useLayout } from "@/hooks/useLayout";
import { usePluck } from "@/hooks/usePluck";
import { useServices } from "@/hooks/useServices";
import { useTranslation } from "@/hooks/useTranslation";
import { getVoicingPositions } from "@/lib/chords/voicing";
import { clampToRange } from "@/lib/common/math";
import { COURSE_INSTRUMENT } from "@/lib/course/instrument";
import { getShape } from "@/lib/course/shapes";
import type { PictureOfKind } from "@/lib/course/types";
import { SLOW_NOTE_SEC } from "@/lib/trainer/playbackSteps";
import { SPACING } from "@/themes";

const STAGE_HEIGHT = { windowRatio: 0.33, minimum: 220, maximum: 380 };
const DIAGRAM_WIDTH = 112;
const FALLBACK_DIAGRAM_WIDTH = 180;

export function HandPicture({ shapeIds }: PictureOfKind<"hand">): ReactElement {
  const { t } = useTranslation();
  const { transport } = useServices();
  const windowHeight = useLayout().height;
  const pluckPositions = usePluck(COURSE_INSTRUMENT);
  const neckRef = useRef<Neck3DHandle>(null);
  const shapes = useMemo(() => shapeIds.map(getShape), [shapeIds]);
  const [shapeIndex, setShapeIndex] = useState(0);
  const shape = shapes[shapeIndex];
  const positions = getVoicingPositions(shape);
  const { windowRatio, minimum, maximum } = STAGE_HEIGHT;

  async function playShape(intervalSec?: number): Promise<void> {
    // The previous shape would keep sounding on the strings that this one omits.
    transport.stopPreviews();
    await pluckPositions(positions, intervalSec);
    neckRef.current?.vibrateStrings(positions, intervalSec);
  }

  return (
    <>
      <Neck3D
        ref={neckRef}
        frets={shape.frets}
        fingers={shape.fingers}
        description={t("chords.namedShape", {
          name: shape.label,
          shape: describeFingering(shape, t),
        })}
        fallback={<VoicingDiagram voicing={shape} width={FALLBACK_DIAGRAM_WIDTH} />}
        style={{ height: clampToRange(windowRatio * windowHeight, minimum, maximum) }}
      />
      {shapes.length > 1 && (
        <ControlRow>
          {shapes.map(({ label }, index) => (
            <Chip
              key={label}
              label={label}
              selected={index === shapeIndex}
              onPress={() => setShapeIndex(index)}
            />
          ))}
        </ControlRow>
      )}
      <ControlRow style={styles.example}>
        <VoicingDiagram voicing={shape} width={DIAGRAM_WIDTH} />
        <View style={styles.buttons}>
          <CapsuleButton
            variant="primary"
            icon={Play}
            label={t("common.play")}
            onPress={() => void playShape()}
          />
          {positions.length > 1 && (
            <CapsuleButton
              label={t("course.lesson.stringByString")}
              onPress={() => void playShape(SLOW_NOTE_SEC)}
            />
          )}
        </View>
      </ControlRow>
    </>
  );
}

const styles = StyleSheet.create({
  example: { columnGap: SPACING.page },
  buttons: { gap: SPACING.controlGap },
});
