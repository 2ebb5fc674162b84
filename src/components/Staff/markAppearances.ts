import Check from "lucide-react-native/icons/check";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import X from "lucide-react-native/icons/x";

export const MARK_APPEARANCES = {
  hit: { icon: Check, color: "successText" },
  missed: { icon: X, color: "dangerText" },
  early: { icon: ChevronsLeft, color: "warningText" },
  late: { icon: ChevronsRight, color: "warningText" },
} as const;
