import { createRange } from "@/lib/common/math";
import { getInlayCount, MAX_FRET } from "@/lib/instrument/geometry";
import {
  FRETBOARD_THICKNESS_MM,
  getBackOutline,
  getFretX,
  getHalfWidthMm,
  getHeadstockEndX,
  getWoodTopZ,
  NECK_END_X,
  NUT_LENGTH_MM,
} from "./dimensions";
import { createFretPatches, createNutPatches, createTunerPatches } from "./hardware";
import { lerp, Matrix4, smoothstep, Vector3 } from "./linearAlgebra";
import {
  createEndCaps,
  createLathePatch,
  createSurface,
  type Patch,
  type Surface,
} from "./surface";

const HEADSTOCK_SEGMENT_COUNT = 28;
const CROWN_DEPTH_MM = 9;
const BINDING_WIDTH_MM = 1.3;
const INLAY_RADIUS_MM = 3.1;
const SIDE_DOT_RADIUS_MM = 1.1;
/** Lifts an inlay off its wood by more than the depth buffer's resolution. */
const INLAY_LIFT_MM = 0.2;

type NeckSurfaces = Record<"back" | "fretboard" | "veneer" | "bone" | "pearl" | "metal", Surface>;

/** Lists the headstock's cross-sections from the nut outwards, bent into an arch at the far end. */
function listHeadstockSections(stringCount: number): Patch {
  const endX = getHeadstockEndX(stringCount);
  return createRange(0, HEADSTOCK_SEGMENT_COUNT).map((index) => {
    const progress = index / HEADSTOCK_SEGMENT_COUNT;
    const x = lerp(-NUT_LENGTH_MM, endX, progress);
    const archMm = CROWN_DEPTH_MM * smoothstep(progress, 0.6, 1);
    const halfWidthMm = getHalfWidthMm(stringCount, x);
    return getBackOutline(stringCount, x).map(({ y, z }) => {
      const archedX = x + archMm * (y / halfWidthMm) ** 2;
      return new Vector3(archedX, y, z + getWoodTopZ(archedX) - getWoodTopZ(x));
    });
  });
}

function projectOntoFace({ x, y }: Vector3, liftMm = 0): Vector3 {
  return new Vector3(x, y, getWoodTopZ(x) + liftMm);
}

function createBackPatches(stringCount: number, headstockSections: Patch): Patch[] {
  const back = [
    getBackOutline(stringCount, NECK_END_X),
    getBackOutline(stringCount, 0),
    ...headstockSections,
  ];
  const crown = back[back.length - 1];
  const [heelCap] = createEndCaps(back);
  return [back, heelCap, [crown, crown.map((point) => projectOntoFace(point))]];
}

/** Creates the line of binding that runs round the edge of the headstock's face. */
function createPurflingPatch(headstockSections: Patch): Patch {
  const sides = headstockSections.slice(0, -1);
  const crown = headstockSections[sides.length];
  const listEdge = (insetMm: number): Vector3[] => {
    const insetPoint = ({ x, y }: Vector3, halfWidthMm: number, shiftX: number): Vector3 =>
      projectOntoFace(new Vector3(x + shiftX, y * (1 - insetMm / halfWidthMm), 0), INLAY_LIFT_MM);
    const trebleEdge = sides.map(([edge]) => insetPoint(edge, edge.y, 0));
    const bassEdge = trebleEdge.map((point) => point.clone().setY(-point.y)).reverse();
    return [
      ...trebleEdge,
      ...crown.map((point) => insetPoint(point, crown[0].y, insetMm)),
      ...bassEdge,
    ];
  };
  return [listEdge(0), listEdge(BINDING_WIDTH_MM)];
}

function createFretboardPatch(stringCount: number): Patch {
  return [-1, 1].map((side) =>
    [0, NECK_END_X].map(
      (x) => new Vector3(x, side * (getHalfWidthMm(stringCount, x) - BINDING_WIDTH_MM), 0),
    ),
  );
}

function createBindingPatches(stringCount: number): Patch[] {
  const listProfile = (x: number, side: number): Vector3[] => {
    const halfWidthMm = getHalfWidthMm(stringCount, x);
    return [
      new Vector3(x, side * (halfWidthMm - BINDING_WIDTH_MM), 0),
      new Vector3(x, side * (halfWidthMm - 0.4), -0.1),
      new Vector3(x, side * halfWidthMm, -0.8),
      new Vector3(x, side * halfWidthMm, -FRETBOARD_THICKNESS_MM),
    ];
  };
  return [
    [listProfile(0, -1), listProfile(NECK_END_X, -1)],
    [listProfile(NECK_END_X, -1), listProfile(NECK_END_X, 1)],
    [listProfile(NECK_END_X, 1), listProfile(0, 1)],
  ];
}

/** Lists each dot's x, and its offset: 0 for a single dot, −1 and 1 for a pair. */
function listDots(): { x: number; offset: number }[] {
  return createRange(1, MAX_FRET).flatMap((fret) => {
    const x = (getFretX(fret - 1) + getFretX(fret)) / 2;
    const count = getInlayCount(fret);
    return createRange(1, count).map((index) => ({ x, offset: 2 * index - count - 1 }));
  });
}

function createDiscPatch(radiusMm: number, frame: Matrix4): Patch {
  return createLathePatch(
    [
      [radiusMm, INLAY_LIFT_MM],
      [0, INLAY_LIFT_MM],
    ],
    frame,
  );
}

function createInlayPatches(stringCount: number): Patch[] {
  const dots = listDots().map(({ x, offset }) =>
    createDiscPatch(
      INLAY_RADIUS_MM,
      new Matrix4().setPosition(x, offset * getHalfWidthMm(stringCount, x) * 0.34, 0),
    ),
  );
  const emblemX = getHeadstockEndX(stringCount) + 24;
  const getEmblemCorner = (offsetX: number, y: number): Vector3 =>
    projectOntoFace(new Vector3(emblemX + offsetX, y, 0), INLAY_LIFT_MM);
  const emblem = [
    [getEmblemCorner(-10, 0), getEmblemCorner(0, -5.5)],
    [getEmblemCorner(0, 5.5), getEmblemCorner(18, 0)],
  ];
  return [...dots, emblem];
}

function createSideDotPatches(stringCount: number): Patch[] {
  return listDots().map(({ x, offset }) => {
    const dotX = x + offset * 2 * SIDE_DOT_RADIUS_MM;
    const frame = new Matrix4().makeRotationX(Math.PI / 2);
    frame.setPosition(dotX, -getHalfWidthMm(stringCount, dotX), -FRETBOARD_THICKNESS_MM / 2);
    return createDiscPatch(SIDE_DOT_RADIUS_MM, frame);
  });
}

/** Builds the neck as one surface for each material. */
export function createNeckSurfaces(stringCount: number): NeckSurfaces {
  const headstockSections = listHeadstockSections(stringCount);
  const face = headstockSections.map((section) =>
    section.map((point) => projectOntoFace(point)).reverse(),
  );
  return {
    back: createSurface(createBackPatches(stringCount, headstockSections)),
    fretboard: createSurface([createFretboardPatch(stringCount)]),
    veneer: createSurface([face, ...createSideDotPatches(stringCount)]),
    bone: createSurface([
      ...createBindingPatches(stringCount),
      ...createNutPatches(stringCount),
      createPurflingPatch(headstockSections),
    ]),
    pearl: createSurface(createInlayPatches(stringCount)),
    metal: createSurface([...createFretPatches(stringCount), ...createTunerPatches(stringCount)]),
  };
}
