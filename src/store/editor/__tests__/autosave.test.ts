import { createTestServices } from "@test/createTestServices";
import { buildScore } from "@test/scoreBuilders";
import { createAppStore } from "@/store/createAppStore";
import { saveScore } from "@/store/library/thunks";
import { applyCommand } from "../commands";
import { closeScore, openScore } from "../openScore";

const savedScore = buildScore(undefined, { title: "Original" });
let storage;
let store;

const editTitle = (title) =>
  store.dispatch(applyCommand(({ score }) => ({ score: { ...score, title } })));
const getStoredTitle = () => JSON.parse(storage.rows.get(`score-body:${savedScore.id}`)).title;

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  ({ storage } = services);
  store = await createAppStore(services);
  await store.dispatch(saveScore(savedScore));
  await store.dispatch(openScore(savedScore.id, new AbortController().signal));
});

afterEach(() => jest.useRealTimers());

test("an edit is saved two seconds later", async () => {
  editTitle("Edited");
  await jest.advanceTimersByTimeAsync(1999);
  expect(getStoredTitle()).toBe("Original");

  await jest.advanceTimersByTimeAsync(1);
  expect(getStoredTitle()).toBe("Edited");
});

test("unbroken editing is saved after ten seconds", async () => {
  for (let second = 0; second < 10; second++) {
    editTitle(`Edit ${second}`);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(getStoredTitle()).toBe("Edit 9");
});

test("closing the score saves it at once", async () => {
  editTitle("Edited");
  store.dispatch(closeScore(savedScore.id));
  await jest.advanceTimersByTimeAsync(0);
  expect(getStoredTitle()).toBe("Edited");
});

test("the flush on backgrounding saves it at once", async () => {
  editTitle("Edited");
  await store.flushState();
  expect(getStoredTitle()).toBe("Edited");
});
