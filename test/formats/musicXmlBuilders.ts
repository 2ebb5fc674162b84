export const STANDARD_STRINGS = ["E2", "A2", "D3", "G3", "B3", "E4"];

function buildPitchFields(pitchName, prefix = "") {
  const [, step, sharp, octave] = /^([A-G])(#?)(\d)$/.exec(pitchName);
  const alter = sharp ? `<${prefix}alter>1</${prefix}alter>` : "";
  return `<${prefix}step>${step}</${prefix}step>${alter}<${prefix}octave>${octave}</${prefix}octave>`;
}

/** `quarterCount` is the duration, because `buildMusicXml` has one division to a quarter note. */
export function buildNote(pitchName, quarterCount = 1, children = "") {
  const sound = pitchName ? `<pitch>${buildPitchFields(pitchName)}</pitch>` : "<rest/>";
  return `<note>${sound}<duration>${quarterCount}</duration>${children}</note>`;
}

export function buildPosition(string, fret, technical = "", notations = "") {
  const position = `<string>${string}</string><fret>${fret}</fret>`;
  return `<notations>${notations}<technical>${position}${technical}</technical></notations>`;
}

export function buildTabAttributes(strings = STANDARD_STRINGS, staffNumber = 1) {
  const tunings = strings.map(
    (pitchName, index) =>
      `<staff-tuning line="${index + 1}">${buildPitchFields(pitchName, "tuning-")}</staff-tuning>`,
  );
  return `<attributes><clef number="${staffNumber}"><sign>TAB</sign></clef>
    <staff-details number="${staffNumber}">${tunings.join("")}</staff-details></attributes>`;
}

/** Builds a partwise score in 4/4. A part is `{ measures, name?, program? }`. */
export function buildMusicXml(parts, { title = "Study", encoding = "UTF-8" } = {}) {
  const scoreParts = parts.map(({ name = "Guitar", program = 26 }, index) => {
    const instrument = `<midi-instrument id="I${index}"><midi-program>${program}</midi-program></midi-instrument>`;
    return `<score-part id="P${index}"><part-name>${name}</part-name>${instrument}</score-part>`;
  });
  const partElements = parts.map(({ measures }, partIndex) => {
    const measureElements = measures.map(
      (content, index) =>
        `<measure number="${index + 1}"><attributes><divisions>1</divisions></attributes>${content}</measure>`,
    );
    return `<part id="P${partIndex}">${measureElements.join("\n")}</part>`;
  });
  return `<?xml version="1.0" encoding="${encoding}"?>
<score-partwise><movement-title>${title}</movement-title>
<part-list>${scoreParts.join("")}</part-list>${partElements.join("")}</score-partwise>`;
}
