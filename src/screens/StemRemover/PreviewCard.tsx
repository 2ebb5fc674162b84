import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Slider } from "@/components/ui/Slider";
import { useTranslation } from "@/hooks/useTranslation";
import { formatClockTime } from "@/lib/common/formatClockTime";
import { getLastPreviewStartSec, PREVIEW_DURATION_SEC } from "@/lib/stems/preview";

interface PreviewCardProps {
  songDurationSec: number;
  startSec: number;
  onStartChange: (startSec: number) => void;
  /** The button that makes the preview, or its player. */
  children: ReactNode;
}

export function PreviewCard({
  songDurationSec,
  startSec,
  onStartChange,
  children,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const lastStartSec = getLastPreviewStartSec(songDurationSec);
  const endSec = Math.min(startSec + PREVIEW_DURATION_SEC, songDurationSec);

  return (
    <>
      <SectionHeading title={t("stems.tool.previewHeading")} />
      <Card>
        <AppText variant="cardTitle" centered>
          {t("stems.tool.previewRange", {
            start: formatClockTime(startSec),
            end: formatClockTime(endSec),
          })}
        </AppText>
        {lastStartSec > 0 && (
          <Slider
            label={t("stems.tool.previewStart")}
            value={startSec}
            minimum={0}
            maximum={lastStartSec}
            step={1}
            onChange={onStartChange}
          />
        )}
        {children}
      </Card>
    </>
  );
}
