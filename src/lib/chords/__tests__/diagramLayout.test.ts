import { layoutChordDiagram } from "../diagramLayout";
import { parseFingering } from "../voicing";

function createLayout(fingering, options) {
  return layoutChordDiagram(parseFingering(fingering), {
    upright: false,
    leftHanded: false,
    ...options,
  });
}

const filterByRole = (shapes, role) => shapes.filter((shape) => shape.role === role);

test("every string gets a dot, an open ring or a mute cross", () => {
  const { circles, lines } = createLayout("x32010 032010");
  expect(filterByRole(circles, "dot").map(({ string }) => string)).toEqual([5, 4, 2]);
  expect(filterByRole(circles, "open").map(({ string }) => string)).toEqual([3, 1]);
  expect(filterByRole(lines, "mute")).toHaveLength(2);
});

test("a shape up the neck has a fret caption in place of the nut", () => {
  const { lines, texts } = createLayout("577555 134111");
  expect(filterByRole(lines, "nut")).toEqual([]);
  expect(filterByRole(texts, "baseFret")).toMatchObject([{ text: "5fr" }]);
});

test("a barre joins the outermost dots of its finger", () => {
  const { lines, circles } = createLayout("x24432 013421");
  expect(filterByRole(lines, "barre")).toMatchObject([{ y1: circles.at(-1).y, y2: circles[0].y }]);
});

test.each([false, true])("left-handed mirrors the dots when upright is %s", (upright) => {
  const { circles, width } = createLayout("x32010 032010", { upright });
  const mirroredCircles = createLayout("x32010 032010", { upright, leftHanded: true }).circles;
  expect(mirroredCircles).toEqual(circles.map((circle) => ({ ...circle, x: width - circle.x })));
});

test.each([false, true])("the grid grows to hold a wide shape when upright is %s", (upright) => {
  const { circles, width, height } = createLayout("3579xxx 1234000", { upright });
  expect(circles.filter(({ x, y, radius }) => x + radius > width || y + radius > height)).toEqual(
    [],
  );
});
