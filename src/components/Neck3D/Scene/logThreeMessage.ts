/** Logs three's messages, except that its Clock is deprecated: fiber 9 creates one for each canvas. */
export function logThreeMessage(
  level: "log" | "warn" | "error",
  message: string,
  ...details: unknown[]
): void {
  if (!message.startsWith("THREE.Clock:")) console[level](message, ...details);
}
