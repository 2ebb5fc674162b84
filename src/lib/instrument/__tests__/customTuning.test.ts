import { addLowestString, validateTuningName, validateTuningStrings } from "../customTuning";
import { BUILT_IN_TUNINGS, STANDARD_TUNING } from "../tuning";

test.each([
  ["Nashville", null],
  ["   ", "nameMissing"],
  ["x".repeat(41), "nameTooLong"],
  ["  drop d ", "nameTaken"],
])("the name %j gives %s", (name, expectedError) => {
  expect(validateTuningName(name, BUILT_IN_TUNINGS)).toBe(expectedError);
});

test("a name is taken however its accents are encoded", () => {
  const existingTuning = { ...STANDARD_TUNING, name: "Caf\u00e9" };
  expect(validateTuningName("Cafe\u0301", [existingTuning])).toBe("nameTaken");
});

test.each([
  ["C0 E2 A2 B5", null],
  ["E2 A2 D3", "tooFewStrings"],
  ["F#1 B1 E2 A2 D3 G3 B3 E4", "tooManyStrings"],
  ["B-1 E2 A2 D3", "noteOutOfRange"],
  ["E2 A2 D3 C6", "noteOutOfRange"],
])("the strings %s give %s", (strings, expectedError) => {
  expect(validateTuningStrings(strings.split(" "))).toBe(expectedError);
});

test("every built-in tuning has valid strings", () => {
  expect(BUILT_IN_TUNINGS.filter((tuning) => validateTuningStrings(tuning.strings))).toEqual([]);
});

test.each([
  ["E2", "B1"],
  ["D0", "C0"],
])("a string added below %s is %s", (lowestName, expectedName) => {
  expect(addLowestString([lowestName], "sharps")).toEqual([expectedName, lowestName]);
});
