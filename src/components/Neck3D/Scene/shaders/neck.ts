import { LIGHTING } from "./lighting";

export const NECK_VERTEX_SHADER = /* glsl */ `
varying vec3 neckPoint;
varying vec3 neckNormal;

void main() {
  neckPoint = position;
  neckNormal = normal;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
}
`;

const NOISE = /* glsl */ `
float hashCell(vec2 cell) {
  vec3 mixed = fract(cell.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

// Value noise from 0 to 1, which fades to its mean where it is finer than a pixel.
float sampleNoise(vec2 point) {
  vec2 cell = floor(point);
  vec2 blend = smoothstep(0.0, 1.0, point - cell);
  float value = mix(
    mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), blend.x),
    mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + 1.0), blend.x),
    blend.y
  );
  return mix(value, 0.5, smoothstep(0.7, 2.0, fwidth(point.y)));
}
`;

/** The grain is computed per pixel, so no texture has to be generated in JavaScript. */
export const WOOD_FRAGMENT_SHADER = /* glsl */ `
${LIGHTING}
${NOISE}
uniform vec3 lightColor;
uniform vec3 darkColor;
uniform float gloss;
uniform float stringCount;
// The distance between strings at the nut (x) and at the bridge (y).
uniform vec2 stringSpacing;
uniform float scaleLength;
varying vec3 neckPoint;
varying vec3 neckNormal;

vec3 computeGrain() {
  float along = neckPoint.x;
  // Growth rings are centred on an axis that lies outside the neck and not quite parallel to it.
  float ring = length(neckPoint.yz - vec2(46.0 + along * 0.012, 34.0));
  ring += 2.6 * sampleNoise(vec2(along * 0.011, ring * 0.09));
  float figure = sampleNoise(vec2(along * 0.005, ring * 0.26));
  float lines = sampleNoise(vec2(along * 0.012, ring * 1.5));
  float pores = sampleNoise(vec2(along * 0.3, ring * 5.0));
  vec3 color = mix(darkColor, lightColor, smoothstep(0.1, 0.9, 0.55 * figure + 0.45 * lines));
  return color * (1.0 - 0.35 * smoothstep(0.55, 0.9, pores));
}

// Returns the light that passes the strings and frets, for points on the fretboard.
vec2 computeFretboardShadow() {
  if (neckPoint.z < -0.01) return vec2(1.0);
  float progress = neckPoint.x / scaleLength;
  vec3 light = getKeyDirection();
  float spacing = mix(stringSpacing.x, stringSpacing.y, progress);
  float blockerY = neckPoint.y + (2.0 + 2.0 * progress) * light.y / max(0.3, light.z);
  float stringIndex = blockerY / spacing + (stringCount - 1.0) / 2.0;
  float nearestIndex = clamp(floor(stringIndex + 0.5), 0.0, stringCount - 1.0);
  float stringShadow = 1.0 - smoothstep(0.1, 1.1, abs(stringIndex - nearestIndex) * spacing);

  float nearestFret = floor(0.5 - 12.0 * log2(1.0 - progress));
  float fretDistance = abs(neckPoint.x - scaleLength * (1.0 - exp2(-nearestFret / 12.0)));
  float fretLight = mix(0.35, 1.0, smoothstep(1.0, 3.0, fretDistance));
  return fretLight * vec2(1.0 - stringShadow * (0.9 - 0.08 * nearestIndex), 1.0);
}

void main() {
  vec3 surfaceNormal = normalize(neckNormal);
  vec3 albedo = computeGrain();
  // Squared, because a shadow is hard to see on dark wood.
  vec2 handShadow = computeHandShadow(neckPoint, surfaceNormal);
  vec2 shadow = handShadow * handShadow * computeFretboardShadow();
  gl_FragColor = vec4(encodeColor(shadeDielectric(albedo, gloss, neckPoint, surfaceNormal, shadow)), 1.0);
}
`;

export const TRIM_FRAGMENT_SHADER = /* glsl */ `
${LIGHTING}
${NOISE}
uniform vec3 baseColor;
uniform float metalness;
uniform float iridescence;
varying vec3 neckPoint;
varying vec3 neckNormal;

void main() {
  vec3 surfaceNormal = normalize(neckNormal);
  float phase = 7.0 * sampleNoise(neckPoint.xy * 0.45) + 6.0 * getEyeDirection(neckPoint).x;
  vec3 albedo = baseColor * (1.0 + iridescence * cos(phase + vec3(0.0, 0.9, 1.8)));
  vec2 shadow = computeHandShadow(neckPoint, surfaceNormal);
  vec3 dielectric = shadeDielectric(albedo, 0.6, neckPoint, surfaceNormal, shadow);
  vec3 metal = albedo * computeReflection(neckPoint, surfaceNormal, 0.06, shadow);
  gl_FragColor = vec4(encodeColor(mix(dielectric, metal, metalness)), 1.0);
}
`;
