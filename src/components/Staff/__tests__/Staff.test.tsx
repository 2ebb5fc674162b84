import { createTestServices } from "@test/createTestServices";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { Provider } from "react-redux";
import { TranslationProvider } from "@/shell/TranslationProvider";
import { createAppStore } from "@/store/createAppStore";
import { Staff } from "..";
import { createLargeScore } from "../../../../bench/support/largeScore";

const MAX_MOUNTED_SYSTEM_COUNT = 7;

async function renderStaff(props = {}) {
  render(
    <Provider store={await createAppStore(createTestServices())}>
      <Staff score={createLargeScore(300)} trackIndex={0} viewMode="both" {...props} />
    </Provider>,
    { wrapper: TranslationProvider },
  );
  const layoutEvent = { nativeEvent: { layout: { width: 374, height: 500 } } };
  fireEvent(screen.getByTestId("staff"), "layout", layoutEvent);
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", layoutEvent);
  await screen.findAllByRole("img");
}

const listSystemLabels = () =>
  screen.getAllByLabelText(/^Measures? \d+/).map(({ props }) => props["aria-label"]);

test("scrolling replaces the mounted systems instead of adding to them", async () => {
  await renderStaff();

  for (const y of [5000, 20_000, 40_000]) {
    const previousLabels = listSystemLabels();
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { y } },
    });
    expect(listSystemLabels()).not.toContain(previousLabels[0]);
    expect(listSystemLabels().length).toBeLessThanOrEqual(MAX_MOUNTED_SYSTEM_COUNT);
  }
});

test("the beat under the cursor is described to screen readers", async () => {
  const cursor = { trackIndex: 3, measureIndex: 1, voiceIndex: 0, beatIndex: 2, string: 1 };
  await renderStaff({ trackIndex: 3, cursor });

  expect(
    screen.getByText(/^Measure 2, beat 3\. Eighth note\. Snare\. .*hi-hat$/i),
  ).toBeOnTheScreen();
});

test("the cursor's description is a native live region, which TalkBack announces", async () => {
  const cursor = { trackIndex: 0, measureIndex: 0, voiceIndex: 0, beatIndex: 0, string: 1 };
  await renderStaff({ cursor });

  expect(screen.getByTestId("staff-description")).toHaveProp("accessibilityLiveRegion", "polite");
});
