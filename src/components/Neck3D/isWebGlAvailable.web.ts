let isAvailable: boolean | undefined;

/** Probes once, because browsers allow a page only a few contexts. */
export function isWebGlAvailable(): boolean {
  isAvailable ??= document.createElement("canvas").getContext("webgl2") !== null;
  return isAvailable;
}
