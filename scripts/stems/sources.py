"""Loads recorded performances and sampled instruments as mono audio at SAMPLE_RATE."""

import json
import re
import subprocess
import tempfile
from collections import defaultdict
from dataclasses import dataclass, field
from pathlib import Path

import mido
import numpy as np
import soundfile
from scipy.signal import resample_poly

from constants import SAMPLE_RATE
from patterns import Note
from string_model import StringModel

# MIDI note number -> recordings of that note.
Instrument = dict[int, list[np.ndarray]]

VALIDATION_PATTERN = re.compile(
    r"vocadito-3[5-9]|long-[fm]9|02_(Funk|Rock)|Metal madness|-seq-|swagbass"
    r"|wurlitzer|synth-sodium|winds-chorale"
)
# Relative sampling frequency of a performance; files that match no pattern have weight 3.
PERFORMANCE_WEIGHTS = {"vocalset-long": 1, "guitar.ogg": 20, "egset12": 20, "_comp": 5}

SOUNDFONT_PROGRAMS = {
    "guitar": range(24, 31),
    "bass": range(32, 40),
    "drums": (0, 8, 16, 24, 25, 32, 40),
    # The harpsichord (6) and clavinet (7) repeat, because they are the most like a guitar.
    "other": (0, 1, 2, 4, 5, 6, 6, 7, 7, 7, 7, 7, 11, 16, 17, 18, 21, 48, 49, 50, 56, 61, 62, 65, 73, 80, 81, 89, 90),
}
SAMPLE_PITCHES = {
    "guitar": range(40, 85, 4),
    "bass": range(28, 57, 4),
    "drums": (*range(35, 58), 59, 62, 63, 64, 69, 70),
    "other": range(40, 92, 6),
}
MODELLED_INSTRUMENT_COUNTS = {"guitar": 120, "bass": 50}
NOTE_SECONDS = 2.0
NOTE_SPACING_SECONDS = 2.5
MIDI_TICKS_PER_SECOND = 960
DRUM_CHANNEL = 9
ALL_SOUND_OFF = 120


@dataclass
class StemSources:
    performances: list[np.ndarray] = field(default_factory=list)
    recorded_instruments: list[Instrument] = field(default_factory=list)
    soundfont_instruments: list[Instrument] = field(default_factory=list)
    modelled_instruments: list[Instrument] = field(default_factory=list)


def read_mono(path: Path) -> np.ndarray:
    samples, sample_rate = soundfile.read(path, dtype="float32", always_2d=True)
    return resample_poly(samples.mean(axis=1), SAMPLE_RATE, sample_rate)


def slice_instrument(samples: np.ndarray, slices: list) -> Instrument:
    instrument = defaultdict(list)
    for start_seconds, end_seconds, pitch, *_ in slices:
        note = samples[int(start_seconds * SAMPLE_RATE) : int(end_seconds * SAMPLE_RATE)]
        peak = np.abs(note).max()
        if peak > 1e-4:
            instrument[pitch].append(note / peak)
    return dict(instrument)


def render_soundfont_instruments(soundfont: Path, stem: str) -> list[Instrument]:
    """Plays every note of the stem's programs through FluidSynth and slices the recording."""
    channel = DRUM_CHANNEL if stem == "drums" else 0
    note_ticks = int(NOTE_SECONDS * MIDI_TICKS_PER_SECOND)
    gap_ticks = int(NOTE_SPACING_SECONDS * MIDI_TICKS_PER_SECOND) - note_ticks
    track = mido.MidiTrack()
    slices_by_program = defaultdict(list)
    start_seconds = 0.0
    for program in SOUNDFONT_PROGRAMS[stem]:
        track.append(mido.Message("program_change", channel=channel, program=program))
        for pitch in SAMPLE_PITCHES[stem]:
            track += [
                mido.Message("note_on", channel=channel, note=pitch, velocity=100),
                mido.Message("control_change", channel=channel, control=ALL_SOUND_OFF, time=note_ticks),
                mido.Message("note_off", channel=channel, note=pitch, time=gap_ticks),
            ]
            slices_by_program[program].append((start_seconds, start_seconds + NOTE_SECONDS, pitch))
            start_seconds += NOTE_SPACING_SECONDS
    with tempfile.TemporaryDirectory() as directory:
        midi_path, audio_path = Path(directory, "notes.mid"), Path(directory, "notes.wav")
        mido.MidiFile(tracks=[track]).save(midi_path)
        options = ["-niq", "-R0", "-C0", "-O", "float", "-r", str(SAMPLE_RATE), "-F", audio_path]
        subprocess.run(["fluidsynth", *options, soundfont, midi_path], check=True)
        samples = read_mono(audio_path)
    return [slice_instrument(samples, slices) for slices in slices_by_program.values()]


def render_modelled_instrument(stem: str) -> Instrument:
    model = StringModel()
    return {pitch: [model.render_note(pitch), model.render_note(pitch)] for pitch in SAMPLE_PITCHES[stem]}


def is_in_split(name: str, split: str) -> bool:
    return bool(VALIDATION_PATTERN.search(name)) == (split == "validation")


def load_transcriptions(path: Path, split: str) -> list[list[Note]]:
    """Loads the notes of each GuitarSet performance that belongs to `split`."""
    return [
        [Note(onset, offset - onset, pitch, gain=1) for onset, offset, pitch, *_ in clip["notes"]]
        for clip in json.loads(path.read_text())["clips"]
        if is_in_split(clip["name"], split)
    ]


def get_performance_weight(path: Path) -> int:
    return next((weight for text, weight in PERFORMANCE_WEIGHTS.items() if text in path.name), 3)


def load_sources(
    stem: str, recordings_directory: Path, songs_directory: Path, soundfonts: list[Path], split: str
) -> StemSources:
    """Loads the files of `stem` that belong to `split` ("training" or "validation")."""
    slices_by_file = json.loads((recordings_directory / "slices.json").read_text())["files"]
    paths = sorted((recordings_directory / stem).glob("*.opus"))
    if stem == "guitar":
        paths += sorted(songs_directory.glob("*/guitar.ogg"))

    sources = StemSources()
    for path in paths:
        if not is_in_split(str(path), split):
            continue
        slices = slices_by_file.get(f"{stem}/{path.name}")
        if slices and stem != "vocals":
            sources.recorded_instruments.append(slice_instrument(read_mono(path), slices))
        else:
            sources.performances += [read_mono(path)] * get_performance_weight(path)
    if split == "training" and stem in SOUNDFONT_PROGRAMS:
        for soundfont in soundfonts:
            sources.soundfont_instruments += render_soundfont_instruments(soundfont, stem)
        instrument_count = MODELLED_INSTRUMENT_COUNTS.get(stem, 0)
        sources.modelled_instruments = [render_modelled_instrument(stem) for _ in range(instrument_count)]
    return sources
