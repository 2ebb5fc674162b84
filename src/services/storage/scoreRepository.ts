import { z } from "zod";
import { decodeScore, encodeScore } from "@/lib/score/codec";
import { scoreHeaderSchema } from "@/lib/score/schema";
import type { Score } from "@/lib/score/types";
import type { RecordStore } from "./recordStore";

const ENTRY_KEY_PREFIX = "score-entry:";
const BODY_KEY_PREFIX = "score-body:";
const ENTRY_FORMAT_VERSION = 1;

/** What the library lists and searches, stored apart from the score's body. */
export type LibraryEntry = Pick<Score, "id" | "title" | "tuningId" | "createdAt" | "updatedAt">;

const storedEntrySchema = scoreHeaderSchema
  .pick({ id: true, title: true, tuningId: true, createdAt: true, updatedAt: true })
  .extend({ version: z.literal(ENTRY_FORMAT_VERSION) });

export function createLibraryEntry(score: LibraryEntry): LibraryEntry {
  const { id, title, tuningId, createdAt, updatedAt } = score;
  return { id, title, tuningId, createdAt, updatedAt };
}

/** Keeps each score under two keys of its own: its library entry and its body. */
export class ScoreRepository {
  constructor(private readonly recordStore: RecordStore) {}

  /** Reads no body, except to stand in for a corrupt entry. */
  async listEntries(): Promise<{ entries: LibraryEntry[]; unreadableCount: number }> {
    const allKeys = await this.recordStore.listKeys();
    const entryKeys = allKeys.filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
    const records = await this.recordStore.readRecords(entryKeys);

    const entries: LibraryEntry[] = [];
    for (const key of entryKeys) {
      try {
        entries.push(createLibraryEntry(storedEntrySchema.parse(JSON.parse(records[key] ?? ""))));
      } catch {
        const score = await this.readScore(key.slice(ENTRY_KEY_PREFIX.length)).catch(() => null);
        if (score) entries.push(createLibraryEntry(score));
      }
    }
    return { entries, unreadableCount: entryKeys.length - entries.length };
  }

  /** Resolves to null if there is no such score, and rejects if it cannot be read. */
  async readScore(scoreId: string): Promise<Score | null> {
    const bodyKey = BODY_KEY_PREFIX + scoreId;
    const body = (await this.recordStore.readRecords([bodyKey]))[bodyKey];
    return body === null ? null : decodeScore(body);
  }

  /** Resolves to whether the score reached storage; otherwise it is kept and retried. */
  writeScore(score: Score): Promise<boolean> {
    const entry = { version: ENTRY_FORMAT_VERSION, ...createLibraryEntry(score) };
    return this.recordStore.writeRecords(BODY_KEY_PREFIX + score.id, {
      [ENTRY_KEY_PREFIX + score.id]: JSON.stringify(entry),
      [BODY_KEY_PREFIX + score.id]: encodeScore(score),
    });
  }

  removeScore(scoreId: string): Promise<boolean> {
    return this.recordStore.writeRecords(BODY_KEY_PREFIX + scoreId, {
      [ENTRY_KEY_PREFIX + scoreId]: null,
      [BODY_KEY_PREFIX + scoreId]: null,
    });
  }
}
