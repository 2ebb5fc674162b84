import { createTestServices } from "@test/createTestServices";
import { renderHook, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createAppStore } from "@/store/createAppStore";
import { updateSettings } from "@/store/settings/settingsSlice";
import { flushWhileInactive } from "../flushWhileInactive";
import { useStoreSession } from "../useStoreSession";

describe("with timers stopped, as in Android's background", () => {
  let services;
  let store;

  function setAppState(state) {
    AppState.currentState = state;
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange(state);
  }

  async function readStoredA4Hz() {
    await new Promise((resolve) => setTimeout(resolve, 0));
    return JSON.parse(services.storage.rows.get("state:settings")).state.a4Hz;
  }

  beforeEach(async () => {
    // redux-persist writes from an interval.
    jest.spyOn(globalThis, "setInterval").mockReturnValue(1);
    services = createTestServices();
    store = await createAppStore(services);
    await store.flushState();
    flushWhileInactive(store);
    setAppState("active");
  });

  afterEach(() => setInterval.mockRestore());

  test("an active app leaves a change to the timer", async () => {
    store.dispatch(updateSettings({ a4Hz: 432 }));

    expect(await readStoredA4Hz()).toBe(440);
  });

  test("opening the app switcher saves a pending change", async () => {
    store.dispatch(updateSettings({ a4Hz: 432 }));
    setAppState("inactive");

    expect(await readStoredA4Hz()).toBe(432);
  });

  test("a change made in the background is saved", async () => {
    setAppState("background");
    store.dispatch(updateSettings({ a4Hz: 432 }));

    expect(await readStoredA4Hz()).toBe(432);
  });
});

async function mountSession(services) {
  const { result, unmount } = renderHook(() => useStoreSession(services));
  await waitFor(() => expect(result.current.session.status).toBe("open"));
  return { store: result.current.session.store, unmount };
}

test("a change that could not be saved survives Android recreating the activity", async () => {
  const services = createTestServices();
  const firstSession = await mountSession(services);
  services.storage.beforeWrite = () => Promise.reject(new Error("Storage is full"));
  firstSession.store.dispatch(updateSettings({ a4Hz: 432 }));
  firstSession.unmount();

  const { store } = await mountSession(services);
  store.closeStorage();

  expect(store.getState().settings.a4Hz).toBe(432);
});
