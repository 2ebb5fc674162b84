"""Mixes rendered clips at random and reduces each mixture to per-band statistics."""

import random
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor

from constants import CLIP_LENGTH, FFT_SIZE, HOP_SIZE, INPUT_BIN_COUNT, STEMS
from network import create_band_matrix


class MixSettings(NamedTuple):
    presence_probability: float
    mean_level_db: float
    pan_probability: float


MIX_SETTINGS = {
    "guitar": MixSettings(0.9, -0.5, 0.55),
    "drums": MixSettings(0.9, -0.5, 0.1),
    "bass": MixSettings(0.85, -0.5, 0.05),
    "vocals": MixSettings(0.78, 0.5, 0.15),
    "other": MixSettings(0.45, -3, 0.55),
}
LEVEL_DEVIATION_DB = 3
ALIGNED_PROBABILITY = 0.8
MONO_PROBABILITY = 0.12
EQUALISER_TERM_COUNT = 10
EQUALISER_TERM_DEVIATION_DB = 1.6

WINDOW = torch.hann_window(FFT_SIZE)
# Applied to interleaved (real, imaginary) products, this also sums the two parts.
COMPLEX_BAND_MATRIX = create_band_matrix().repeat_interleave(2, dim=0)
# Bins below this index and bins above it fall in separate bands, so they are pooled separately.
NARROW_BIN_COUNT, NARROW_BAND_COUNT = 192, 128
LOG_FREQUENCIES = torch.log(torch.arange(INPUT_BIN_COUNT) / 3 + 1) / np.log(INPUT_BIN_COUNT / 3)
EQUALISER_BASIS = torch.cos(torch.pi * torch.arange(1, EQUALISER_TERM_COUNT + 1)[:, None] * LOG_FREQUENCIES)


class Batch(NamedTuple):
    """Sufficient statistics for the squared error of any real-valued band mask."""

    power: Tensor  # |mixture|^2: [batch, channel, frame, band]
    cross_power: Tensor  # Re(left * conj(right)): [batch, frame, band]
    correlation: Tensor  # Re(stem * conj(mixture)): [batch, stem, channel, frame, band]
    stem_energy: Tensor  # [batch, stem]


def load_clips(directory: Path, split: str) -> dict[str, np.ndarray]:
    return {stem: np.load(directory / f"{split}-{stem}.npy", mmap_mode="c") for stem in STEMS}


def sum_into_bands(products: Tensor) -> Tensor:
    split = 2 * NARROW_BIN_COUNT
    rows = products.flatten(0, -2)
    narrow = rows[:, :split] @ COMPLEX_BAND_MATRIX[:split, :NARROW_BAND_COUNT]
    wide = rows[:, split:] @ COMPLEX_BAND_MATRIX[split:, NARROW_BAND_COUNT:]
    return torch.cat((narrow, wide), dim=1).unflatten(0, products.shape[:-1])


def compute_stem_spectrum(excerpt: np.ndarray, settings: MixSettings, is_mono: bool) -> Tensor:
    """Applies a random level, pan and equaliser. Returns [channel, frame, interleaved bin]."""
    samples = torch.from_numpy(excerpt).float()
    if random.random() < 0.5:
        samples = samples.flip(0)
    if is_mono:
        samples = samples.mean(dim=0).expand(2, -1)
    elif random.random() < settings.pan_probability:
        angle = torch.tensor(random.triangular(0, torch.pi / 2))
        samples = samples * 2**0.5 * torch.stack((angle.cos(), angle.sin()))[:, None]
    spectrum = torch.fft.rfft(samples.unfold(1, FFT_SIZE, HOP_SIZE) * WINDOW)
    interleaved = torch.view_as_real(spectrum).flatten(-2)[..., : 2 * INPUT_BIN_COUNT]
    equaliser_db = EQUALISER_TERM_DEVIATION_DB * torch.randn(EQUALISER_TERM_COUNT) @ EQUALISER_BASIS
    gains = 10 ** ((equaliser_db + random.gauss(settings.mean_level_db, LEVEL_DEVIATION_DB)) / 20)
    return interleaved * gains.repeat_interleave(2)


def create_example(clips: dict[str, np.ndarray], frame_count: int) -> tuple[Tensor, ...]:
    length = FFT_SIZE + (frame_count - 1) * HOP_SIZE
    is_mono = random.random() < MONO_PROBABILITY

    def choose_excerpt() -> tuple[int, int]:
        return random.randrange(len(clips["guitar"])), random.randrange(CLIP_LENGTH - length)

    shared_excerpt = choose_excerpt()
    spectra = {}
    while len(spectra) < 2:
        for stem, settings in MIX_SETTINGS.items():
            if random.random() < settings.presence_probability:
                index, start = shared_excerpt if random.random() < ALIGNED_PROBABILITY else choose_excerpt()
                excerpt = clips[stem][index, :, start : start + length]
                spectra[stem] = compute_stem_spectrum(excerpt, settings, is_mono)

    mixture = sum(spectra.values())
    power = sum_into_bands(mixture * mixture)
    correlation = torch.zeros(len(STEMS), *power.shape)
    stem_energy = torch.zeros(len(STEMS))
    for stem, spectrum in spectra.items():
        correlation[STEMS.index(stem)] = sum_into_bands(spectrum * mixture)
        stem_energy[STEMS.index(stem)] = spectrum.flatten() @ spectrum.flatten()
    return power, sum_into_bands(mixture[0] * mixture[1]), correlation, stem_energy


def create_batch(clips: dict[str, np.ndarray], batch_size: int, frame_count: int) -> Batch:
    examples = [create_example(clips, frame_count) for _ in range(batch_size)]
    return Batch(*(torch.stack(tensors) for tensors in zip(*examples)))


def compute_error_energy(masks: Tensor, batch: Batch) -> Tensor:
    """Returns |mask * mixture - stem|^2 with shape [batch, stem]."""
    terms = masks * (masks * batch.power[:, None] - 2 * batch.correlation)
    return terms.sum(dim=(2, 3, 4)) + batch.stem_energy
