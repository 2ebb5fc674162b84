import { saveScore } from "@/store/library/thunks";
import { seedStorage } from "./storage";

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export async function tapButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export function seedScores(page, scores) {
  return seedStorage(page, (store) =>
    Promise.all(scores.map((score) => store.dispatch(saveScore(score)))),
  );
}

/** Drags with the mouse from the centre of `locator`. */
export async function dragBy(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
  await page.mouse.up();
}
