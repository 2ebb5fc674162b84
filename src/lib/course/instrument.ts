import type { Instrument } from "@/lib/instrument/geometry";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";

/** Lesson text names strings and frets, so the course ignores the default tuning. */
export const COURSE_INSTRUMENT: Instrument = createInstrument(STANDARD_TUNING);
