"""Renders the parts that accompany the guitar, as dry stereo clips."""

import random
from collections.abc import Callable

import numpy as np

import effects
import patterns
import sampler
from patterns import Song
from sources import StemSources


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
    if random.random() < 0.25:
        take = effects.apply_room(take)
    take = effects.apply_filter(take, "highpass", random.uniform(20, 80))
    return render_stereo(lambda: take, double_probability=0, chorus_probability=0.05)


def render_vocals(song: Song, sources: StemSources) -> np.ndarray:
    performance = random.choice(sources.performances)
    is_rap = random.random() < 0.17

    def render_take() -> np.ndarray:
        if is_rap:
            take = sampler.render_rap(performance)
        else:
            take = sampler.render_excerpt_in_key(performance, song.key, max_semitones=4)
        if random.random() < 0.5:
            take = effects.apply_filter(take, "highpass", random.uniform(200, 1200), order=1)
        if random.random() < 0.2:
            take = effects.apply_saturation(take, random.uniform(0.3, 1.2))
        if random.random() < 0.1:
            take = effects.apply_echo(take)
        if random.random() < 0.3:
            take = effects.apply_room(take)
        return effects.apply_filter(take, "highpass", random.uniform(70, 150))

    return render_stereo(render_take, double_probability=0.1, chorus_probability=0.12)


def render_other(song: Song, sources: StemSources) -> np.ndarray:
    composers = (*[patterns.compose_keyboard_chords] * 3, patterns.compose_arpeggio, patterns.compose_melody)

    def render_take() -> np.ndarray:
        if random.random() < 0.25:
            return sampler.render_excerpt_in_key(random.choice(sources.performances), song.key, max_semitones=4)
        instrument = sampler.choose_instrument(sources, soundfont_probability=0.7)
        take = sampler.render_notes(random.choice(composers)(song), instrument)
        if random.random() < 0.4:
            take = effects.apply_filter(take, "highpass", random.uniform(200, 1500), order=1)
        return effects.apply_room(take) if random.random() < 0.3 else take

    return render_stereo(render_take, double_probability=0.15, chorus_probability=0.3)
