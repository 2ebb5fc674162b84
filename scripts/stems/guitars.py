"""Renders the guitars of a song. The first guitar sets the tempo and the chords."""

import random

import numpy as np

import effects
import patterns
import sampler
from analysis import analyse_song
from constants import CLIP_LENGTH, SAMPLE_RATE
from patterns import Note, Song
from sources import StemSources

COMPOSER_WEIGHTS = {
    patterns.compose_strums: 5,
    patterns.compose_arpeggio: 1.5,
    patterns.compose_lead: 1.5,
    patterns.compose_riff: 1.5,
}
EFFECT_PROBABILITIES = {
    effects.apply_swept_filter: 0.08,
    effects.apply_amplifier: 0.62,
    effects.apply_tremolo: 0.04,
    effects.apply_echo: 0.1,
    effects.apply_room: 0.5,
}
STAB_PROBABILITY = 0.22
RECORDED_PROBABILITY = 0.52
TRANSCRIBED_PROBABILITY = 0.45
SECOND_GUITAR_PROBABILITY = 0.42
CHORUS_PROBABILITY = 0.12


def compose_part(song: Song) -> list[Note]:
    [compose] = random.choices(list(COMPOSER_WEIGHTS), list(COMPOSER_WEIGHTS.values()))
    return compose(song)


def render_part(notes: list[Note], sources: StemSources) -> np.ndarray:
    humanised_notes = [note._replace(start_seconds=note.start_seconds + random.uniform(0, 0.012)) for note in notes]
    return sampler.render_notes(humanised_notes, sampler.choose_instrument(sources, soundfont_probability=0.25))


def apply_rig(take: np.ndarray) -> np.ndarray:
    for apply_effect, probability in EFFECT_PROBABILITIES.items():
        if random.random() < probability:
            take = apply_effect(take)
    return effects.normalise_rms(effects.apply_filter(take, "highpass", random.triangular(50, 220, 70)))


def render_recorded_takes(sources: StemSources) -> tuple[Song, np.ndarray, np.ndarray]:
    first_take = sampler.render_excerpt(random.choice(sources.performances), random.randint(-3, 4))
    song = analyse_song(first_take)
    if sources.recorded_instruments and random.random() < 0.5:
        return song, first_take, render_part(compose_part(song), sources)
    second_take = sampler.render_excerpt_in_key(random.choice(sources.performances), song.key, max_semitones=3)
    return song, first_take, second_take


def render_sequenced_takes(
    sources: StemSources, transcriptions: list[list[Note]]
) -> tuple[Song, np.ndarray, np.ndarray]:
    if random.random() < TRANSCRIBED_PROBABILITY:
        notes = patterns.extract_excerpt(random.choice(transcriptions))
        first_take = render_part(notes, sources)
        song = analyse_song(first_take)
    else:
        song = patterns.compose_song()
        notes = compose_part(song)
        first_take = render_part(notes, sources)
    is_double_tracked = random.random() < 0.5
    return song, first_take, render_part(notes if is_double_tracked else compose_part(song), sources)


def render_dead_strums(start_times: list[float], sources: StemSources) -> np.ndarray:
    """The thump and scrape of muted strings: low, unrelated pitches and noise that decay quickly."""
    instrument = sampler.choose_instrument(sources, soundfont_probability=0)
    times = effects.get_times(SAMPLE_RATE // 4)
    noise_gain, noise_cutoff_hz = random.uniform(0.2, 1.2), 10 ** random.uniform(2.3, 3.6)
    decay_seconds = random.uniform(0.012, 0.05)
    clip = np.zeros(CLIP_LENGTH, dtype=np.float32)
    for start_seconds in start_times:
        notes = [Note(order * 0.006, 0.25, random.randint(38, 58), 1) for order in range(4)]
        strings = effects.normalise_rms(sampler.render_notes(notes, instrument)[: len(times)])
        noise = effects.apply_filter(effects.create_noise(len(times)), "lowpass", noise_cutoff_hz, order=1)
        strum = (strings + noise_gain * effects.normalise_rms(noise)) * np.exp(-times / decay_seconds)
        sampler.add_sample(clip, strum * random.uniform(0.4, 1), start_seconds)
    return clip


def render_stab_takes(sources: StemSources) -> tuple[Song, np.ndarray, np.ndarray]:
    song = patterns.compose_song()
    stabs = patterns.compose_stabs(song)
    notes = [note for stab in stabs for note in stab]
    chords = effects.normalise_rms(render_part(notes, sources))
    dead_strums = effects.normalise_rms(render_dead_strums([stab[0].start_seconds for stab in stabs], sources))
    return song, chords + random.uniform(0.1, 1.2) * dead_strums, render_part(compose_part(song), sources)


def render_guitars(sources: StemSources, transcriptions: list[list[Note]]) -> tuple[Song, np.ndarray]:
    """Returns a song and the stereo clip of one or two guitars that play it."""
    if sources.recorded_instruments and random.random() < STAB_PROBABILITY:
        song, first_take, second_take = render_stab_takes(sources)
    elif not sources.recorded_instruments or random.random() < RECORDED_PROBABILITY:
        song, first_take, second_take = render_recorded_takes(sources)
    else:
        song, first_take, second_take = render_sequenced_takes(sources, transcriptions)
    first_guitar = apply_rig(first_take)
    if random.random() < SECOND_GUITAR_PROBABILITY:
        width = random.uniform(0.1, 1)
        second_guitar = apply_rig(second_take) * random.uniform(0.5, 1)
        return song, effects.apply_pan(first_guitar, -width) + effects.apply_pan(second_guitar, width)
    if random.random() < CHORUS_PROBABILITY:
        return song, effects.apply_chorus(first_guitar)
    return song, effects.apply_pan(first_guitar, 0)
