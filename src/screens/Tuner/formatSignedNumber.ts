/** Formats `value` as "+4", "0" or "−4", with a true minus sign. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return "0";
  return value > 0 ? `+${value}` : `−${-value}`;
}
