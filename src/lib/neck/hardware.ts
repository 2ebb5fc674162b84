import { createRange } from "@/lib/common/math";
import { MAX_FRET } from "@/lib/instrument/geometry";
import {
  CAPO_RADIUS_MM,
  FIRST_TUNER_X,
  FRET_HEIGHT_MM,
  FRETBOARD_THICKNESS_MM,
  getCapoCenter,
  getFretX,
  getHalfWidthMm,
  getWoodThicknessMm,
  getWoodTopZ,
  HEADSTOCK_SLOPE,
  NUT_LENGTH_MM,
  TUNER_SPACING_MM,
} from "./dimensions";
import { Matrix4, Vector3 } from "./linearAlgebra";
import {
  createEndCaps,
  createLathePatch,
  createSurface,
  type Patch,
  type Surface,
} from "./surface";

type Profile = [number, number][];

const FRET_HALF_WIDTH_MM = 1.25;
const POST_EDGE_DISTANCE_MM = 12;
const POST_RADIUS_MM = 2.4;
const POST_STRING_HEIGHT_MM = 6;

// Lathe profiles: pairs of radius and height.
// oxfmt-ignore
const TUNER_PROFILES = {
  bushing: [[7, 0], [6.6, 1], [5, 1.3], [4.8, 2.8], [3, 3.2]],
  post: [[3, 3], [POST_RADIUS_MM, POST_STRING_HEIGHT_MM], [3.1, 9], [2.4, 10.2], [0, 10.6]],
  housing: [[0, -9.5], [6, -9], [8, -7], [8.5, 0]],
  shaft: [[4, 0], [4, 12], [2.2, 13], [2.2, 17.5], [0, 18.5]],
  button: [[3, 17], [6.4, 18.8], [8.9, 22], [10, 25.5], [9.5, 28.6], [7.6, 31], [4, 32.2], [0, 32.5]],
} satisfies Record<string, Profile>;

/** Pairs of x and z. */
// oxfmt-ignore
const NUT_PROFILE: Profile = [
  [-NUT_LENGTH_MM, -FRETBOARD_THICKNESS_MM], [-NUT_LENGTH_MM, -0.4], [-4.2, 0.9], [-2.4, 1.6],
  [-0.4, 1.9], [0, 1.5], [0, -FRETBOARD_THICKNESS_MM],
];

export function createFretPatches(stringCount: number): Patch[] {
  return createRange(1, MAX_FRET).map((fret) => {
    const x = getFretX(fret);
    const endY = getHalfWidthMm(stringCount, x) - 0.3;
    const crownY = endY - 1;
    return [-endY, -crownY, crownY, endY].map((y) =>
      createRange(0, 6).map((index) => {
        const angle = (Math.PI * index) / 6;
        const heightMm = Math.abs(y) === endY ? 0 : FRET_HEIGHT_MM;
        return new Vector3(x - FRET_HALF_WIDTH_MM * Math.cos(angle), y, heightMm * Math.sin(angle));
      }),
    );
  });
}

export function createNutPatches(stringCount: number): Patch[] {
  const halfWidthMm = getHalfWidthMm(stringCount, 0);
  const patch = [-halfWidthMm, halfWidthMm].map((y) =>
    NUT_PROFILE.map(([x, z]) => new Vector3(x, y, z)),
  );
  return [patch, ...createEndCaps(patch)];
}

/** Returns a tuner's frame on the headstock's face, and its side: −1 for bass, 1 for treble. */
function locateTuner(stringCount: number, stringIndex: number): { frame: Matrix4; side: number } {
  const side = stringIndex < stringCount / 2 ? -1 : 1;
  const rowIndex = side < 0 ? stringIndex : stringCount - 1 - stringIndex;
  const stagger = side > 0 && stringCount % 2 === 1 ? 0.5 : 0;
  const x = FIRST_TUNER_X - (rowIndex + stagger) * TUNER_SPACING_MM;
  const y = side * (getHalfWidthMm(stringCount, x) - POST_EDGE_DISTANCE_MM - 2 * rowIndex);
  const frame = new Matrix4().makeRotationY(-Math.atan(HEADSTOCK_SLOPE));
  return { frame: frame.setPosition(x, y, getWoodTopZ(x)), side };
}

/** Returns where a string meets the inner side of its tuner's post. */
export function getStringAnchor(stringCount: number, stringIndex: number): Vector3 {
  const { frame, side } = locateTuner(stringCount, stringIndex);
  return new Vector3(0, -side * POST_RADIUS_MM, POST_STRING_HEIGHT_MM).applyMatrix4(frame);
}

export function createTunerPatches(stringCount: number): Patch[] {
  return createRange(0, stringCount - 1).flatMap((stringIndex) => {
    const { frame, side } = locateTuner(stringCount, stringIndex);
    const backFrame = new Matrix4()
      .makeTranslation(0, 0, -getWoodThicknessMm(FIRST_TUNER_X) + 0.5)
      .premultiply(frame);
    const shaftFrame = new Matrix4()
      .makeRotationX((-side * Math.PI) / 2)
      .setPosition(4, 0, -4.5)
      .premultiply(backFrame);
    const buttonFrame = shaftFrame
      .clone()
      .multiply(new Matrix4().makeRotationZ(0.5 * Math.sin(stringIndex * 2)))
      .scale(new Vector3(1, 0.36, 1));
    return [
      createLathePatch(TUNER_PROFILES.bushing, frame),
      createLathePatch(TUNER_PROFILES.post, frame),
      createLathePatch(TUNER_PROFILES.housing, backFrame),
      createLathePatch(TUNER_PROFILES.shaft, shaftFrame),
      createLathePatch(TUNER_PROFILES.button, buttonFrame),
    ];
  });
}

/** Creates a bar across the strings, held by a strap round the back of the neck. */
export function createCapoSurface(stringCount: number, capo: number): Surface {
  const center = getCapoCenter(capo);
  const halfWidthMm = getHalfWidthMm(stringCount, center.x);
  const endMm = halfWidthMm + 3.5;
  // oxfmt-ignore
  const barProfile: Profile = [
    [0, -endMm], [CAPO_RADIUS_MM - 1.5, -endMm], [CAPO_RADIUS_MM, 1.5 - endMm],
    [CAPO_RADIUS_MM, endMm - 1.5], [CAPO_RADIUS_MM - 1.5, endMm], [0, endMm],
  ];
  const bar = createLathePatch(
    barProfile,
    new Matrix4().makeRotationX(Math.PI / 2).setPosition(center),
  );

  // oxfmt-ignore
  const strapProfile: Profile = [[4, 0], [3.4, 1.6], [-3.4, 1.6], [-4, 0]];
  const strap = strapProfile.map(([offsetX, thicknessMm]) => {
    const back = createRange(0, 16).map((index) => {
      const angle = (Math.PI * index) / 16;
      const depthMm = (getWoodThicknessMm(center.x) + thicknessMm) * Math.sin(angle);
      return new Vector3(
        center.x + offsetX,
        (halfWidthMm + thicknessMm) * Math.cos(angle),
        getWoodTopZ(center.x) - depthMm,
      );
    });
    return [back[0].clone().setZ(center.z), ...back, back[back.length - 1].clone().setZ(center.z)];
  });
  return createSurface([bar, strap]);
}
