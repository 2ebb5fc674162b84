import { nanoid } from "nanoid/non-secure";

/** Creates a random id that is safe in a URL, a storage key and a file name. */
export function createId(): string {
  return nanoid();
}
