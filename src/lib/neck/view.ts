import { clampToRange } from "@/lib/common/math";
import { degToRad, lerp, Matrix4, smoothstep, Vector3 } from "./linearAlgebra";

export const FIELD_OF_VIEW_DEG = 24;
const FULL_TURN_DEG = 360;
const MIN_ZOOM = 0.4;
const MAX_ZOOM = 2;
const MIN_TILT_DEG = -70;
const MAX_TILT_DEG = 160;

/** The camera looks down on the turntable, so that the end-on views clear the headstock. */
const CAMERA_ELEVATION_DEG = 24;
/** The headstock is raised, as a guitar is held. */
const NECK_INCLINE_DEG = 11;
/** At zoom 1, at least this much of the scene fits the stage. */
const FRAME_WIDTH_MM = 180;
const FRAME_HEIGHT_MM = 130;
/** Beyond this scale, a larger stage shows more of the guitar instead. */
const MAX_POINTS_PER_MM = 2.7;
/** Centres the picture in the part of the stage above the controls. */
const CENTER_LIFT_POINTS = 22;
const MAX_PIVOT_Y = 16;
const PIVOT_Z = -6;

export interface CameraView {
  /** The turn about the screen's y-axis; 0 faces the fretboard. */
  angleDeg: number;
  /** The turn about the neck's length; 90 faces the fretboard upwards. */
  tiltDeg: number;
  zoom: number;
}

export interface StageSize {
  width: number;
  height: number;
}

export const VIEW_PRESETS = {
  player: { angleDeg: 180, tiltDeg: 125, zoom: 1 },
  front: { angleDeg: 0, tiltDeg: 8, zoom: 1 },
  back: { angleDeg: 180, tiltDeg: 0, zoom: 1 },
} satisfies Record<string, CameraView>;

type ViewPresetName = keyof typeof VIEW_PRESETS;
export const VIEW_PRESET_NAMES = Object.keys(VIEW_PRESETS) as ViewPresetName[];

export function wrapAngleDeg(angleDeg: number): number {
  return ((angleDeg % FULL_TURN_DEG) + FULL_TURN_DEG) % FULL_TURN_DEG;
}

/** Returns the preset that faces the same way as `view`, whatever its zoom. */
export function findViewPreset({ angleDeg, tiltDeg }: CameraView): ViewPresetName | undefined {
  return VIEW_PRESET_NAMES.find(
    (name) => VIEW_PRESETS[name].angleDeg === angleDeg && VIEW_PRESETS[name].tiltDeg === tiltDeg,
  );
}

export function rotateView(view: CameraView, turnDeg: number, tiltDeg: number): CameraView {
  return {
    angleDeg: wrapAngleDeg(view.angleDeg + turnDeg),
    tiltDeg: clampToRange(view.tiltDeg + tiltDeg, MIN_TILT_DEG, MAX_TILT_DEG),
    zoom: view.zoom,
  };
}

/** Moves the side that faces the camera along with a drag, by one degree for each point. */
export function dragView(view: CameraView, deltaX: number, deltaY: number): CameraView {
  return rotateView(view, deltaX, -deltaY * Math.cos(degToRad(view.angleDeg)));
}

export function zoomView(view: CameraView, factor: number): CameraView {
  return { ...view, zoom: clampToRange(view.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

/** Interpolates by the shorter way round. */
export function interpolateViews(start: CameraView, end: CameraView, progress: number): CameraView {
  const turnDeg = wrapAngleDeg(end.angleDeg - start.angleDeg + 180) - 180;
  return {
    angleDeg: wrapAngleDeg(start.angleDeg + turnDeg * progress),
    tiltDeg: lerp(start.tiltDeg, end.tiltDeg, progress),
    zoom: lerp(start.zoom, end.zoom, progress),
  };
}

/** Returns the camera's focal length in the stage's points. */
export function getFocalLength(stage: StageSize): number {
  return stage.height / (2 * Math.tan(degToRad(FIELD_OF_VIEW_DEG / 2)));
}

/** Returns the transform from neck space to that of a camera at the origin, looking at `focusX`. */
export function computeViewMatrix(
  view: CameraView,
  focusX: number,
  stage: StageSize,
  leftHanded: boolean,
): Matrix4 {
  const pointsPerMm =
    view.zoom *
    Math.min(stage.width / FRAME_WIDTH_MM, stage.height / FRAME_HEIGHT_MM, MAX_POINTS_PER_MM);
  const distanceMm = getFocalLength(stage) / pointsPerMm;
  // A tall stage has room to centre the hand along with the neck; a short one centres the neck.
  const pivotY = MAX_PIVOT_Y * smoothstep(stage.height / pointsPerMm, 100, 200);
  const mirror = leftHanded ? -1 : 1;
  const angle = degToRad(view.angleDeg);
  return new Matrix4()
    .makeTranslation(0, CENTER_LIFT_POINTS / pointsPerMm, -distanceMm)
    .multiply(new Matrix4().makeRotationZ(mirror * degToRad(NECK_INCLINE_DEG) * Math.cos(angle)))
    .multiply(new Matrix4().makeRotationX(degToRad(CAMERA_ELEVATION_DEG)))
    .multiply(new Matrix4().makeRotationY(angle))
    .scale(new Vector3(-mirror, -1, 1))
    .multiply(new Matrix4().makeRotationX(degToRad(view.tiltDeg)))
    .multiply(new Matrix4().makeTranslation(-focusX, -pivotY, -PIVOT_Z));
}

/** Returns where `point` appears on the stage, and how many points a millimetre covers there. */
export function projectPoint(
  point: Vector3,
  viewMatrix: Matrix4,
  stage: StageSize,
): { x: number; y: number; pointsPerMm: number } {
  const { x, y, z } = point.clone().applyMatrix4(viewMatrix);
  const pointsPerMm = getFocalLength(stage) / -z;
  return {
    x: stage.width / 2 + x * pointsPerMm,
    y: stage.height / 2 - y * pointsPerMm,
    pointsPerMm,
  };
}
