import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

test("a screen reader turns the neck", async () => {
  await renderApp("chords");
  const neck = await screen.findByRole("adjustable", { name: /^3D neck/ });
  await waitFor(() =>
    expect(screen.queryByLabelText("Loading", { includeHiddenElements: true })).toBeNull(),
  );

  fireEvent(neck, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });

  expect(screen.getByRole("adjustable", { name: /^3D neck/ })).toHaveAccessibilityValue({
    now: 330,
  });
});
