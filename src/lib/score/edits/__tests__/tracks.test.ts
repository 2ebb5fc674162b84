import { buildScore } from "@test/scoreBuilders";
import { BUILT_IN_TUNINGS } from "@/lib/instrument/tuning";
import { addTrack } from "../tracks";

const addBass = (score) => addTrack(score, { name: "Bass", instrument: "bass" }, BUILT_IN_TUNINGS);

test("a 65th track is rejected", () => {
  let score = buildScore();
  while (score.tracks.length < 64) score = addBass(score);
  expect(() => addBass(score)).toThrow("tooManyTracks");
});
