/**
 * Studio lighting shared by every surface. Shading is done in neck space; the lights are fixed to
 * the camera, so each side of the neck is lit as it turns into view. Shadows are computed from the
 * hand's joints, because a shadow map would need a second pass and a depth texture.
 */
export const LIGHTING = /* glsl */ `
uniform mat4 neckToView;
// Mirrors the lights along with a left-handed neck.
uniform vec3 lightMirror;
uniform vec4 jointSpheres[20];
uniform float handOpacity;

const vec3 KEY_DIRECTION = vec3(0.47, 0.5, 0.727);
const vec3 KEY_COLOR = vec3(1.0, 0.96, 0.9);
const vec3 FILL_DIRECTION = vec3(-0.7, -0.4, 0.59);
const vec3 FILL_COLOR = vec3(0.17, 0.19, 0.22);
const vec3 SKY_COLOR = vec3(0.36, 0.38, 0.42);
const vec3 FLOOR_COLOR = vec3(0.27, 0.23, 0.21);

vec3 rotateToView(vec3 direction) {
  return lightMirror * (mat3(neckToView) * direction);
}

vec3 getKeyDirection() {
  return (lightMirror * KEY_DIRECTION) * mat3(neckToView);
}

vec3 getEyeDirection(vec3 point) {
  return -normalize((neckToView * vec4(point, 1.0)).xyz) * mat3(neckToView);
}

// Returns the fractions of the key light (x) and of the ambient light (y) that pass the hand.
vec2 computeHandShadow(vec3 point, vec3 surfaceNormal) {
  if (handOpacity == 0.0 || abs(point.x - jointSpheres[9].x) > 130.0) return vec2(1.0);
  vec3 light = getKeyDirection();
  vec2 visibility = vec2(1.0);
  for (int boneIndex = 1; boneIndex < 15; boneIndex++) {
    vec4 start = jointSpheres[boneIndex + boneIndex / 3];
    vec4 end = jointSpheres[boneIndex + boneIndex / 3 + 1];
    vec3 bone = end.xyz - start.xyz;
    vec3 offset = start.xyz - point;

    vec3 nearest = offset + bone * clamp(-dot(offset, bone) / dot(bone, bone), 0.0, 1.0);
    float coverage = min(1.0, end.w * end.w / dot(nearest, nearest));
    visibility.y *= 1.0 - 0.85 * coverage * max(0.0, dot(surfaceNormal, normalize(nearest)));

    vec3 boneAcrossRay = bone - light * dot(bone, light);
    float fraction = -dot(offset, boneAcrossRay) / (dot(boneAcrossRay, boneAcrossRay) + 0.01);
    vec3 blocker = offset + bone * clamp(fraction, 0.0, 1.0);
    float rayLength = dot(blocker, light);
    float penumbra = 1.5 + 0.14 * abs(rayLength);
    float clearance = length(blocker - light * rayLength) - end.w;
    float umbra = 1.0 - smoothstep(-penumbra, penumbra, clearance);
    visibility.x *= 1.0 - 0.85 * umbra * smoothstep(0.0, end.w, rayLength);
  }
  return mix(vec2(1.0), visibility, handOpacity);
}

vec3 computeAmbientLight(vec3 surfaceNormal) {
  vec3 viewNormal = rotateToView(surfaceNormal);
  vec3 hemisphere = mix(FLOOR_COLOR, SKY_COLOR, 0.5 + 0.5 * viewNormal.y);
  return hemisphere + FILL_COLOR * max(0.0, dot(viewNormal, FILL_DIRECTION));
}

// Returns what a mirror would show: a dim room with a soft box, a strip light and a reflector.
vec3 computeReflection(vec3 point, vec3 surfaceNormal, float blur, vec2 shadow) {
  vec3 ray = rotateToView(reflect(-getEyeDirection(point), surfaceNormal));
  float room = mix(0.08, 0.7, smoothstep(-0.7 - blur, -0.2 + blur, ray.y)) * (0.65 + 0.35 * ray.z);
  float softBox = smoothstep(0.84 - blur, 0.95 + blur * 0.4, dot(ray, KEY_DIRECTION));
  float stripLight = smoothstep(0.82 - blur, 0.94 + blur, dot(ray, vec3(0.2, 0.84, -0.5)));
  float reflector = smoothstep(0.7 - blur, 0.95 + blur, dot(ray, FILL_DIRECTION));
  return vec3(room + 1.6 * stripLight + 0.6 * reflector) * shadow.y + 3.0 * KEY_COLOR * softBox * shadow.x;
}

float computeFresnel(vec3 point, vec3 surfaceNormal) {
  float facing = clamp(dot(surfaceNormal, getEyeDirection(point)), 0.0, 1.0);
  return 0.035 + 0.3 * pow(1.0 - facing, 5.0);
}

vec3 shadeDielectric(vec3 albedo, float gloss, vec3 point, vec3 surfaceNormal, vec2 shadow) {
  vec3 keyLight = KEY_COLOR * max(0.0, dot(surfaceNormal, getKeyDirection()));
  vec3 diffuse = albedo * (keyLight * shadow.x + computeAmbientLight(surfaceNormal) * shadow.y);
  vec3 reflection = computeReflection(point, surfaceNormal, 0.5 * (1.0 - gloss), shadow);
  return diffuse + reflection * gloss * computeFresnel(point, surfaceNormal);
}

// Rolls off the highlights and converts linear light to the screen's gamma.
vec3 encodeColor(vec3 color) {
  vec3 excess = max(color - 0.75, 0.0);
  return pow(max(color - excess + excess / (1.0 + 4.0 * excess), 0.0), vec3(1.0 / 2.2));
}
`;
