import { COMMANDS_BY_ACTION } from "@/lib/editor/actions";
import { enterDigit } from "@/lib/editor/entry";
import { createAppStore } from "@/store/createAppStore";
import { applyCommand, stepHistory } from "@/store/editor/commands";
import { openScore } from "@/store/editor/openScore";
import { saveScore } from "@/store/library/thunks";
import { createTestServices } from "./createTestServices";
import { buildScore } from "./scoreBuilders";

/** Formats each measure as beats of "string:fret" notes joined by "+"; "r" is a rest, "~" a tie. */
export function formatTrack(track) {
  const formatNote = (note) =>
    `${note.tieFromPrev ? "~" : ""}${note.drumPitch ?? `${note.string}:${note.fret}`}`;
  return track.measures.map((measure) =>
    measure.beats.map((beat) => beat.notes.map(formatNote).join("+") || "r").join(" "),
  );
}

/** Opens `score` in a real store. Callers use fake timers, which hold back the autosave. */
export async function openEditor(score = buildScore([[]])) {
  const services = createTestServices();
  const store = await createAppStore(services);
  await store.dispatch(saveScore(score));
  await store.dispatch(openScore(score.id));
  const runCommand = (command) => store.dispatch(applyCommand(command));

  /** A key is a digit or the name of an action. */
  function pressKey(key) {
    if (key === "undo" || key === "redo") store.dispatch(stepHistory(key));
    else runCommand(COMMANDS_BY_ACTION[key] ?? ((session) => enterDigit(session, key, Date.now())));
  }

  return {
    store,
    services,
    runCommand,
    pressKeys: (...keys) => keys.forEach(pressKey),
    getSession: () => store.getState().editor,
    getTab: (trackIndex = 0) => formatTrack(store.getState().editor.score.tracks[trackIndex]),
  };
}
