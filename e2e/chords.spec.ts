import { saveScore } from "@/store/library/thunks";
import { buildScore } from "../test/scoreBuilders";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { getScheduledNotes, getScheduledPitches } from "./support/soundLog";
import { seedStorage } from "./support/storage";

const OPEN_AM_PITCHES = [45, 52, 57, 60, 64];
/** The neck turns one degree per point dragged. */
const QUARTER_TURN_DISTANCE = 90;

const getSearchField = (page) => page.getByRole("textbox", { name: "Search chords" });
const getSelectedVoicing = (page) => page.getByRole("button", { name: /^Voicing/, pressed: true });

test("check 2: a full drag returns the neck to its angle, and Play sounds five strings of Am", async ({
  page,
}) => {
  await page.goto("/chords");
  await expect(getButton(page, "About Am")).toBeVisible();
  const neck = page.getByRole("slider", { name: /^3D neck/ });
  const getAngle = async () => Number(await neck.getAttribute("aria-valuenow"));
  const startAngle = await getAngle();
  const bounds = await neck.boundingBox();
  // The gesture library skips the one move that leaves the element, so no quarter turn ends on it.
  const startX = bounds.x + 40;
  const y = bounds.y + bounds.height / 2;

  await page.mouse.move(startX, y);
  await page.mouse.down();
  for (const quarterCount of [1, 2, 3, 4]) {
    await page.mouse.move(startX + quarterCount * QUARTER_TURN_DISTANCE, y, { steps: 3 });
    await expect.poll(getAngle).toBe((startAngle + quarterCount * 90) % 360);
  }
  await page.mouse.up();
  await getButton(page, "Play").click();

  await expect.poll(() => getScheduledPitches(page)).toEqual(OPEN_AM_PITCHES);
  expect(await getAngle()).toBe(startAngle);
});

test("search suggests chords while typing and explains a failed search", async ({ page }) => {
  await page.goto("/chords");

  await getSearchField(page).fill("f sharp min");
  await expect(getButton(page, "About F♯m")).toBeVisible();
  await getButton(page, "F♯m7").click();
  await expect(getButton(page, "About F♯m7")).toBeVisible();

  await getSearchField(page).fill("H7");
  await expect(page.getByText("No chord matches; try root + quality")).toBeVisible();
});

test("chips choose a chord, and a capo changes its shape but not its sound", async ({ page }) => {
  await page.goto("/chords");
  for (const name of ["Browse", "D", "major", "Done", "Capo: None", "2", "Pick slowly"]) {
    await getButton(page, name).click();
  }

  await expect(getSelectedVoicing(page)).toHaveAccessibleName(
    /muted, fret 3 finger 3, fret 2 finger 2, open/,
  );
  await expect.poll(() => getScheduledPitches(page)).toEqual([50, 54, 57, 62, 66]);
  const [firstNote, secondNote] = await getScheduledNotes(page);
  expect(secondNote.timeSec - firstNote.timeSec).toBeCloseTo(0.4);
});

test("a favourite reopens its voicing in its own tuning", async ({ page }) => {
  await page.goto("/chords?query=G");
  await page.getByRole("button", { name: /^Voicing 3 of/ }).click();
  await getButton(page, "Keep as a favourite").click();
  await getButton(page, "Tuning: Standard").click();
  await page.getByRole("button", { name: /^Drop D/ }).click();
  await getSearchField(page).fill("D5");

  await getButton(page, "Favourites").click();
  await page.getByRole("button", { name: /^G, Standard/ }).click();

  await expect(getButton(page, "Tuning: Standard")).toBeVisible();
  await expect(getSelectedVoicing(page)).toHaveAccessibleName(
    /^Voicing 3 of .* fret 3 finger 1, fret 5 finger 3/,
  );
});

test("a tapped shape is named, and its name opens in the finder", async ({ page }) => {
  await page.goto("/chords");
  await getButton(page, "Name a shape").click();
  for (const position of ["String 5, fret 3,", "String 4, fret 2,", "String 3, fret 3,"]) {
    await page.getByRole("button", { name: position }).click();
  }
  await expect(page.getByRole("heading", { name: "C7", exact: true })).toBeVisible();

  await getButton(page, "Show all voicings").click();

  await expect(getButton(page, "About C7")).toBeVisible();
});

test("the finder opened from the editor inserts a voicing for the track's capo", async ({
  page,
}) => {
  const score = buildScore([[]]);
  score.tracks[0].capo = 2;
  await seedStorage(page, (store) => store.dispatch(saveScore(score)));
  await page.goto(`/tabs/${score.id}`);

  await getButton(page, "Chord Finder").click();
  await getSearchField(page).fill("Bm7");
  await expect(getSelectedVoicing(page)).toHaveAccessibleName(/muted, open, fret 2 finger 2, open/);
  await getButton(page, "Insert into tab").click();

  await expect(getButton(page, "Insert into tab")).toBeHidden();
  await expect(page.getByText("Bm7", { exact: true })).toBeVisible();
});
