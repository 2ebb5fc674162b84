import { buildBeat, buildScore } from "@test/scoreBuilders";
import { createInstrument, STANDARD_TUNING } from "@/lib/instrument/tuning";
import { layOutScorePages } from "../../../../bench/support/exportScorePdf";
import { createLargeScore } from "../../../../bench/support/largeScore";
import { listTrackChords } from "../layout/trackChords";
import { getDefaultPdfSettings } from "../settings";

const listPageTexts = (blocks) =>
  blocks.flatMap((block) => block.drawBlock()).flatMap(({ text }) => text ?? []);
const listFirstPageTexts = (score, overrides) =>
  listPageTexts(layOutScorePages(score, overrides).pages[0]);

function listChordFrets(beats) {
  const chords = listTrackChords(buildScore([beats]).tracks[0], createInstrument(STANDARD_TUNING));
  return chords.map(({ fingering }) => fingering.frets);
}

test("the heading names the tuning and the capo", () => {
  const score = buildScore();
  Object.assign(score.tracks[0], { openPitches: [64, 59, 55, 50, 45, 38], capo: 2 });
  expect(listFirstPageTexts(score)).toContain("Tuning: Drop D (D A D G B E) · Capo on fret 2");
});

test("a tuning without a name is given by its notes", () => {
  const score = buildScore();
  score.tracks[0].openPitches = [66, 59, 55, 50, 45, 41];
  expect(listFirstPageTexts(score)).toContain("Tuning: F A D G B F♯");
});

test("a long title wraps at spaces and loses no word", () => {
  const title = "Variations on a Theme That Was Much Too Long for One Line of a Page";
  const [firstLine, secondLine] = listFirstPageTexts(buildScore(undefined, { title }));
  expect(`${firstLine} ${secondLine}`).toBe(title);
});

test("each chosen track starts a numbered page", () => {
  const { pages } = layOutScorePages(createLargeScore(2), { trackIndices: [2, 3] });
  expect(pages.map((blocks) => listPageTexts(blocks).slice(-2))).toEqual([
    ["Long Way Round · Bass", "Page 1 of 2"],
    ["Long Way Round · Drums", "Page 2 of 2"],
  ]);
});

test.each(["a4", "letter"])("blocks neither overlap nor leave a page of %s", (paperSize) => {
  const { pages, pageHeight } = layOutScorePages(createLargeScore(60), { paperSize });
  for (const blocks of pages) {
    const edges = [0, ...blocks.flatMap(({ top, height }) => [top, top + height]), pageHeight];
    expect(edges).toEqual([...edges].sort((upper, lower) => upper - lower));
  }
});

test("a chord box shows the shape that is written", () => {
  const beat = buildBeat(
    1,
    [
      [4, 7],
      [3, 5],
      [2, 5],
      [1, 5],
    ],
    { chordName: "Am" },
  );
  expect(listChordFrets([beat, beat])).toEqual([[-1, -1, 7, 5, 5, 5]]);
});

test("a chord named over a melody gets its usual shape", () => {
  expect(listChordFrets([buildBeat(1, [[1, 5]], { chordName: "Am" })])).toEqual([
    [-1, 0, 2, 2, 1, 0],
  ]);
});

test("a name that is not a chord gets no box", () => {
  expect(listChordFrets([buildBeat(1, [], { chordName: "N.C." })])).toEqual([]);
});

test.each([
  ["en-US", "letter"],
  ["de-DE", "a4"],
])("the default paper for %s is %s", (locale, expectedPaperSize) => {
  expect(getDefaultPdfSettings(buildScore(), locale).paperSize).toBe(expectedPaperSize);
});
