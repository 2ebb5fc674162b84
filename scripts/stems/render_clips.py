"""Renders isolated stereo clips of each stem to <output>/<split>-<stem>.npy.

Clips with the same index share a key. Their sequenced parts also share a tempo and chords.
"""

import argparse
import multiprocessing
import os
import random
from pathlib import Path

import numpy as np

import accompaniment
import effects
from constants import CLIP_LENGTH, STEMS
from guitars import render_guitars
from patterns import Note
from sources import StemSources, load_sources, load_transcriptions

REVERB_PROBABILITIES = {"guitar": 0.35, "drums": 0.6, "bass": 0.05, "vocals": 0.5, "other": 0.5}


def apply_mix_effects(clip: np.ndarray, stem: str) -> np.ndarray:
    if random.random() < 0.5:
        clip = effects.apply_compression(clip)
    if random.random() < REVERB_PROBABILITIES[stem]:
        clip = effects.apply_reverb(clip)
    return effects.normalise_rms(clip)


def render_song(sources: dict[str, StemSources], transcriptions: list[list[Note]]) -> dict[str, np.ndarray]:
    song, guitars = render_guitars(sources["guitar"], transcriptions)
    dry_clips = {
        "guitar": guitars,
        "drums": accompaniment.render_drums(song, sources["drums"]),
        "bass": accompaniment.render_bass(song, sources["bass"]),
        "vocals": accompaniment.render_vocals(song, sources["vocals"]),
        "other": accompaniment.render_other(song, sources["other"]),
    }
    return {stem: apply_mix_effects(clip, stem) for stem, clip in dry_clips.items()}


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recordings", type=Path, required=True, help="<stem>/*.opus and slices.json")
    parser.add_argument("--transcriptions", type=Path, required=True, help="GuitarSet's notes as JSON")
    parser.add_argument("--songs", type=Path, required=True, help="<song>/guitar.ogg")
    parser.add_argument("--soundfonts", type=Path, nargs="+", required=True)
    parser.add_argument("--split", choices=("training", "validation"), required=True)
    parser.add_argument("--clip-count", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    split = options.split
    random.seed(split)
    sources = {stem: load_sources(stem, options.recordings, options.songs, options.soundfonts, split) for stem in STEMS}
    transcriptions = load_transcriptions(options.transcriptions, split)
    options.output.mkdir(parents=True, exist_ok=True)
    shape = (options.clip_count, 2, CLIP_LENGTH)
    clips = {
        stem: np.lib.format.open_memmap(options.output / f"{split}-{stem}.npy", "w+", np.float16, shape)
        for stem in STEMS
    }

    def write_songs(indices: np.ndarray) -> None:
        for index in indices:
            random.seed(f"{split}-{index}")
            for stem, clip in render_song(sources, transcriptions).items():
                clips[stem][index] = clip

    # Forked processes share the loaded sources and the memory-mapped outputs.
    processes = [
        multiprocessing.get_context("fork").Process(target=write_songs, args=(indices,))
        for indices in np.array_split(range(options.clip_count), os.cpu_count())
    ]
    for process in processes:
        process.start()
    for process in processes:
        process.join()
        if process.exitcode != 0:
            raise RuntimeError(f"Rendering process {process.pid} exited with code {process.exitcode}")


if __name__ == "__main__":
    main()
