import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Delete from "lucide-react-native/icons/delete";
import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scissors from "lucide-react-native/icons/scissors";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import SquareDashed from "lucide-react-native/icons/square-dashed";
import SquareDashedText from "lucide-react-native/icons/square-dashed-text";
import { memo, type ReactElement } from "react";
import { useTranslation } from "@/hooks/useTranslation";
import { isActionActive } from "@/lib/editor/actions";
import { selectOpenScore } from "@/store/editor/selectors";
import { useAppSelector } from "@/store/hooks";
import type { ActionHandler } from "../types";
import { Key } from "./Key";
import { GraceIcon, RestIcon, TieIcon } from "./musicIcons";

const PLAIN_SYMBOLS = {
  moveLeft: ArrowLeft,
  moveRight: ArrowRight,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  previousMeasure: ChevronsLeft,
  nextMeasure: ChevronsRight,
  erase: Delete,
};

const CAPTIONED_SYMBOLS = {
  hammer: "h",
  pull: "p",
  slide: "/",
  bend: "b",
  tie: TieIcon,
  vibrato: "~",
  palmMute: "PM",
  dead: "x",
  harmonic: "<>",
  grace: GraceIcon,
  secondVoice: "2",
  repeatBeat: "%",
  openChordFinder: Grid3x3,
  dot: "•",
  triplet: "3",
  rest: RestIcon,
  select: SquareDashed,
  selectMeasure: SquareDashedText,
  selectAll: SquareDashedText,
  copy: Copy,
  cut: Scissors,
  paste: ClipboardPaste,
  duplicate: CopyPlus,
  insertBeat: Plus,
  deleteBeat: Minus,
  insertMeasureAfter: Plus,
  deleteMeasure: Minus,
  transposeUp: "+1",
  transposeDown: "-1",
  fourthUp: "+5",
  fourthDown: "-5",
  shiftUp: ArrowUpToLine,
  shiftDown: ArrowDownToLine,
  openMeasure: SlidersHorizontal,
  openBeat: SlidersHorizontal,
};

const SYMBOLS = { ...PLAIN_SYMBOLS, ...CAPTIONED_SYMBOLS };

type KeyAction = keyof typeof SYMBOLS;

function hasCaption(action: KeyAction): action is keyof typeof CAPTIONED_SYMBOLS {
  return action in CAPTIONED_SYMBOLS;
}

/** Subscribes to its own state, so that an edit renders only the keys that it changes. */
const ActionKey = memo(function ActionKey(props: {
  action: KeyAction;
  onAction: ActionHandler;
}): ReactElement {
  const { action, onAction } = props;
  const { t } = useTranslation();
  const isActive = useAppSelector((state) =>
    isActionActive(action, selectOpenScore(state), state.editor),
  );
  return (
    <Key
      label={t(`editor.actions.${action}`)}
      symbol={SYMBOLS[action]}
      caption={hasCaption(action) ? t(`editor.captions.${action}`) : undefined}
      selected={isActive}
      onPress={() => onAction(action)}
    />
  );
});

interface ActionKeysProps {
  actions: readonly KeyAction[];
  onAction: ActionHandler;
}

export function ActionKeys({ actions, onAction }: ActionKeysProps): ReactElement[] {
  return actions.map((action) => <ActionKey key={action} action={action} onAction={onAction} />);
}
