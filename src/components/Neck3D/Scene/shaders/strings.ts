import { MAX_STRING_COUNT } from "@/lib/instrument/geometry";
import { LIGHTING } from "./lighting";

/** Ribbons with soft edges stay smooth on Android, where expo-gl has no multisampling. */
export const STRING_VERTEX_SHADER = /* glsl */ `
${LIGHTING}
// For each string: where it is stopped (x), how far it is pressed down (y), its displacement (z).
uniform vec3 stringStates[${MAX_STRING_COUNT}];
uniform float scaleLength;
// The size of a pixel at a distance of one millimetre from the camera.
uniform float pixelSize;
attribute vec3 detail;
varying vec3 neckPoint;
varying vec2 shadow;
varying float offset;
varying float radius;

void main() {
  vec3 state = stringStates[int(detail.z + 0.5)];
  float beforeStop = clamp(position.x / max(state.x, 1.0), 0.0, 1.0);
  float afterStop = clamp((position.x - state.x) / (scaleLength - state.x), 0.0, 1.0);
  neckPoint = position;
  neckPoint.z -= state.y * beforeStop * (1.0 - afterStop);
  // The swing widens faster than a real string's, because the camera sees only its first part.
  neckPoint.y += state.z * (1.0 - pow(abs(1.0 - 2.0 * afterStop), 6.0));

  vec4 viewPoint = modelViewMatrix * vec4(neckPoint, 1.0);
  vec3 across = normalize(cross(getEyeDirection(neckPoint), vec3(1.0, 0.0, 0.0)));
  radius = detail.y;
  offset = detail.x * (radius + abs(viewPoint.z) * pixelSize);
  shadow = computeHandShadow(neckPoint, vec3(0.0, 0.0, 1.0));
  gl_Position = projectionMatrix * modelViewMatrix * vec4(neckPoint + across * offset, 1.0);
  offset *= sign(dot(across, getKeyDirection()));
}
`;

export const STRING_FRAGMENT_SHADER = /* glsl */ `
${LIGHTING}
uniform vec3 plainColor;
uniform vec3 woundColor;
uniform float neckEnd;
varying vec3 neckPoint;
varying vec2 shadow;
varying float offset;
varying float radius;

const float MIN_WOUND_RADIUS = 0.3;

void main() {
  float pixelWidth = max(fwidth(offset), 0.001);
  float coverage = clamp((radius - abs(offset)) / pixelWidth + 0.6, 0.0, 1.0);
  float fade = 1.0 - smoothstep(neckEnd, neckEnd + 70.0, neckPoint.x);

  float isWound = step(MIN_WOUND_RADIUS, radius);
  float turns = (neckPoint.x + 0.3 * offset) / (0.45 + 0.6 * radius);
  float winding = cos(6.283 * turns) * (1.0 - smoothstep(0.25, 0.5, fwidth(turns)));
  float side = clamp(offset / max(radius, pixelWidth), -1.0, 1.0);
  float highlight = 1.0 - smoothstep(0.0, 1.1, abs(side - 0.3));
  float light = (0.22 * shadow.y + highlight * mix(0.25, 0.95, shadow.x)) * (1.0 + 0.35 * isWound * winding);
  gl_FragColor = vec4(encodeColor(mix(plainColor, woundColor, isWound) * light), coverage * fade);
}
`;
