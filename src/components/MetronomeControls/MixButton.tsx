import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SliderRow } from "@/components/ui/SliderRow";
import { useMetronome } from "@/hooks/useMetronome";
import { useTranslation } from "@/hooks/useTranslation";
import { FILL_INTERVALS } from "@/lib/metronome/setup";
import { BUS_NAMES, type BusName } from "@/lib/playback/audioOutput";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { applyMetronomeMix } from "@/store/metronome/playThunks";
import { setMixVolume } from "@/store/metronome/setupSlice";

const VOLUME_STEP_PERCENT = 5;

export function MixButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { changeSetup } = useMetronome();
  const volumePercents = useAppSelector((state) => state.metronome.volumePercents);
  const fillInterval = useAppSelector((state) => state.metronome.setup.fillInterval);
  const [isOpen, setIsOpen] = useState(false);

  function changeVolume(bus: BusName, percent: number): void {
    dispatch(setMixVolume({ bus, percent }));
    dispatch(applyMetronomeMix());
  }

  const title = t("metronome.mix.title");
  const fillOptions = FILL_INTERVALS.map((count) => ({
    value: count,
    label: count === 0 ? t("metronome.off") : t("metronome.barCount", { count }),
  }));

  return (
    <>
      <IconButton icon={SlidersHorizontal} label={title} onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title={title} size="content" onClose={() => setIsOpen(false)}>
        <RowGroup>
          {BUS_NAMES.map((bus) => (
            <SliderRow
              key={bus}
              label={t(`metronome.mix.buses.${bus}`)}
              value={volumePercents[bus]}
              valueText={t("common.percent", { value: volumePercents[bus] })}
              minimum={0}
              maximum={100}
              step={VOLUME_STEP_PERCENT}
              onChange={(percent) => changeVolume(bus, percent)}
            />
          ))}
          <ListRow label={t("metronome.mix.fills")}>
            <SegmentedControl
              label={t("metronome.mix.fills")}
              options={fillOptions}
              value={fillInterval}
              onChange={(value) => changeSetup({ fillInterval: value })}
            />
          </ListRow>
        </RowGroup>
      </BottomSheet>
    </>
  );
}
