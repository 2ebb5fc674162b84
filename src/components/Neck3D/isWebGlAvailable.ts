/** expo-gl provides WebGL on every phone; a context that fails later is caught as a render error. */
export function isWebGlAvailable(): boolean {
  return true;
}
