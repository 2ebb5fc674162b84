import Drum from "lucide-react-native/icons/drum";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { CapsuleButton } from "@/components/ui/CapsuleButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFeedback } from "@/hooks/useFeedback";
import { useTheoryLinks } from "@/hooks/useTheoryLinks";
import { useTranslation } from "@/hooks/useTranslation";
import type { ResolvedChord } from "@/lib/theory/progressions";
import type { Progression } from "@/lib/theory/progressionSchema";
import { findScaleForProgression } from "@/lib/theory/scaleMatching";
import { deleteProgression } from "@/store/fretboard/progressionsSlice";
import { useAppDispatch } from "@/store/hooks";

interface ProgressionActionsProps {
  progression: Progression;
  tonic: string;
  currentChord: ResolvedChord;
  isCustom: boolean;
}

export function ProgressionActions(props: ProgressionActionsProps): ReactElement {
  const { progression, tonic, currentChord, isCustom } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirmAction } = useFeedback();
  const { openOnNeck, openInChordFinder } = useTheoryLinks();
  const scale = findScaleForProgression(progression, tonic);
  const progressionId = progression.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("theory.editor.deleteTitle", { name: progression.name }),
      message: t("theory.editor.deleteMessage"),
      confirmLabel: t("theory.editor.delete"),
      isDestructive: true,
    });
    if (isConfirmed) dispatch(deleteProgression(progressionId));
  }

  return (
    <>
      <CapsuleButton
        variant="primary"
        icon={Drum}
        label={t("theory.progressions.playWithBand")}
        onPress={() => navigation.navigate("Metronome", { progressionId, tonic: scale.root })}
      />
      <CapsuleButton
        icon={Grid3x3}
        label={t("theory.progressions.soloWith", { scale: scale.label })}
        onPress={() => openOnNeck(scale.root, scale.patternId)}
      />
      <CapsuleButton
        label={t("theory.scaleSearch.openChord", { chord: currentChord.label })}
        onPress={() => openInChordFinder(currentChord.name)}
      />
      {isCustom && (
        <>
          <CapsuleButton
            icon={Pencil}
            label={t("theory.progressions.edit")}
            onPress={() => navigation.navigate("ProgressionEditor", { progressionId })}
          />
          <CapsuleButton
            variant="danger"
            icon={Trash2}
            label={t("common.delete")}
            onPress={() => void confirmDeletion()}
          />
        </>
      )}
    </>
  );
}
