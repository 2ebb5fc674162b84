import fc from "fast-check";
import { lerp, Vector3 } from "../linearAlgebra";
import { Transition } from "../transition";
import {
  computeViewMatrix,
  dragView,
  interpolateViews,
  projectPoint,
  VIEW_PRESETS,
  zoomView,
} from "../view";

const STAGE = { width: 360, height: 300 };
const NUT = new Vector3(0, 0, 0);
const BASS_EDGE = new Vector3(50, -20, 0);
const TREBLE_EDGE = new Vector3(50, 20, 0);

function projectInView(point, view, leftHanded = false) {
  return projectPoint(point, computeViewMatrix(view, 50, STAGE, leftHanded), STAGE);
}

test("a drag of 360 points returns to the starting view", () => {
  expect(dragView(VIEW_PRESETS.front, 360, 0)).toEqual(VIEW_PRESETS.front);
});

test("any drag leaves the angle from 0° up to 360°", () => {
  fc.assert(
    fc.property(fc.double({ min: -5000, max: 5000, noNaN: true }), (deltaX) => {
      const { angleDeg } = dragView(VIEW_PRESETS.front, deltaX, 0);
      expect(angleDeg >= 0 && angleDeg < 360).toBe(true);
    }),
    { seed: 5 },
  );
});

test("zoom stops at its limit", () => {
  const closestView = zoomView(VIEW_PRESETS.front, 100);
  expect(zoomView(closestView, 2)).toEqual(closestView);
});

test("views are interpolated by the shorter way round", () => {
  const start = { ...VIEW_PRESETS.front, angleDeg: 340 };
  expect(interpolateViews(start, VIEW_PRESETS.front, 0.5).angleDeg).toBe(350);
});

test("the player's view matches the diagrams: nut on the left, highest string on top", () => {
  const { player } = VIEW_PRESETS;
  expect(projectInView(NUT, player).x).toBeLessThan(STAGE.width / 2);
  expect(projectInView(TREBLE_EDGE, player).y).toBeLessThan(projectInView(BASS_EDGE, player).y);
});

test.each(Object.entries(VIEW_PRESETS))("the left-handed %s view is a mirror image", (_, view) => {
  const rightHanded = projectInView(NUT, view);
  expect(projectInView(NUT, view, true)).toMatchObject({
    x: expect.closeTo(STAGE.width - rightHanded.x),
    y: expect.closeTo(rightHanded.y),
  });
});

test.each([false, true])(
  "the near side follows a rightward drag (left-handed: %s)",
  (leftHanded) => {
    const nearPoint = new Vector3(50, 0, 40);
    const draggedView = dragView(VIEW_PRESETS.front, 20, 0);
    expect(projectInView(nearPoint, draggedView, leftHanded).x).toBeGreaterThan(
      projectInView(nearPoint, VIEW_PRESETS.front, leftHanded).x,
    );
  },
);

test("a redirected transition continues from its current value", () => {
  const transition = new Transition(0, lerp);
  transition.setTarget(100, 0, 400);
  transition.setTarget(-100, 200, 400);
  expect([200, 600].map((nowMs) => transition.getValue(nowMs))).toEqual([50, -100]);
});
