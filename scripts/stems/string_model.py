"""Modal synthesis of electric guitars and basses, which adds timbres that the recordings lack."""

import random

import numpy as np

from constants import SAMPLE_RATE
from effects import apply_filter, create_noise, get_times

NOTE_LENGTH = 2 * SAMPLE_RATE
MAX_PARTIAL_COUNT = 48
MAX_PARTIAL_HZ = 7000


class StringModel:
    """A plucked string and a magnetic pickup with random parameters."""

    def __init__(self) -> None:
        self.pluck_position = random.uniform(0.08, 0.25)
        self.pickup_position = random.uniform(0.05, 0.26)
        self.spectral_slope = random.uniform(0.6, 1.5)
        self.inharmonicity = 10 ** random.uniform(-5.2, -4)
        self.base_decay_rate = 10 ** random.uniform(-0.4, 0.5)
        self.decay_rate_per_khz = 10 ** random.uniform(-0.3, 0.7)
        self.resonance_hz = random.uniform(2000, 5000)
        self.resonance_quality = random.uniform(0.8, 3)
        self.pick_noise_gain = random.uniform(0.02, 0.25)

    def compute_amplitudes(self, harmonics: np.ndarray, frequencies: np.ndarray) -> np.ndarray:
        # Fretting shortens the string, which moves the pluck and the pickup towards its middle.
        length_ratio = 2 ** (random.uniform(0, 10) / 12)
        pluck = np.sin(np.pi * harmonics * self.pluck_position * length_ratio)
        pickup = np.sin(np.pi * harmonics * self.pickup_position * length_ratio)
        ratios = frequencies / self.resonance_hz
        resonance = 1 / np.hypot(1 - ratios**2, ratios / self.resonance_quality)
        variation = 10 ** (create_noise(len(harmonics)) * 2 / 20)
        return pluck * pickup * resonance * variation / harmonics**self.spectral_slope

    def render_note(self, pitch: int) -> np.ndarray:
        fundamental_hz = 440 * 2 ** ((pitch - 69) / 12)
        harmonics = np.arange(1, min(MAX_PARTIAL_COUNT, int(MAX_PARTIAL_HZ / fundamental_hz)) + 1)
        frequencies = fundamental_hz * harmonics * np.sqrt(1 + self.inharmonicity * harmonics**2)
        times = get_times(NOTE_LENGTH)
        # The extra tension of a hard pluck starts the note sharp.
        warped_times = times + random.uniform(0, 0.0008) * (1 - np.exp(-8 * times))
        note = np.zeros(NOTE_LENGTH, dtype=np.float32)
        amplitudes = self.compute_amplitudes(harmonics, frequencies)
        for frequency, amplitude in zip(frequencies.tolist(), amplitudes.tolist()):
            decay_rate = (self.base_decay_rate + self.decay_rate_per_khz * frequency / 1000) * random.uniform(0.7, 1.4)
            beating = 1 + random.uniform(0, 0.35) * np.cos(random.uniform(1, 12) * times)
            envelope = amplitude * beating * np.exp(-np.minimum(decay_rate * times, 20))
            note += envelope * np.sin(2 * np.pi * frequency * warped_times)
        note /= np.abs(note).max()
        pick_noise = apply_filter(create_noise(NOTE_LENGTH), "lowpass", self.resonance_hz)
        return note + self.pick_noise_gain * pick_noise * np.exp(-np.minimum(90 * times, 20))
