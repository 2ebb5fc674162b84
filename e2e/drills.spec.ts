import { STANDARD_TUNING } from "@/lib/instrument/tuning";
import { createTrack } from "@/lib/score/create";
import { saveCustomDrill, setBuiltInSetup } from "@/store/drills/drillsSlice";
import { recordToolOpen } from "@/store/pro/proSlice";
import { buildBeat, buildScore } from "../test/scoreBuilders";
import { createPcmAudio, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton, tapButtons } from "./support/interactions";
import { seedScores } from "./support/scores";
import { getScheduledNotes } from "./support/soundLog";
import { installSpeakerLoopback } from "./support/speakerLoopback";
import { seedStorage } from "./support/storage";

const RUN_TIMEOUT = { timeout: 30_000 };
const SHORT_TIMING_SETUP = { kind: "timing", notesPerBeat: 1, tempo: 200, measureCount: 2 };
/** An open G on every beat at 200 BPM. Wherever the run starts, each beat has a pluck near it. */
const STEADY_PLUCKS = createPcmAudio(
  renderPlucks([{ timeSec: 0, pitches: [55], durationSec: 0.25 }], { durationSec: 0.3 }),
);

const getResult = (page) => page.getByRole("group", { name: "Result" });

async function openShortTimingDrill(page) {
  await seedStorage(page, (store) => store.dispatch(setBuiltInSetup(SHORT_TIMING_SETUP)));
  await page.goto("/drills/play/timing");
}

/** Three measures of G, B and G over a bass. */
function buildSong() {
  const buildMeasure = (fret) => Array.from({ length: 4 }, () => buildBeat(4, [[3, fret]]));
  const score = buildScore([0, 4, 0].map(buildMeasure), { tempo: 200 });
  const timeSigs = ["4/4", "4/4", "4/4"];
  const bass = createTrack({
    name: "Bass",
    instrument: "bass",
    order: 1,
    timeSigs,
    tuning: STANDARD_TUNING,
  });
  bass.measures[0].beats = buildMeasure(0);
  return { ...score, tracks: [...score.tracks, bass] };
}

test("chord changes are counted through the microphone", async ({ openPageWithMicrophone }) => {
  const strums = [
    { timeSec: 0, pitches: [40, 47, 52, 55, 59, 64], durationSec: 0.45 },
    { timeSec: 0.5, pitches: [45, 52, 57, 60, 64], durationSec: 0.45 },
  ];
  const page = await openPageWithMicrophone(
    createPcmAudio(renderPlucks(strums, { durationSec: 1 })),
  );
  await page.goto("/drills");
  await page.getByRole("button", { name: /^Chord changes/ }).click();
  await tapButtons(page, "Start");
  await expect(page.getByRole("group", { name: /^([3-9]|\d\d) clean changes/ })).toBeVisible(
    RUN_TIMEOUT,
  );
});

test("a timing result shows its spread and joins the history", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(STEADY_PLUCKS);
  await openShortTimingDrill(page);
  await tapButtons(page, "Start");
  await expect(getResult(page)).toContainText(/±\d+ ms/, RUN_TIMEOUT);
  await tapButtons(page, "History");
  await expect(page.getByRole("dialog").getByText(/% at 200 BPM/)).toBeVisible();
});

test("the click is not scored when the microphone hears the speaker", async ({ page }) => {
  await page.context().grantPermissions(["microphone"]);
  await page.addInitScript(installSpeakerLoopback, 0.02);
  await openShortTimingDrill(page);
  await tapButtons(page, "Start");
  await expect(getResult(page).getByLabel("Missed: 8")).toBeVisible(RUN_TIMEOUT);
  await expect(page.getByText("No playing was heard")).toBeVisible();
});

test("calibration measures the delay from speaker to microphone", async ({ page }) => {
  await page.context().grantPermissions(["microphone"]);
  await page.addInitScript(installSpeakerLoopback, 0.21);
  await page.goto("/drills/calibration");
  await tapButtons(page, "Start");
  await expect(page.getByRole("group", { name: "Sound delay" })).toContainText(
    /[23]\d\d ms/,
    RUN_TIMEOUT,
  );
});

test("Play along offers to loop the measure that was played wrongly", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(STEADY_PLUCKS);
  const score = buildSong();
  await seedScores(page, [score]);
  await page.goto(`/tabs/${score.id}`);
  await tapButtons(page, "More", "Play along", "Start");
  await getButton(page, /^Loop the weakest measures?, (1–)?2/).click(RUN_TIMEOUT);
  await expect(getButton(page, "Play whole track")).toBeVisible();
  expect((await getScheduledNotes(page)).filter(({ sound }) => sound !== "click")).toEqual([]);
});

test("a custom drill is built from a tab, and listed with the drills", async ({ page }) => {
  await seedScores(page, [buildSong()]);
  await page.goto("/drills");
  await tapButtons(page, /^Custom drills/, "New drill", "Save");
  await expect(page.getByText("Give the drill a name.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Hard bit");
  await tapButtons(
    page,
    /^Type/,
    /^Part of a tab/,
    /^Tab/,
    /^Riff/,
    "Increase First measure",
    "Save",
  );
  await tapButtons(page, /^Hard bit/);
  await expect(getButton(page, "Start")).toBeVisible();
  await tapButtons(page, "Back", "Back");
  await expect(getButton(page, /^Hard bit.*Measures 2–3.*2\/3/)).toBeVisible();
});

test("no link starts a custom drill once the free opens are spent", async ({ page }) => {
  await seedStorage(page, (store) => {
    store.dispatch(saveCustomDrill({ id: "mine", name: "Mine", setup: SHORT_TIMING_SETUP }));
    for (let count = 0; count < 3; count++) store.dispatch(recordToolOpen("customDrills"));
  });
  await page.goto("/drills/play/mine");
  await expect(page.getByText("There is no such drill")).toBeVisible();
  await tapButtons(page, "See all drills", /^Mine/);
  await expect(page.getByRole("dialog")).toContainText("0/3");
  await expect(getButton(page, "Start")).toHaveCount(0);
});
