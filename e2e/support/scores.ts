import type { Page } from "@playwright/test";
import type { Score } from "@/lib/score/types";
import { saveScore } from "@/store/library/thunks";
import { seedStorage } from "./storage";

export function seedScores(page: Page, scores: Score[]): Promise<void> {
  return seedStorage(page, (store) =>
    Promise.all(scores.map((score) => store.dispatch(saveScore(score)))),
  );
}
