import { scoreArbitrary } from "@test/scoreArbitrary";
import { buildBeat, buildScore } from "@test/scoreBuilders";
import fc from "fast-check";
import { DURATIONS } from "@/lib/score/types";
import { drawSystem } from "../draw/drawSystem";
import { createSvgLayers } from "../svgLayers";
import { VIEW_MODES } from "../viewMode";
import { drawScore, layOutScore, listTexts } from "./engraveScore";

function buildTwoNotes({ noteFields = {}, beatFields = {}, bar = {} } = {}) {
  const beats = [buildBeat(4, [[3, 5]]), buildBeat(4, [[3, 5, noteFields]], beatFields)];
  return buildScore([beats], { bars: [bar] });
}

/** Describes what is drawn and leaves out where, so that a change of spacing alone is no change. */
function describeDrawing(score, viewMode) {
  return drawScore(score, { viewMode })
    .filter(({ ink }) => ink !== "line")
    .map(
      (command) =>
        command.text ?? command.path?.replace(/[^mlc]/g, "") ?? Math.round(command.y2 - command.y1),
    )
    .join();
}

describe.each(VIEW_MODES)("in the %s view", (viewMode) => {
  test.each([
    { noteFields: { technique: "hammer" } },
    { noteFields: { technique: "pull" } },
    { noteFields: { technique: "slide" } },
    { noteFields: { technique: "bend" } },
    { noteFields: { tieFromPrev: true } },
    { noteFields: { dead: true } },
    { noteFields: { palmMute: true } },
    { noteFields: { vibrato: true } },
    { noteFields: { harmonic: true } },
    { beatFields: { dotted: true } },
    { beatFields: { grace: true } },
    { beatFields: { chordName: "Am" } },
    { beatFields: { tuplet: { actual: 3, normal: 2 } } },
    { bar: { repeatStart: true } },
    { bar: { repeatCount: 2 } },
    { bar: { endings: [1] } },
  ])("%j is visible", (fields) => {
    expect(describeDrawing(buildTwoNotes(fields), viewMode)).not.toBe(
      describeDrawing(buildTwoNotes(), viewMode),
    );
  });

  test("any valid score is drawn within its systems", () => {
    fc.assert(
      fc.property(scoreArbitrary, (score) => {
        const systems = score.tracks.flatMap(
          ({ order }) => layOutScore(score, { viewMode, trackIndex: order }).systems,
        );
        for (const system of systems) {
          const width = system.style.width / system.scale + 1;
          const outsideCommands = drawSystem(system).filter((command) => {
            const [x, y] = [command.x ?? command.x2, command.y ?? command.y2];
            const isInside = x >= 0 && x <= width && y >= 0 && y <= system.height;
            return !isInside || command.path?.includes("NaN");
          });
          expect(outsideCommands).toEqual([]);
        }
      }),
      { seed: 3, numRuns: 30, endOnFailure: true },
    );
  });
});

test("tab alone draws each note and rest value differently", () => {
  const beats = DURATIONS.flatMap((duration) => [
    buildBeat(duration, [[1, 0]]),
    buildBeat(duration),
  ]);
  const drawings = beats.map((beat) =>
    drawScore(buildScore([[beat]]), { viewMode: "tab" })
      .map((command) => command.path ?? command.y2 - command.y1)
      .join(),
  );
  expect(new Set(drawings).size).toBe(beats.length);
});

test.each([
  [0.5, "¼"],
  [1, "½"],
  [2, "full"],
  [3, "1½"],
  [4, "2"],
])("a bend of %d semitones is labelled %s", (bendSemitones, expectedLabel) => {
  const commands = drawScore(buildTwoNotes({ noteFields: { bendSemitones } }));
  expect(listTexts(commands, "regular")).toContain(expectedLabel);
});

test("a chord name is written with real sharps and flats", () => {
  const commands = drawScore(buildTwoNotes({ beatFields: { chordName: "Bbm7b5/F#" } }));
  expect(listTexts(commands, "semibold")).toContain("B♭m7♭5/F♯");
});

test("a run of palm-muted notes has one label, across barlines too", () => {
  const mutedBeat = buildBeat(2, [[6, 0, { palmMute: true }]]);
  const commands = drawScore(buildScore([[mutedBeat, mutedBeat], [mutedBeat]]));
  expect(listTexts(commands, "regular").filter((text) => text === "P.M.")).toHaveLength(1);
});

test("a tie across a line break is drawn in both systems", () => {
  const countCommands = (tieFromPrev) => {
    const score = buildScore([[buildBeat(1, [[1, 0]])], [buildBeat(1, [[1, 0, { tieFromPrev }]])]]);
    const { systems } = layOutScore(score, { viewMode: "notation", width: 200 });
    return systems.map((system) => drawSystem(system).length);
  };
  const [firstCount, secondCount] = countCommands(false);
  expect(countCommands(true)).toEqual([firstCount + 1, secondCount + 1]);
});

test("only the notes of an overfull measure are red", () => {
  const score = buildScore([
    [buildBeat(1, [[1, 3]])],
    [buildBeat(1, [[1, 5]]), buildBeat(8, [[1, 7]])],
  ]);
  const redCommands = drawScore(score).filter(({ ink }) => ink === "error");
  expect(listTexts(redCommands, "mono")).toEqual(["5", "7"]);
});

test("a strummed measure needs no more SVG nodes than a single note", () => {
  const countNodes = (beats) => {
    const { paths, texts } = createSvgLayers(drawScore(buildScore([beats])));
    return paths.length + texts.length;
  };
  const chord = buildBeat(
    8,
    [1, 2, 3, 4, 5, 6].map((string) => [string, 12]),
  );
  expect(countNodes(Array.from({ length: 8 }, () => chord))).toBe(
    countNodes([buildBeat(8, [[6, 0]])]),
  );
});
