import { createTestServices } from "@test/createTestServices";
import { createPracticeHistory } from "@test/practiceHistory";
import { parseSessionDraft } from "@/lib/journal/session";
import { createTimerDraft, getElapsedSec } from "@/lib/journal/timer";
import { createAppStore } from "@/store/createAppStore";
import { mergeStoredStates, resetUserData } from "@/store/persistence/actions";
import { deleteSession, pauseTimer, resumeTimer, saveSession, startTimer } from "../journalSlice";
import { selectDailyGoalMinutes } from "../selectors";

const LAST_DAY = 20_800;
const [MORNING_SESSION, EVENING_SESSION] = createPracticeHistory(1, LAST_DAY);

let services;
let store;
const getJournal = () => store.getState().journal;

function importJournal(fields) {
  store.dispatch(
    mergeStoredStates({
      journal: { sessions: [], dailyGoalMinutes: null, timer: null, ...fields },
    }),
  );
}

async function restartStore() {
  await store.flushState();
  store = await createAppStore(services);
}

beforeEach(async () => {
  services = createTestServices();
  store = await createAppStore(services);
});

test("the timer keeps counting across a restart", async () => {
  store.dispatch(startTimer(0));

  await restartStore();

  expect(getElapsedSec(getJournal().timer, 600_000)).toBe(600);
});

test("paused time is not counted", () => {
  store.dispatch(startTimer(0));
  store.dispatch(pauseTimer(60_000));
  store.dispatch(resumeTimer(300_000));

  expect(getElapsedSec(getJournal().timer, 330_000)).toBe(90);
});

test("a second start does not reset a running timer", () => {
  store.dispatch(startTimer(0));
  store.dispatch(startTimer(50_000));

  expect(getElapsedSec(getJournal().timer, 60_000)).toBe(60);
});

test("saving the timer's session clears the timer", () => {
  store.dispatch(startTimer(0));

  store.dispatch(saveSession(parseSessionDraft(createTimerDraft(getJournal().timer, 600_000))));

  expect(getJournal()).toMatchObject({ timer: null, sessions: [{ minutes: 10 }] });
});

test("saving another session leaves the timer running", () => {
  store.dispatch(startTimer(0));

  store.dispatch(saveSession(MORNING_SESSION));

  expect(getJournal().timer).toMatchObject({ runningSinceMs: 0 });
});

test("a backdated session is inserted in time order", () => {
  store.dispatch(saveSession(EVENING_SESSION));
  store.dispatch(saveSession(MORNING_SESSION));

  expect(getJournal().sessions).toEqual([MORNING_SESSION, EVENING_SESSION]);
});

test("saving an existing id replaces that session", () => {
  store.dispatch(saveSession(MORNING_SESSION));
  store.dispatch(saveSession({ ...MORNING_SESSION, minutes: 99 }));

  expect(getJournal().sessions).toEqual([{ ...MORNING_SESSION, minutes: 99 }]);
});

test("deleting the only session of a year survives a restart", async () => {
  store.dispatch(saveSession(MORNING_SESSION));
  await restartStore();

  store.dispatch(deleteSession(MORNING_SESSION.id));
  await restartStore();

  expect(getJournal().sessions).toEqual([]);
});

test("ten years of sessions survive a restart", async () => {
  const sessions = createPracticeHistory(3653, LAST_DAY);
  importJournal({ sessions });

  await restartStore();

  expect(getJournal().sessions).toEqual(sessions);
});

test("importing a backup twice adds its sessions once", () => {
  importJournal({ sessions: [MORNING_SESSION] });
  importJournal({ sessions: [MORNING_SESSION] });

  expect(getJournal().sessions).toEqual([MORNING_SESSION]);
});

test("importing a backup restores its daily goal", () => {
  importJournal({ dailyGoalMinutes: 45 });

  expect(selectDailyGoalMinutes(store.getState())).toBe(45);
});

test("importing a backup ignores its timer", () => {
  importJournal({ timer: startTimer(0).payload });

  expect(getJournal().timer).toBeNull();
});

test("deleting all data clears the sessions and the timer", () => {
  store.dispatch(saveSession(MORNING_SESSION));
  store.dispatch(startTimer(0));

  store.dispatch(resetUserData());

  expect(getJournal()).toMatchObject({ sessions: [], timer: null });
});
