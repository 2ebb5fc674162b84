// On phones, fiber requires three's CommonJS build, so importing "three" here would bundle the ES
// build as a second copy. These entry points hold only the maths classes.
export { Matrix4 } from "three/src/math/Matrix4.js";
export { degToRad, lerp, radToDeg, smoothstep } from "three/src/math/MathUtils.js";
export { Quaternion } from "three/src/math/Quaternion.js";
export { Vector3 } from "three/src/math/Vector3.js";
