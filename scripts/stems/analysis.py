"""Estimates the tempo and harmony of a recording, so that other parts can follow it.

In real songs the parts share onsets and partials. A network trained on unrelated parts learns to
separate them by those differences, and then fails on real songs.
"""

import random

import numpy as np

from constants import FFT_SIZE, SAMPLE_RATE
from patterns import MAJOR_SCALE, Song

ANALYSIS_HOP_SIZE = 256
FRAME_SECONDS = ANALYSIS_HOP_SIZE / SAMPLE_RATE
STEPS_PER_CHORD = 8
# The resolution of a pitch-class profile. Singers are not tuned to A = 440 Hz.
DIVISIONS_PER_SEMITONE = 5
PROFILE_SIZE = 12 * DIVISIONS_PER_SEMITONE
CANDIDATE_STEP_SECONDS = 15 / np.arange(80, 170, 0.5)


def compute_pitch_profile(signal: np.ndarray) -> np.ndarray:
    """Returns the spectral power between 80 Hz and 1.5 kHz by pitch class; index 0 is C."""
    power = np.abs(np.fft.rfft(signal * np.hanning(len(signal)))) ** 2
    frequencies = np.fft.rfftfreq(len(signal), 1 / SAMPLE_RATE)
    is_in_range = (frequencies > 80) & (frequencies < 1500)
    pitches = 69 + 12 * np.log2(frequencies[is_in_range] / 440)
    indices = np.round(pitches * DIVISIONS_PER_SEMITONE).astype(np.int64) % PROFILE_SIZE
    return np.bincount(indices, power[is_in_range], PROFILE_SIZE)


def compute_chroma(signal: np.ndarray) -> np.ndarray:
    centred_profile = np.roll(compute_pitch_profile(signal), DIVISIONS_PER_SEMITONE // 2)
    return np.sqrt(centred_profile.reshape(12, DIVISIONS_PER_SEMITONE).sum(axis=1))


def estimate_chord(signal: np.ndarray) -> tuple[int, int]:
    """Returns the root's pitch class and the third's interval."""
    chroma = compute_chroma(signal)

    def score_chord(chord: tuple[int, int]) -> float:
        root, third = chord
        return 1.3 * chroma[root] + 0.8 * chroma[(root + third) % 12] + chroma[(root + 7) % 12]

    return max(((root, third) for root in range(12) for third in (3, 4)), key=score_chord)


def estimate_key(signal: np.ndarray) -> int:
    chroma = compute_chroma(signal)
    return max(range(12), key=lambda key: np.roll(chroma, -key)[list(MAJOR_SCALE)].sum())


def estimate_grid(signal: np.ndarray) -> tuple[float, float]:
    """Returns the sixteenth-note duration and the time of the first eighth note, in seconds."""
    frame_size = FFT_SIZE // 4
    frames = np.lib.stride_tricks.sliding_window_view(signal, frame_size)[::ANALYSIS_HOP_SIZE]
    magnitudes = np.sqrt(np.abs(np.fft.rfft(frames * np.hanning(frame_size))))
    flux = np.maximum(np.diff(magnitudes, axis=0), 0).sum(axis=1)
    times = (np.arange(len(flux)) + 1.5) * FRAME_SECONDS
    eighth_note_phases = np.pi * times / CANDIDATE_STEP_SECONDS[:, None]
    periodicities = np.exp(1j * eighth_note_phases) @ (flux - flux.mean())
    best_index = np.abs(periodicities).argmax()
    step_seconds = float(CANDIDATE_STEP_SECONDS[best_index])
    return step_seconds, float(np.angle(periodicities[best_index]) % (2 * np.pi) / np.pi * step_seconds)


def analyse_song(signal: np.ndarray) -> Song:
    step_seconds, offset_seconds = estimate_grid(signal)
    key = estimate_key(signal)
    chord_length = int(STEPS_PER_CHORD * step_seconds * SAMPLE_RATE)
    starts = range(int(offset_seconds * SAMPLE_RATE), len(signal) - FFT_SIZE, chord_length)
    chords = [estimate_chord(signal[start : start + chord_length]) for start in starts]
    return Song(
        step_seconds=step_seconds,
        offset_seconds=offset_seconds,
        swing=0,
        key=key,
        chords=[((root - key) % 12, third) for root, third in chords],
        steps_per_chord=STEPS_PER_CHORD,
    )


def choose_transposition(signal: np.ndarray, key: int, max_semitones: int) -> float:
    """Returns one of the transpositions, in semitones, that best fit `signal` to the major `key`."""
    profile = np.sqrt(compute_pitch_profile(signal))
    scale_indices = (key + np.array(MAJOR_SCALE)) % 12 * DIVISIONS_PER_SEMITONE
    shifts = range(-max_semitones * DIVISIONS_PER_SEMITONE, max_semitones * DIVISIONS_PER_SEMITONE + 1)
    best_shifts = sorted(shifts, key=lambda shift: np.roll(profile, shift)[scale_indices].sum())[-3:]
    return random.choice(best_shifts) / DIVISIONS_PER_SEMITONE
