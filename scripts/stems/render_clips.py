"""Renders isolated stereo clips of each stem to <output>/<split>-<stem>.npy.

Sequenced clips with the same index share a tempo and a chord progression.
"""

import argparse
import random
from collections.abc import Callable
from pathlib import Path

import numpy as np

import effects
import patterns
import sampler
from constants import CLIP_LENGTH, STEMS
from patterns import Song
from sources import StemSources, load_sources


def render_stereo(
    render_take: Callable[[], np.ndarray], double_probability: float, chorus_probability: float
) -> np.ndarray:
    """Returns two takes panned apart, one take through a chorus, or one centred take."""
    take = effects.normalise_rms(render_take())
    if random.random() < double_probability:
        width = random.uniform(0.3, 1)
        second_take = effects.normalise_rms(render_take()) * random.uniform(0.6, 1)
        return effects.apply_pan(take, -width) + effects.apply_pan(second_take, width)
    if random.random() < chorus_probability:
        return effects.apply_chorus(take)
    return effects.apply_pan(take, 0)


def render_guitar(song: Song, sources: StemSources) -> np.ndarray:
    is_sequenced = bool(sources.recorded_instruments) and random.random() < 0.42
    composers = (*[patterns.compose_strums] * 4, patterns.compose_arpeggio, patterns.compose_melody)

    def render_take() -> np.ndarray:
        if is_sequenced:
            instrument = sampler.choose_instrument(sources, soundfont_probability=0.3)
            take = sampler.render_notes(random.choice(composers)(song), instrument)
        else:
            take = sampler.render_excerpt(random.choice(sources.performances), random.uniform(-2, 3))
        if random.random() < 0.55:
            return effects.apply_amplifier(take)
        return effects.apply_filter(take, "highpass", random.uniform(60, 250))

    return render_stereo(render_take, double_probability=0.35, chorus_probability=0.15)


def render_drums(song: Song, sources: StemSources) -> np.ndarray:
    if sources.recorded_instruments:
        clip = sampler.render_drum_notes(patterns.compose_drums(song), sources)
    else:
        take = sampler.render_excerpt(random.choice(sources.performances), random.uniform(-2, 2))
        clip = effects.apply_pan(take, 0)
    if random.random() < 0.4:
        clip = effects.apply_saturation(clip, random.uniform(0.1, 0.5))
    return effects.apply_filter(clip, "highpass", random.uniform(20, 60))


def render_bass(song: Song, sources: StemSources) -> np.ndarray:
    instrument = sampler.choose_instrument(sources, soundfont_probability=0.35)
    take = sampler.render_notes(patterns.compose_bass(song), instrument)
    if random.random() < 0.3:
        take = effects.apply_saturation(take, random.uniform(0.4, 2.5))
    if random.random() < 0.6:
        take = effects.apply_filter(take, "lowpass", 10 ** random.uniform(2.1, 3.5), random.randint(1, 2))
    take = effects.apply_filter(take, "highpass", random.uniform(20, 80))
    return render_stereo(lambda: take, double_probability=0, chorus_probability=0.05)


def render_vocals(_song: Song, sources: StemSources) -> np.ndarray:
    performance = random.choice(sources.performances)
    is_rap = random.random() < 0.17

    def render_take() -> np.ndarray:
        if is_rap:
            take = sampler.render_rap(performance)
        else:
            take = sampler.render_excerpt(performance, random.uniform(-4, 4))
        if random.random() < 0.5:
            take = effects.apply_filter(take, "highpass", random.uniform(200, 1200), order=1)
        if random.random() < 0.2:
            take = effects.apply_saturation(take, random.uniform(0.3, 1.2))
        return effects.apply_filter(take, "highpass", random.uniform(70, 150))

    return render_stereo(render_take, double_probability=0.1, chorus_probability=0.12)


def render_other(song: Song, sources: StemSources) -> np.ndarray:
    composers = (*[patterns.compose_keyboard_chords] * 3, patterns.compose_arpeggio, patterns.compose_melody)

    def render_take() -> np.ndarray:
        if random.random() < 0.25:
            return sampler.render_excerpt(random.choice(sources.performances), random.uniform(-4, 4))
        instrument = sampler.choose_instrument(sources, soundfont_probability=0.7)
        return sampler.render_notes(random.choice(composers)(song), instrument)

    return render_stereo(render_take, double_probability=0.2, chorus_probability=0.4)


RENDERERS = {
    "guitar": render_guitar,
    "drums": render_drums,
    "bass": render_bass,
    "vocals": render_vocals,
    "other": render_other,
}
REVERB_PROBABILITIES = {"guitar": 0.4, "drums": 0.6, "bass": 0.05, "vocals": 0.55, "other": 0.55}


def render_clip(stem: str, song: Song, sources: StemSources) -> np.ndarray:
    clip = RENDERERS[stem](song, sources)
    if random.random() < 0.5:
        clip = effects.apply_compression(clip)
    if random.random() < REVERB_PROBABILITIES[stem]:
        clip = effects.apply_reverb(clip)
    return effects.normalise_rms(clip)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--recordings", type=Path, required=True, help="<stem>/*.opus and slices.json")
    parser.add_argument("--songs", type=Path, required=True, help="<song>/guitar.ogg")
    parser.add_argument("--soundfonts", type=Path, nargs="+", required=True)
    parser.add_argument("--split", choices=("training", "validation"), required=True)
    parser.add_argument("--stems", choices=STEMS, nargs="+", default=STEMS)
    parser.add_argument("--clip-count", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True)
    options = parser.parse_args()

    random.seed(options.split)
    songs = [patterns.compose_song() for _ in range(options.clip_count)]
    options.output.mkdir(parents=True, exist_ok=True)
    for stem in options.stems:
        random.seed(f"{options.split}-{stem}")
        sources = load_sources(stem, options.recordings, options.songs, options.soundfonts, options.split)
        path = options.output / f"{options.split}-{stem}.npy"
        clips = np.lib.format.open_memmap(path, "w+", np.float16, (len(songs), 2, CLIP_LENGTH))
        for index, song in enumerate(songs):
            clips[index] = render_clip(stem, song, sources)
        print(f"Wrote {path}", flush=True)


if __name__ == "__main__":
    main()
