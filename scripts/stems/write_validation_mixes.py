"""Writes mixes of the validation clips as <output>/<song>/{mixture,<stem>}.flac at 44.1 kHz.

The layout is the input of `npm run measure -- stems`.
"""

import argparse
import json
import random
from pathlib import Path

import numpy as np
import soundfile
from scipy.signal import resample_poly

from constants import SAMPLE_RATE, STEMS
from effects import apply_pan
from mixtures import MIX_SETTINGS, load_clips

SONG_COUNT = 20
STEM_RMS = 0.02
LEVEL_DEVIATION_DB = 2


def mix_down_stem(clip: np.ndarray, stem: str) -> np.ndarray:
    """Applies a random level and pan, and returns [sample, channel] at twice SAMPLE_RATE."""
    settings = MIX_SETTINGS[stem]
    gain = STEM_RMS * 10 ** (random.gauss(settings.mean_level_db, LEVEL_DEVIATION_DB) / 20)
    position = random.triangular(-1, 1) if random.random() < settings.pan_probability else 0
    return resample_poly(apply_pan(clip.astype(np.float32), position) * gain, 2, 1, axis=1).T


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--clips", type=Path, required=True, help="output of render_clips.py")
    parser.add_argument("--output", type=Path, required=True)
    options = parser.parse_args()

    random.seed(0)
    clips = load_clips(options.clips, "validation")
    scored_stems = STEMS[:-1]
    songs = []
    for index in range(SONG_COUNT):
        # Every second song also has keyboards or other instruments.
        present_stems = STEMS if index % 2 else scored_stems
        tracks = {stem: mix_down_stem(clips[stem][index], stem) for stem in present_stems}
        tracks["mixture"] = sum(tracks.values())
        song_directory = options.output / f"mix-{index:02}"
        song_directory.mkdir(parents=True, exist_ok=True)
        for name, samples in tracks.items():
            soundfile.write(song_directory / f"{name}.flac", samples, 2 * SAMPLE_RATE)
        songs.append({"name": song_directory.name, "scored": scored_stems})
    (options.output / "manifest.json").write_text(json.dumps({"songs": songs}))


if __name__ == "__main__":
    main()
