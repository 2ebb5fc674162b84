"""Turns notes and recordings into dry clips of CLIP_LENGTH samples."""

import random

import numpy as np

from analysis import choose_transposition
from constants import CLIP_LENGTH, SAMPLE_RATE
from effects import apply_filter, apply_pan, get_times, normalise_rms, read_at_positions
from patterns import KICK, RIMSHOT, Note
from sources import Instrument, StemSources

RELEASE_RAMP = np.linspace(1, 0, 400, dtype=np.float32)
DRUM_HIT_LENGTH = int(1.8 * SAMPLE_RATE)
MODELLED_PROBABILITY = 0.3


def choose_instrument(sources: StemSources, soundfont_probability: float) -> Instrument:
    if sources.modelled_instruments and random.random() < MODELLED_PROBABILITY:
        return random.choice(sources.modelled_instruments)
    if sources.soundfont_instruments and random.random() < soundfont_probability:
        return random.choice(sources.soundfont_instruments)
    return random.choice(sources.recorded_instruments)


def transpose_sample(sample: np.ndarray, semitones: np.ndarray) -> np.ndarray:
    """`semitones` holds the transposition of each output sample."""
    result = read_at_positions(sample, np.cumsum(np.exp2(semitones / 12), dtype=np.float64))
    result[-len(RELEASE_RAMP) :] *= RELEASE_RAMP
    return result


def compute_pitch_curve(note: Note) -> np.ndarray:
    """Returns the offset from `note.pitch` in semitones at each sample, including the release."""
    times = get_times(int(note.duration_seconds * SAMPLE_RATE) + len(RELEASE_RAMP))
    bend = note.bend_semitones * np.maximum(1 - times / random.uniform(0.05, 0.2), 0)
    vibrato = note.vibrato_semitones * np.minimum(times / 0.3, 1) * np.sin(random.uniform(28, 42) * times)
    return vibrato - bend


def add_sample(clip: np.ndarray, sample: np.ndarray, start_seconds: float) -> None:
    start = int(start_seconds * SAMPLE_RATE)
    target = clip[..., start : start + sample.shape[-1]]
    target += sample[..., : target.shape[-1]]


def render_notes(notes: list[Note], instrument: Instrument) -> np.ndarray:
    clip = np.zeros(CLIP_LENGTH, dtype=np.float32)
    # Playing each note from a neighbouring sample shifts the formants, as on another instrument.
    sample_offset = random.uniform(-3, 3)
    for note in notes:
        sample_pitch = min(instrument, key=lambda pitch: abs(pitch - note.pitch - sample_offset))
        semitones = note.pitch - sample_pitch + random.gauss(0, 0.04)
        sample = transpose_sample(random.choice(instrument[sample_pitch]), semitones + compute_pitch_curve(note))
        add_sample(clip, sample * note.gain, note.start_seconds)
    return clip


def synthesise_kick() -> np.ndarray:
    times = get_times(SAMPLE_RATE)
    sweep = random.uniform(50, 250) * np.exp(-times / random.uniform(0.008, 0.04))
    phases = 2 * np.pi * np.cumsum(random.uniform(42, 75) + sweep) / SAMPLE_RATE
    return np.tanh(random.uniform(1, 3) * np.sin(phases) * np.exp(-times / random.uniform(0.03, 0.15)))


def create_drum(pitch: int, sources: StemSources) -> list[np.ndarray]:
    """Returns stereo hits of one drum from a random kit, retuned, damped and panned."""
    kit = choose_instrument(sources, soundfont_probability=0.35)
    while pitch not in kit:
        kit = choose_instrument(sources, soundfont_probability=0.35)
    hits = random.choices(kit[pitch], k=2)
    if pitch == KICK and random.random() < 0.2:
        hits = [synthesise_kick() * 0.6]
    semitones = random.uniform(-3, 4)
    damping = random.choice((0, 0, 4, 12))
    position = random.gauss(0, 0.04) if pitch <= RIMSHOT else random.uniform(-0.7, 0.7)
    hits = [transpose_sample(hit, np.full(DRUM_HIT_LENGTH, semitones)) for hit in hits]
    return [apply_pan(hit * np.exp(-damping * get_times(len(hit))), position) for hit in hits]


def render_drum_notes(notes: list[Note], sources: StemSources) -> np.ndarray:
    drums = {pitch: create_drum(pitch, sources) for pitch in {note.pitch for note in notes}}
    clip = np.zeros((2, CLIP_LENGTH), dtype=np.float32)
    for note in notes:
        add_sample(clip, random.choice(drums[note.pitch]) * note.gain, note.start_seconds)
    return clip


def read_excerpt(performance: np.ndarray, offset: int, semitones: float) -> np.ndarray:
    """Returns a transposed excerpt, looping at the end of `performance`."""
    positions = offset + np.arange(CLIP_LENGTH) * 2 ** (semitones / 12)
    return read_at_positions(performance, positions % (len(performance) - 1))


def render_excerpt(performance: np.ndarray, semitones: float) -> np.ndarray:
    return read_excerpt(performance, random.randrange(len(performance)), semitones)


def render_excerpt_in_key(performance: np.ndarray, key: int, max_semitones: int) -> np.ndarray:
    offset = random.randrange(len(performance))
    semitones = choose_transposition(read_excerpt(performance, offset, 0), key, max_semitones)
    return read_excerpt(performance, offset, semitones)


def render_rap(performance: np.ndarray) -> np.ndarray:
    """Approximates rhythmic speech by joining sung syllables, each with a pitch glide."""
    clip = np.zeros(CLIP_LENGTH, dtype=np.float32)
    semitones = random.uniform(-6, 0)
    noise_floor = 0.3 * performance.std()
    start = 0
    while start < CLIP_LENGTH:
        length = int(random.uniform(0.1, 0.3) * SAMPLE_RATE)
        glide = semitones + np.linspace(random.uniform(-1, 3), random.uniform(-4, 1), length)
        offset = random.randrange(len(performance) - 2 * length)
        syllable = read_at_positions(performance, offset + np.cumsum(2 ** (glide / 12)))
        envelope = np.hanning(length) ** 0.5 / (syllable.std() + noise_floor)
        add_sample(clip, syllable * envelope, start / SAMPLE_RATE)
        start += int(length * (2.5 if random.random() < 0.1 else 0.9))
    presence = normalise_rms(apply_filter(clip, "highpass", 1500, order=1))
    return normalise_rms(clip) + random.uniform(0, 0.8) * presence
