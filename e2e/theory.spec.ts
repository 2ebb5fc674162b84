import { expect, test } from "./support/fixtures";
import { getButton } from "./support/interactions";
import { getScheduledPitches } from "./support/soundLog";

test("tapping a mode maps it on the neck and plays it ascending", async ({ page }) => {
  await page.goto("/theory");
  await getButton(page, /^Modes/).click();

  await getButton(page, /^Dorian/).click();

  await expect(getButton(page, /^String 4, fret 1, marked E♭/)).toBeVisible();
  await expect
    .poll(async () => (await getScheduledPitches(page)).slice(0, 6))
    .toEqual([48, 50, 51, 53, 55, 57]);
});

test("a progression that the user writes steps chord by chord", async ({ page }) => {
  await page.goto("/theory/progressions");
  await getButton(page, "Write your own").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Verse");
  for (const chord of ["Am", "Dm", "G"]) await getButton(page, `Add ${chord}`).click();
  await getButton(page, "Save").click();

  await getButton(page, "Next chord").click();

  await expect(page.getByText("1 bar, then G")).toBeVisible();
  await expect(getButton(page, "String 1, fret 1, marked F")).toBeVisible();
  await expect(getButton(page, "String 6, fret 3, G")).toBeVisible();
});

test("an empty progression is refused with both reasons", async ({ page }) => {
  await page.goto("/theory/progressions/edit");

  await getButton(page, "Save").click();

  await expect(page.getByText("Give the progression a name.")).toBeVisible();
  await expect(page.getByText("Add at least one chord.")).toBeVisible();
});

test("a chord from the circle of fifths opens in the Chord Finder", async ({ page }) => {
  await page.goto("/theory/circle");
  await getButton(page, "F major").click();
  await getButton(page, "B♭, IV").click();

  await getButton(page, "Open in Chord Finder").click();

  await expect(page).toHaveURL(/\/chords\?query=Bb$/);
});

test("a scale found from tapped notes opens on the neck", async ({ page }) => {
  await page.goto("/theory/scale-finder");
  await getButton(page, "Tapped notes").click();
  for (const cell of ["5, fret 0, A", "5, fret 3, C", "4, fret 4, F♯"]) {
    await getButton(page, `String ${cell}`).click();
  }

  await getButton(page, /^A Dorian/).click();

  await expect(getButton(page, "Key: A")).toBeVisible();
  await expect(getButton(page, "Pattern: Dorian")).toBeVisible();
});
