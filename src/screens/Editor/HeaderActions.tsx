import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Keyboard from "lucide-react-native/icons/keyboard";
import Mic from "lucide-react-native/icons/mic";
import Redo2 from "lucide-react-native/icons/redo-2";
import Share from "lucide-react-native/icons/share";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { ActionMenu, type MenuItem } from "@/components/ui/ActionMenu";
import { IconButton } from "@/components/ui/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useTranslation } from "@/hooks/useTranslation";
import type { MeasureRange } from "@/lib/score/ranges";
import { selectCursorTrack, selectIsDrumTrack, selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import type { ActionHandler, SheetName } from "./types";

interface HeaderActionsProps {
  isKeypadEnabled: boolean;
  loop: MeasureRange | null;
  onToggleKeypad: () => void;
  onAction: ActionHandler;
  onOpenSheet: (sheetName: SheetName) => void;
}

export function HeaderActions(props: HeaderActionsProps): ReactElement {
  const { isKeypadEnabled, loop, onToggleKeypad, onAction, onOpenSheet } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scoreId = useAppSelector((state) => selectOpenScore(state).id);
  const title = useAppSelector((state) => selectOpenScore(state).title);
  const trackId = useAppSelector((state) => selectCursorTrack(state).id);
  const isDrumTrack = useAppSelector(selectIsDrumTrack);
  const canUndo = useAppSelector((state) => state.editor.undoSteps.length > 0);
  const canRedo = useAppSelector((state) => state.editor.redoSteps.length > 0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openPlayAlong(): void {
    const range = loop && {
      firstMeasure: String(loop.firstMeasureIndex),
      lastMeasure: String(loop.lastMeasureIndex),
    };
    navigation.navigate("PlayAlong", { scoreId, trackId, ...range });
  }

  const menuItems: MenuItem[] = [
    { label: t("editor.song.title"), icon: SlidersHorizontal, onPress: () => onOpenSheet("song") },
    { label: t("editor.view.title"), icon: Eye, onPress: () => onOpenSheet("view") },
    {
      label: t(isKeypadEnabled ? "editor.hideKeypad" : "editor.showKeypad"),
      icon: Grid3x3,
      onPress: onToggleKeypad,
    },
    { label: t("editor.keyboard.title"), icon: Keyboard, onPress: () => onOpenSheet("keyboard") },
    ...(isDrumTrack ? [] : [{ label: t("editor.playAlong"), icon: Mic, onPress: openPlayAlong }]),
    { label: t("editor.export"), icon: Share, onPress: () => onOpenSheet("export") },
  ];

  return (
    <>
      <IconButton
        icon={Undo2}
        label={t("editor.actions.undo")}
        disabled={!canUndo}
        onPress={() => onAction("undo")}
      />
      <IconButton
        icon={Redo2}
        label={t("editor.actions.redo")}
        disabled={!canRedo}
        onPress={() => onAction("redo")}
      />
      <IconButton icon={Ellipsis} label={t("editor.menu")} onPress={() => setIsMenuOpen(true)} />
      <ActionMenu
        visible={isMenuOpen}
        title={title}
        items={menuItems}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
