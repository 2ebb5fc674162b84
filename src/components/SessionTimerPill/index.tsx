export function SessionTimerPill(): null {
  return null;
}
