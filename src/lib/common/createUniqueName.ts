/** Returns `baseName`, or the first of "baseName 2", "baseName 3"… that is not in `usedNames`. */
export function createUniqueName(baseName: string, usedNames: readonly string[]): string {
  const usedNameSet = new Set(usedNames);
  let name = baseName;
  for (let suffix = 2; usedNameSet.has(name); suffix++) name = `${baseName} ${suffix}`;
  return name;
}
