import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import EyeOff from "lucide-react-native/icons/eye-off";
import Hand from "lucide-react-native/icons/hand";
import Rotate3d from "lucide-react-native/icons/rotate-3d";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import {
  type ComponentProps,
  memo,
  type ReactElement,
  useState,
  useSyncExternalStore,
} from "react";
import { View } from "react-native";
import type { IconComponent } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useTranslation } from "@/hooks/useTranslation";
import { findViewPreset, VIEW_PRESET_NAMES, VIEW_PRESETS } from "@/lib/neck/view";
import { createStyles, RADII } from "@/themes";
import { CAMERA_STEPS, type CameraStepName } from "./cameraSteps";
import type { HandMode } from "./types";
import type { ViewStore } from "./viewStore";

const EDGE_INSET = 8;
const SEGMENT_WIDTH = 58;

const CAMERA_BUTTONS: { stepName: CameraStepName; icon: IconComponent }[] = [
  { stepName: "turnLeft", icon: ArrowLeft },
  { stepName: "turnRight", icon: ArrowRight },
  { stepName: "tiltUp", icon: ArrowUp },
  { stepName: "tiltDown", icon: ArrowDown },
  { stepName: "zoomOut", icon: ZoomOut },
  { stepName: "zoomIn", icon: ZoomIn },
];

function DottedHand(props: ComponentProps<IconComponent>): ReactElement {
  return <Hand {...props} strokeDasharray="0.5 3.2" />;
}

const HAND_BUTTONS: Record<HandMode, { icon: IconComponent; nextMode: HandMode }> = {
  solid: { icon: Hand, nextMode: "seeThrough" },
  seeThrough: { icon: DottedHand, nextMode: "hidden" },
  hidden: { icon: EyeOff, nextMode: "solid" },
};

interface ControlsProps {
  viewStore: ViewStore;
  handMode: HandMode;
  onHandModeChange: (handMode: HandMode) => void;
}

export const Controls = memo(function Controls({
  viewStore,
  handMode,
  onHandModeChange,
}: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [showsCameraButtons, setShowsCameraButtons] = useState(false);
  const presetName = useSyncExternalStore(viewStore.addListener, () =>
    findViewPreset(viewStore.getView()),
  );

  return (
    <View style={styles.controls}>
      <View style={styles.mainRow}>
        <View style={styles.viewPicker}>
          <SegmentedControl
            label={t("neck3d.viewLabel")}
            options={VIEW_PRESET_NAMES.map((name) => ({
              value: name,
              label: t(`neck3d.views.${name}`),
            }))}
            value={presetName}
            onChange={(name) => name && viewStore.animateToView(VIEW_PRESETS[name])}
            segmentWidth={SEGMENT_WIDTH}
          />
        </View>
        <View style={styles.buttonGroup}>
          <IconButton
            icon={HAND_BUTTONS[handMode].icon}
            label={t(`neck3d.handModes.${handMode}`)}
            onPress={() => onHandModeChange(HAND_BUTTONS[handMode].nextMode)}
          />
          <IconButton
            icon={Rotate3d}
            label={t("neck3d.cameraButtons")}
            selected={showsCameraButtons}
            onPress={() => setShowsCameraButtons(!showsCameraButtons)}
          />
        </View>
      </View>
      {showsCameraButtons && (
        <View style={styles.buttonGroup}>
          {CAMERA_BUTTONS.map(({ stepName, icon }) => (
            <IconButton
              key={stepName}
              icon={icon}
              label={t(`neck3d.cameraSteps.${stepName}`)}
              onPress={() => viewStore.animateToView(CAMERA_STEPS[stepName](viewStore.getView()))}
            />
          ))}
        </View>
      )}
    </View>
  );
});

// The controls' own fills are translucent, so each group has an opaque backing over the scene.
const useStyles = createStyles((colors) => ({
  controls: {
    position: "absolute",
    inset: EDGE_INSET,
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  mainRow: { flexDirection: "row", justifyContent: "space-between", pointerEvents: "box-none" },
  viewPicker: { flexShrink: 1, borderRadius: 12, backgroundColor: colors.recessed },
  buttonGroup: {
    flexDirection: "row",
    alignSelf: "flex-end",
    borderRadius: RADII.pill,
    backgroundColor: colors.recessed,
  },
}));
