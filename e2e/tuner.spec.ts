import { saveScore } from "@/store/library/thunks";
import { addCustomTuning } from "@/store/tunings/tuningsSlice";
import { buildScore } from "../test/scoreBuilders";
import { createPcmAudio, createSine, renderPlucks } from "../test/syntheticAudio";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { getScheduledPitches } from "./support/soundLog";
import { seedStorage } from "./support/storage";

const getReading = (page) => page.getByTestId("tuner-reading");
const getAdvice = (page) => page.getByTestId("tuner-advice");

/** Runs in the page: logs each change of advice, so that a slow test cannot miss one. */
function installAdviceLog() {
  window.adviceLog = [];
  new MutationObserver(() => {
    const advice = document.querySelector("[data-testid=tuner-advice] > *")?.textContent;
    if (advice && advice !== window.adviceLog.at(-1)) window.adviceLog.push(advice);
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Runs in the page: feeds the speaker into the microphone, as on a phone. */
function installSpeakerLoopback() {
  let speakerSignal;
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (destination, ...otherArguments) {
    speakerSignal ??= this.context.createGain();
    if (destination instanceof AudioDestinationNode) connect.call(this, speakerSignal);
    if (destination instanceof AudioWorkletNode) connect.call(speakerSignal, destination);
    return connect.call(this, destination, ...otherArguments);
  };
}

async function playLowReferenceTone(page) {
  await getButton(page, "String 6, E2").click();
  await expect.poll(() => getScheduledPitches(page)).toHaveLength(1);
}

async function openNewTuningEditor(page) {
  await page.goto("/tuner");
  await getButton(page, "Tuning: Standard").click();
  await getButton(page, "New tuning").click();
}

test("check 7: a 440 Hz tone reads A4 within 3 cents, offline", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(createPcmAudio(createSine(440, { durationSec: 10 })));
  await page.goto("/tuner");
  // Once the tone has started, no download is in flight and the reading has been cleared.
  await playLowReferenceTone(page);

  await page.context().setOffline(true);
  await getButton(page, "Unlock").click();

  await expect(getReading(page).getByText("A4", { exact: true })).toBeVisible();
  await expect(getReading(page).getByText(/^[+−]?[0-3] cents?$/)).toBeVisible();
});

test("check 9: a denied microphone shows an explanation and a settings link", async ({ page }) => {
  await page.goto("/tuner");
  await expect(page.getByText("This tool needs the microphone")).toBeVisible();
  await getButton(page, "Open settings").click();
  await expect(page.getByRole("heading", { name: "Allow the microphone" })).toBeVisible();
});

test("a flat string is guided up to its note and ticked", async ({ openPageWithMicrophone }) => {
  const plucks = [
    { timeSec: 0.5, pitches: [39], durationSec: 1.2 },
    { timeSec: 1.7, pitches: [39.8], durationSec: 1 },
    { timeSec: 2.7, pitches: [40], durationSec: 3 },
  ];
  const page = await openPageWithMicrophone(
    createPcmAudio(renderPlucks(plucks, { durationSec: 6 })),
  );
  await page.addInitScript(installAdviceLog);

  await page.goto("/tuner");

  await expect(getButton(page, "String 6, E2, tuned")).toBeVisible();
  expect((await page.evaluate(() => window.adviceLog)).join()).toMatch(/Tune up,.*In tune/);
});

test("a locked string stays the target until it is unlocked", async ({
  openPageWithMicrophone,
}) => {
  const page = await openPageWithMicrophone(createPcmAudio(createSine(110, { durationSec: 10 })));
  await page.goto("/tuner");

  await getButton(page, "String 6, E2").click();
  await expect(getAdvice(page)).toHaveText(/Tune down\s*String 6, E2/);
  await getButton(page, "Unlock").click();

  await expect(getAdvice(page)).toHaveText(/In tune\s*String 5, A2/);
});

test("the reference tone is not mistaken for the player", async ({ openPageWithMicrophone }) => {
  const page = await openPageWithMicrophone(createPcmAudio(renderPlucks([], { durationSec: 1 })));
  await page.addInitScript(installAdviceLog);
  await page.addInitScript(installSpeakerLoopback);
  await page.goto("/tuner");

  await getButton(page, "String 5, A2").click();

  await expect
    .poll(() => page.evaluate(() => window.adviceLog))
    .toEqual(["Play a string", "Listen", "Play a string"]);
  expect(await getScheduledPitches(page)).toEqual([45]);
});

test("a custom tuning is refused with each reason", async ({ page }) => {
  const expectReason = (reason) => expect(page.getByText(reason)).toBeVisible();
  await openNewTuningEditor(page);

  await getButton(page, "Save").click();
  await expectReason("Give the tuning a name");
  await page.getByRole("textbox", { name: "Name" }).fill(" drop d ");
  await getButton(page, "Save").click();
  await expectReason("Another tuning already has this name");
  await getButton(page, "Decrease Octave").click({ clickCount: 3 });
  await expectReason("between C0 and B5");
  await getButton(page, "Add string").click({ clickCount: 2 });
  await expectReason("at most 7 strings");
  await getButton(page, "Remove string").click({ clickCount: 4 });
  await expectReason("at least 4 strings");
});

test("a new custom tuning is chosen and survives a restart", async ({ page, context }) => {
  await context.grantPermissions(["microphone"]);
  await openNewTuningEditor(page);

  await page.getByRole("textbox", { name: "Name" }).fill("Low C");
  await getButton(page, "C").click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.reload();

  await expect(getButton(page, "Tuning: Low C")).toBeVisible();
  await expect(getButton(page, "String 6, C2")).toBeVisible();
});

test("deleting a tuning in use names its scores first", async ({ page }) => {
  await seedStorage(page, async ({ dispatch }) => {
    const strings = ["C2", "A2", "D3", "G3", "B3", "E4"];
    dispatch(addCustomTuning({ id: "low-c", name: "Low C", builtIn: false, strings }));
    await dispatch(saveScore(buildScore(undefined, { title: "Slow riff", tuningId: "low-c" })));
  });
  await page.goto("/tuner");
  await getButton(page, "Tuning: Standard").click();
  await getButton(page, "Edit Low C").click();

  await getButton(page, "Delete tuning").click();
  await expect(page.getByText("“Slow riff” will switch to Standard")).toBeVisible();
  await getButton(page, "Delete").click();

  await expect(page.getByText("Deleted “Low C”")).toBeVisible();
  await expect(page.getByText("Your tunings")).toHaveCount(0);
});
