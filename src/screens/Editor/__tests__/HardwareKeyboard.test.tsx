import { createTestServices } from "@test/createTestServices";
import { renderApp } from "@test/renderApp";
import { buildScore } from "@test/scoreBuilders";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createAppStore } from "@/store/createAppStore";
import { updateEditorPreferences } from "@/store/editor/preferencesSlice";
import { saveScore } from "@/store/library/thunks";

test("a phone's hardware keyboard writes a note", async () => {
  const services = createTestServices();
  const score = buildScore([[]]);
  const store = await createAppStore(services);
  store.dispatch(updateEditorPreferences({ hardwareKeyboard: true }));
  await store.dispatch(saveScore(score));
  await store.flushState();
  await renderApp(`tabs/${score.id}`, services);
  const field = await screen.findByTestId("key-capture-field", { includeHiddenElements: true });

  for (const key of "i7h") {
    await act(async () => fireEvent.changeText(field, field.props.value + key));
  }

  expect(screen.getByTestId("staff-description")).toHaveTextContent(
    /Fret 7 on string 5, hammer-on/,
  );
});
