"""Randomised studio effects. Mono signals have shape [samples], stereo signals [2, samples]."""

import random

import numpy as np
from scipy.ndimage import uniform_filter1d
from scipy.signal import butter, fftconvolve, firwin2, istft, sosfilt, stft

from constants import SAMPLE_RATE


def normalise_rms(signal: np.ndarray) -> np.ndarray:
    return (signal / (np.sqrt(np.mean(signal**2)) + 1e-6)).astype(np.float32)


def get_times(length: int) -> np.ndarray:
    return np.arange(length, dtype=np.float32) / SAMPLE_RATE


def create_noise(*shape: int) -> np.ndarray:
    return np.random.default_rng(random.getrandbits(32)).standard_normal(shape, dtype=np.float32)


def read_at_positions(signal: np.ndarray, positions: np.ndarray) -> np.ndarray:
    """Resamples by linear interpolation; `positions` past the end of `signal` are dropped."""
    positions = positions[positions < len(signal) - 1]
    indices = positions.astype(np.int64)
    fractions = (positions - indices).astype(np.float32)
    return signal[indices] * (1 - fractions) + signal[indices + 1] * fractions


def apply_filter(signal: np.ndarray, kind: str, cutoff_hz: float, order: int = 2) -> np.ndarray:
    sections = butter(order, cutoff_hz, kind, fs=SAMPLE_RATE, output="sos")
    return sosfilt(sections, signal + 1e-9).astype(np.float32)  # The offset avoids denormals.


def apply_saturation(signal: np.ndarray, drive: float) -> np.ndarray:
    bias = random.uniform(0, 0.3)
    return np.tanh(normalise_rms(signal) * drive + bias) - float(np.tanh(bias))


def apply_amplifier(signal: np.ndarray) -> np.ndarray:
    """Pre-emphasis, clipping from clean to high gain, then a resonant speaker cabinet."""
    signal = apply_filter(signal, "highpass", random.uniform(100, 1200), order=1)
    signal = apply_saturation(signal, 10 ** random.uniform(-0.7, 1.4))
    frequencies = np.concatenate(([0], np.geomspace(80, 10000, 30), [SAMPLE_RATE / 2]))
    roll_off = 1 / np.sqrt(1 + (frequencies / random.uniform(2800, 6500)) ** 8)
    bass_boost_db = random.uniform(0, 12) / (1 + (frequencies / random.uniform(150, 600)) ** 2)
    gains = roll_off * 10 ** ((bass_boost_db + create_noise(32) * 3) / 20)
    cabinet = firwin2(255, frequencies, gains, fs=SAMPLE_RATE)
    signal = fftconvolve(signal, cabinet.astype(np.float32), mode="same")
    return apply_filter(signal, "highpass", random.uniform(60, 140))


def apply_compression(signal: np.ndarray) -> np.ndarray:
    signal = normalise_rms(signal)
    power = np.atleast_2d(signal**2).mean(axis=0)
    envelope = uniform_filter1d(power, int(random.uniform(0.03, 0.2) * SAMPLE_RATE))
    return signal * np.maximum(envelope, random.uniform(0.05, 0.6)) ** -random.uniform(0.15, 0.42)


def apply_chorus(signal: np.ndarray) -> np.ndarray:
    """Turns mono into stereo with a differently modulated delay in each channel."""
    phases = 2 * np.pi * random.uniform(0.3, 2) * get_times(len(signal))
    dry_gain = random.uniform(0.3, 2)
    channels = []
    for modulation in (np.sin(phases), np.cos(phases)):
        delays = (random.uniform(0.008, 0.025) + 0.001 * modulation) * SAMPLE_RATE
        positions = np.maximum(np.arange(len(signal)) - delays, 0)
        channels.append(dry_gain * signal + read_at_positions(signal, positions))
    return np.stack(channels)


def apply_swept_filter(signal: np.ndarray) -> np.ndarray:
    """A wah (one moving resonance) or a phaser (moving notches)."""
    frequencies, times, spectrum = stft(signal, SAMPLE_RATE, nperseg=512)
    sweep_octaves = np.sin(2 * np.pi * (random.uniform(0.3, 3) * times + random.random()))
    octaves = np.log2((frequencies[:, None] + 1) / random.uniform(600, 1100)) - sweep_octaves
    gains = 1 / np.hypot(1, 4 * octaves) if random.random() < 0.5 else 1.2 + np.cos(4 * octaves)
    return istft(spectrum * gains, SAMPLE_RATE)[1][: len(signal)].astype(np.float32)


def apply_tremolo(signal: np.ndarray) -> np.ndarray:
    phases = 2 * np.pi * random.uniform(3, 8) * get_times(len(signal))
    return signal * (1 + random.uniform(0.2, 0.7) * np.sin(phases))


def apply_echo(signal: np.ndarray) -> np.ndarray:
    delay = int(random.uniform(0.07, 0.45) * SAMPLE_RATE)
    feedback = random.uniform(0.15, 0.45)
    return sum(feedback**index * np.pad(signal, (index * delay, 0))[: len(signal)] for index in range(4))


def apply_room(signal: np.ndarray) -> np.ndarray:
    """The early reflections that a close microphone picks up."""
    times = get_times(int(0.12 * SAMPLE_RATE))
    response = create_noise(len(times)) * np.exp(-times / random.uniform(0.004, 0.04))
    response *= 10 ** (random.uniform(-16, -3) / 20) / np.linalg.norm(response)
    return signal + fftconvolve(signal, response)[: len(signal)]


def apply_reverb(stereo: np.ndarray) -> np.ndarray:
    decay_seconds = 10 ** random.uniform(-0.7, 0.3)
    times = get_times(int(decay_seconds * 0.7 * SAMPLE_RATE))
    response = create_noise(2, len(times)) * 10 ** (-3 * times / decay_seconds)
    response[:, : int(random.uniform(0.003, 0.03) * SAMPLE_RATE)] = 0
    response /= np.sqrt(np.sum(response**2) / 2)
    response = apply_filter(response, "lowpass", random.uniform(2000, 9000), order=1)
    wet = fftconvolve(stereo, response, axes=1)[:, : stereo.shape[1]]
    return stereo + wet * 10 ** (random.uniform(-20, -4) / 20)


def apply_pan(signal: np.ndarray, position: float) -> np.ndarray:
    """Constant-power pan; `position` runs from -1 (left) to 1 (right)."""
    angle = (position + 1) * np.pi / 4
    return np.array([[np.cos(angle)], [np.sin(angle)]], dtype=np.float32) * signal
