import type { ReactElement } from "react";
import { Notice } from "@/components/ui/Notice";
import { useTranslation } from "@/hooks/useTranslation";
import { COURSE_INSTRUMENT } from "@/lib/course/instrument";
import { isSameInstrument } from "@/lib/instrument/geometry";
import { createInstrument } from "@/lib/instrument/tuning";
import { useAppSelector } from "@/store/hooks";
import { selectDefaultTuning } from "@/store/tunings/selectors";

/** Renders nothing when the default tuning is the course's. */
export function TuningNotice(): ReactElement | null {
  const { t } = useTranslation();
  const tuning = useAppSelector(selectDefaultTuning);
  if (isSameInstrument(createInstrument(tuning), COURSE_INSTRUMENT)) return null;
  return <Notice message={t("course.tuningNotice", { name: tuning.name })} />;
}
