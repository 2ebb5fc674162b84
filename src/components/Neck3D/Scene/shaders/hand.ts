import { LIGHTING } from "./lighting";

/** Dual quaternion skinning, which keeps a bent knuckle's volume where linear blending loses it. */
export const HAND_VERTEX_SHADER = /* glsl */ `
${LIGHTING}
// A real and a dual part for each of the 16 bones.
uniform vec4 boneTransforms[32];
attribute vec3 boneIndices;
attribute vec3 boneWeights;
attribute vec4 detail;
varying vec3 neckPoint;
varying vec3 neckNormal;
varying vec4 skinDetail;
varying vec2 shadow;
varying float forearmFade;

const vec2 NECK_AXIS = vec2(0.0, -9.0);
const float NECK_RADIUS = 18.0;

vec3 rotateVector(vec4 rotation, vec3 vector) {
  return vector + 2.0 * cross(rotation.xyz, cross(rotation.xyz, vector) + rotation.w * vector);
}

// Treats the neck as a cylinder; the result is like that of computeHandShadow.
vec2 computeNeckShadow() {
  vec2 offset = NECK_AXIS - neckPoint.yz;
  float coverage = min(1.0, NECK_RADIUS / length(offset));
  float occlusion = coverage * max(0.0, dot(neckNormal.yz, normalize(offset)));
  vec2 light = normalize(getKeyDirection().yz);
  float rayLength = dot(offset, light);
  float penumbra = 4.0 + 0.3 * abs(rayLength);
  float umbra = 1.0 - smoothstep(-penumbra, penumbra, length(offset - light * rayLength) - NECK_RADIUS);
  return vec2(1.0 - 0.75 * umbra * smoothstep(0.0, NECK_RADIUS, rayLength), 1.0 - 0.6 * occlusion);
}

void main() {
  vec4 firstRotation = boneTransforms[2 * int(boneIndices.x + 0.5)];
  vec4 real = vec4(0.0);
  vec4 dual = vec4(0.0);
  for (int influence = 0; influence < 3; influence++) {
    int index = 2 * int(boneIndices[influence] + 0.5);
    float hemisphere = dot(boneTransforms[index], firstRotation) < 0.0 ? -1.0 : 1.0;
    real += hemisphere * boneWeights[influence] * boneTransforms[index];
    dual += hemisphere * boneWeights[influence] * boneTransforms[index + 1];
  }
  dual /= length(real);
  real = normalize(real);
  vec3 translation = 2.0 * (real.w * dual.xyz - dual.w * real.xyz + cross(real.xyz, dual.xyz));

  neckPoint = rotateVector(real, position) + translation;
  neckNormal = rotateVector(real, normalize(normal));
  skinDetail = detail;
  forearmFade = smoothstep(-175.0, -100.0, position.y);
  // Sampling just off the skin keeps a finger from shadowing itself.
  shadow = computeHandShadow(neckPoint + 2.5 * neckNormal, neckNormal) * computeNeckShadow();
  gl_Position = projectionMatrix * modelViewMatrix * vec4(neckPoint, 1.0);
}
`;

export const HAND_FRAGMENT_SHADER = /* glsl */ `
${LIGHTING}
uniform vec3 skinColor;
uniform vec3 flushedColor;
uniform vec3 nailColor;
varying vec3 neckPoint;
varying vec3 neckNormal;
// The offset from the fingertip's centre in tip radii (xyz), and the distance to a joint (w).
varying vec4 skinDetail;
varying vec2 shadow;
varying float forearmFade;

// Red light travels furthest under the skin, so it wraps furthest past the edge of the light.
const vec3 LIGHT_WRAP = vec3(0.34, 0.18, 0.14);

// Returns a value that is below 1 inside the nail.
float measureNailDistance() {
  vec2 offset = abs(skinDetail.xy - vec2(0.0, -0.14)) / vec2(0.74, 1.0);
  return pow(pow(offset.x, 2.8) + pow(offset.y, 2.8), 1.0 / 2.8) + smoothstep(-0.3, 0.0, skinDetail.z);
}

vec3 computeSkinColor(float nailDistance, float nailMask) {
  float knuckle = 1.0 - smoothstep(0.0, 8.0, skinDetail.w);
  float fingertip = smoothstep(-2.8, 0.4, skinDetail.y);
  vec3 color = mix(skinColor, flushedColor, max(0.45 * knuckle, 0.65 * fingertip));
  float crease = smoothstep(0.3, 1.0, cos(skinDetail.w * 3.4)) * (1.0 - smoothstep(0.0, 4.5, skinDetail.w));
  float cuticle = 1.0 - smoothstep(0.0, 0.16, abs(nailDistance - 1.02));
  vec3 nail = mix(nailColor, vec3(0.9, 0.82, 0.74), smoothstep(0.62, 0.76, skinDetail.y));
  return mix(color, nail, nailMask) * (1.0 - vec3(0.1, 0.16, 0.17) * (0.7 * crease + 1.3 * cuticle));
}

void main() {
  vec3 surfaceNormal = normalize(neckNormal);
  float nailDistance = measureNailDistance();
  float nailMask = 1.0 - smoothstep(0.92, 1.02, nailDistance);

  vec3 wrapped = max((dot(surfaceNormal, getKeyDirection()) + LIGHT_WRAP) / (1.0 + LIGHT_WRAP), 0.0);
  // Multisampling can extrapolate a varying below zero, where pow is undefined.
  vec2 visibility = max(shadow, 0.001);
  vec3 keyLight = KEY_COLOR * wrapped * pow(vec3(visibility.x), vec3(0.7, 0.95, 1.0));
  vec3 ambientLight = computeAmbientLight(surfaceNormal) * pow(vec3(visibility.y), vec3(1.0, 1.45, 1.6));
  vec3 reflection = computeReflection(neckPoint, surfaceNormal, mix(0.3, 0.08, nailMask), shadow);
  vec3 color = computeSkinColor(nailDistance, nailMask) * 0.9 * (keyLight + ambientLight);
  color += reflection * computeFresnel(neckPoint, surfaceNormal) * mix(0.6, 1.1, nailMask);

  // A see-through hand keeps its outline.
  float edge = pow(1.0 - min(1.0, abs(dot(surfaceNormal, getEyeDirection(neckPoint)))), 2.0);
  float opacity = min(1.0, handOpacity * (1.0 + 2.6 * edge));
  gl_FragColor = vec4(encodeColor(color), opacity * forearmFade);
}
`;
