import { listBundledVoicings } from "@/lib/chords/bundledVoicings";
import { parseFrets } from "@/lib/chords/voicing";
import { getFretX } from "@/lib/neck/dimensions";
import { computeViewMatrix, VIEW_PRESETS } from "@/lib/neck/view";
import { planGrip } from "../grip";
import { getFocusX, layoutMarker, listMarkers } from "../markers";

function createGrip(frets, fingers, capo = 0) {
  return planGrip({ frets: parseFrets(frets), fingers: [...fingers].map(Number) }, capo);
}

test("a finger with room presses 6 mm behind its fret", () => {
  const [contact] = createGrip("x32010", "032010").contacts;
  expect(getFretX(1) - contact.x).toBeCloseTo(6);
});

test("three fingers on one fret line up diagonally", () => {
  const [index, middle, ring] = createGrip("x02220", "001230").contacts;
  expect(Math.min(middle.x - index.x, ring.x - middle.x)).toBeGreaterThan(8);
});

test("a capo moves the contacts up the neck", () => {
  const { contacts } = createGrip("x32010", "032010", 3);
  expect(contacts.map((contact) => contact.fret)).toEqual([4, 5, 6]);
});

test("every contact of every bundled voicing lies between its fret and the one before", () => {
  const contacts = listBundledVoicings().flatMap((voicing) => planGrip(voicing, 0).contacts);
  expect(contacts.filter(({ x, fret }) => !(x > getFretX(fret - 1) && x < getFretX(fret)))).toEqual(
    [],
  );
});

test("each string gets its finger number or its sign", () => {
  const labels = listMarkers(createGrip("x02210", "002310")).map((marker) => marker.label);
  expect(labels).toEqual(["muted", "open", 2, 3, 1, "open"]);
});

test.each(Object.entries(VIEW_PRESETS))(
  "the %s view keeps every marker on a narrow stage",
  (_, view) => {
    const stage = { width: 288, height: 300 };
    const voicings = listBundledVoicings().filter((_voicing, index) => index % 20 === 0);
    const edgeDistances = voicings.flatMap((voicing) => {
      const grip = planGrip(voicing, 0);
      const viewMatrix = computeViewMatrix(view, getFocusX(grip), stage, false);
      return listMarkers(grip).map((marker) => {
        const { x, y, size } = layoutMarker(marker, viewMatrix, stage, 1);
        return Math.min(x, y, stage.width - x, stage.height - y) - size / 2;
      });
    });
    expect(Math.min(...edgeDistances)).toBeGreaterThan(0);
  },
);
