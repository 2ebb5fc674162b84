import { act, renderHook } from "@testing-library/react-native";
import { useSizeWithoutKeyboard } from "../useSizeWithoutKeyboard";

const PORTRAIT_SIZE = { width: 390, height: 740 };

function measureLayouts(layouts) {
  const { result } = renderHook(useSizeWithoutKeyboard);
  for (const layout of layouts) act(() => result.current.handleLayout({ nativeEvent: { layout } }));
  return result.current.measuredSize;
}

test("ignores the height that the keyboard takes", () => {
  expect(measureLayouts([PORTRAIT_SIZE, { width: 390, height: 400 }])).toMatchObject(PORTRAIT_SIZE);
});

test("follows a rotation", () => {
  const landscapeSize = { width: 750, height: 330 };

  expect(measureLayouts([PORTRAIT_SIZE, landscapeSize])).toMatchObject(landscapeSize);
});
