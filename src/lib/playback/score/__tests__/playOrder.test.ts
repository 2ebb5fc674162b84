import { listPlayOrder, unrollRepeats } from "../playOrder";

const START = { repeatStart: true };
const END = { repeatCount: 2 };

test.each([
  ["a repeat without a start sign", [{}, END, {}], [0, 1, 0, 1, 2]],
  ["a one-bar repeat played three times", [{}, { ...START, repeatCount: 3 }], [0, 1, 1, 1]],
  ["two repeats in a row", [END, {}, END], [0, 0, 1, 2, 1, 2]],
  ["two endings", [START, { ...END, endings: [1] }, { endings: [2] }, {}], [0, 1, 0, 2, 3]],
  [
    "three endings",
    [START, { ...END, endings: [1] }, { ...END, endings: [2] }, { endings: [3] }],
    [0, 1, 0, 2, 0, 3],
  ],
  [
    "an ending shared by two passes",
    [START, { ...END, endings: [1, 2] }, { endings: [3] }],
    [0, 1, 0, 1, 0, 2],
  ],
  [
    "a repeat after endings",
    [{}, { ...END, endings: [1] }, { endings: [2] }, END],
    [0, 1, 0, 2, 3, 3],
  ],
])("unrolls %s", (_name, bars, expected) => {
  expect(unrollRepeats(bars)).toEqual(expected);
});

test.each([
  ["takes a repeat that it contains", 1, 3, [1, 2, 1, 2, 3]],
  ["ignores a repeat that starts before it", 2, 3, [2, 3]],
  ["stops at the end of the score", 3, 9, [3]],
])("a range %s", (_name, firstMeasureIndex, lastMeasureIndex, expected) => {
  const range = { firstMeasureIndex, lastMeasureIndex };
  expect(listPlayOrder([{}, START, END, {}], range)).toEqual(expected);
});
