import Drum from "lucide-react-native/icons/drum";
import Guitar from "lucide-react-native/icons/guitar";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Speaker from "lucide-react-native/icons/speaker";
import VolumeX from "lucide-react-native/icons/volume-x";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslation } from "@/hooks/useTranslation";
import { type Stem, STEMS } from "@/lib/stems/types";
import { createStyles, RADII, SPACING } from "@/themes";

const STEM_ICONS: Record<Stem, IconComponent> = {
  guitar: Guitar,
  drums: Drum,
  bass: Speaker,
  vocals: MicVocal,
};

interface StemPickerProps {
  muted: readonly Stem[];
  onChange: (muted: Stem[]) => void;
}

export function StemPicker({ muted, onChange }: StemPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function setStemMuted(changedStem: Stem, isMuted: boolean): void {
    onChange(STEMS.filter((stem) => (stem === changedStem ? isMuted : muted.includes(stem))));
  }

  return (
    <>
      <SectionHeading title={t("stems.tool.muteHeading")} />
      <Grid columnCount={2} gap={SPACING.controlGap}>
        {STEMS.map((stem) => {
          const isMuted = muted.includes(stem);
          const color = isMuted ? "onSelected" : "text";
          return (
            <Touchable
              key={stem}
              selected={isMuted}
              onPress={() => setStemMuted(stem, !isMuted)}
              style={[styles.tile, isMuted && styles.mutedTile]}
            >
              <Icon icon={isMuted ? VolumeX : STEM_ICONS[stem]} size={24} color={color} />
              <AppText variant="cardTitle" color={color} style={styles.label}>
                {t(`stems.names.${stem}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
      <AppText variant="description" color="textSecondary">
        {t(muted.length > 0 ? "stems.tool.expectation" : "stems.tool.chooseAPart")}
      </AppText>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 64,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.resting,
  },
  mutedTile: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
