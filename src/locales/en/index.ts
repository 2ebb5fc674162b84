import about from "./about.json";
import backup from "./backup.json";
import chords from "./chords.json";
import common from "./common.json";
import course from "./course.json";
import drills from "./drills.json";
import editor from "./editor.json";
import files from "./files.json";
import fretboard from "./fretboard.json";
import journal from "./journal.json";
import library from "./library.json";
import metronome from "./metronome.json";
import microphone from "./microphone.json";
import navigation from "./navigation.json";
import neck from "./neck.json";
import neck3d from "./neck3d.json";
import pdf from "./pdf.json";
import practice from "./practice.json";
import pro from "./pro.json";
import settings from "./settings.json";
import staff from "./staff.json";
import stems from "./stems.json";
import storage from "./storage.json";
import theory from "./theory.json";
import transcribe from "./transcribe.json";
import tuner from "./tuner.json";

export default {
  about,
  backup,
  chords,
  common,
  course,
  drills,
  editor,
  files,
  fretboard,
  journal,
  library,
  metronome,
  microphone,
  navigation,
  neck,
  neck3d,
  pdf,
  practice,
  pro,
  settings,
  staff,
  stems,
  storage,
  theory,
  transcribe,
  tuner,
};
