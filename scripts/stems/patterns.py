"""Composes random parts that share a tempo and a chord progression."""

import random
from dataclasses import dataclass
from typing import NamedTuple

from constants import CLIP_SECONDS

KICK, SIDE_STICK, SNARE, CLAP, RIMSHOT = 36, 37, 38, 39, 40
CLOSED_HAT, OPEN_HAT, CRASH, RIDE = 42, 46, 49, 51
TOMS = (41, 45, 48)
PERCUSSION = (54, 56, 62, 63, 64, 69, 70)
# (root, third) of each diatonic triad, in semitones.
DIATONIC_CHORDS = ((0, 4), (2, 3), (4, 3), (5, 4), (7, 4), (9, 3))
PENTATONIC_SCALE = (0, 2, 4, 7, 9)
MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
MUTED_STRUM_SECONDS = 0.012


class Note(NamedTuple):
    start_seconds: float
    duration_seconds: float
    pitch: int
    gain: float
    # The note glides to `pitch` from this many semitones below it.
    bend_semitones: float = 0
    vibrato_semitones: float = 0


@dataclass
class Song:
    """A grid of sixteenth-note steps."""

    step_seconds: float
    offset_seconds: float
    swing: float
    key: int
    chords: list[tuple[int, int]]
    steps_per_chord: int

    @property
    def step_count(self) -> int:
        return int(CLIP_SECONDS / self.step_seconds)

    def get_start_seconds(self, step: int) -> float:
        grid_seconds = self.offset_seconds + (step + self.swing * (step % 2)) * self.step_seconds
        return max(0, grid_seconds + random.gauss(0, 0.009))

    def get_chord(self, step: int, lowest_pitch: int) -> tuple[int, int]:
        """Returns the root's pitch in the octave from `lowest_pitch`, and the third's interval."""
        root, third = self.chords[step // self.steps_per_chord % len(self.chords)]
        return lowest_pitch + (self.key + root - lowest_pitch) % 12, third


def compose_song() -> Song:
    return Song(
        step_seconds=15 / random.uniform(70, 180),
        offset_seconds=0,
        swing=random.choice((0, 0, 0, 0.15, 0.3)),
        key=random.randrange(12),
        chords=random.choices(DIATONIC_CHORDS, k=4),
        steps_per_chord=random.choice((8, 16, 16, 32)),
    )


def compose_rhythm(song: Song, step_lengths: tuple[int, ...]) -> list[tuple[int, float]]:
    """Returns (step, duration_seconds) pairs that repeat a random motif."""
    legato = random.choice((1, 1, 1, 0.9, 0.7, 0.5))
    motif = random.choices(step_lengths, k=6)
    rhythm, step = [], 0
    while step < song.step_count:
        length = motif[len(rhythm) % len(motif)]
        rhythm.append((step, length * song.step_seconds * legato))
        step += length
    rest_probability = random.choice((0, 0, 0.1, 0.3))
    return rhythm[:1] + [event for event in rhythm[1:] if random.random() > rest_probability]


def compose_drums(song: Song) -> list[Note]:
    kick_steps = {0, *random.sample((2, 3, 4, 6, 7, 8, 8, 10, 11, 12, 14), random.randint(1, 5))}
    snare_steps = random.choice(((4, 12), (4, 12), (4, 12), (8,), (2, 6, 10, 14), (4, 7, 12)))
    snare = random.choice((SNARE, SNARE, SNARE, SNARE, RIMSHOT, RIMSHOT, SIDE_STICK, CLAP))
    cymbal = random.choice((CLOSED_HAT, CLOSED_HAT, CLOSED_HAT, OPEN_HAT, OPEN_HAT, RIDE, CRASH))
    cymbal_interval = random.choice((1, 2, 2, 2, 4))
    snare_gain, cymbal_gain = random.uniform(0.5, 1.5), random.uniform(0.08, 0.5)
    percussion = random.choice(PERCUSSION) if random.random() < 0.2 else None
    fill_start = random.randrange(song.step_count * 2)
    notes = []
    for step in range(song.step_count):
        hits = []
        if step % 16 in kick_steps:
            hits.append((KICK, 1.0))
        if fill_start <= step < fill_start + 6:
            hits.append((random.choice((SNARE, *TOMS)), 0.8))
        elif step % 16 in snare_steps:
            hits.append((snare, snare_gain))
        elif random.random() < 0.07:
            hits.append((SNARE, 0.25))
        if step % cymbal_interval == 0:
            hits.append((cymbal, cymbal_gain))
        if step % 16 == 0 and random.random() < 0.25:
            hits.append((CRASH, 0.5))
        if percussion and random.random() < 0.5:
            hits.append((percussion, 0.25))
        for pitch, gain in hits:
            notes.append(Note(song.get_start_seconds(step), 2, pitch, gain * random.uniform(0.7, 1)))
    return notes


def compose_bass(song: Song) -> list[Note]:
    lengths = random.choice(((2,), (2,), (4,), (2, 4, 6), (1, 1, 2, 3), (4, 8), (8, 16), (1, 2, 4)))
    lowest_pitch = random.randint(26, 36)
    root_probability = random.choice((1, 0.7, 0.4))
    notes = []
    for step, duration in compose_rhythm(song, lengths):
        pitch, third = song.get_chord(step, lowest_pitch)
        if random.random() > root_probability:
            pitch += random.choice((third, 5, 7, 7, 10, 12, 12))
        slide = random.choice((-2, 1, 2)) if random.random() < 0.06 else 0
        notes.append(Note(song.get_start_seconds(step), duration, pitch, random.uniform(0.7, 1), slide))
    return notes


def compose_strums(song: Song) -> list[Note]:
    lengths = random.choice(((2,), (2, 2, 4), (1, 1, 2), (1, 2, 3), (4, 6, 8), (8, 16)))
    strings = random.choice((slice(0, 2), slice(0, 3), slice(0, 6), slice(0, 6), slice(2, 6), slice(3, 6)))
    string_delay_seconds = random.uniform(0.002, 0.012)
    mute_probability = random.choice((0, 0, 0.15, 0.5))
    lowest_pitch = random.choice((38, 40, 40, 45))
    octave_or_seventh = random.choice((12, 12, 12, 10))
    notes = []
    for index, (step, duration) in enumerate(compose_rhythm(song, lengths)):
        root, third = song.get_chord(step, lowest_pitch)
        intervals = (0, 7, octave_or_seventh, 12 + third, 19, 24)[strings]
        sounding_seconds = MUTED_STRUM_SECONDS if random.random() < mute_probability else duration
        start_seconds, gain = song.get_start_seconds(step), random.uniform(0.6, 1)
        for order, interval in enumerate(reversed(intervals) if index % 2 else intervals):
            onset = start_seconds + order * string_delay_seconds
            notes.append(Note(onset, sounding_seconds, root + interval, gain * random.uniform(0.6, 1)))
    return notes


def compose_stab_rhythm(song: Song) -> list[tuple[int, float]]:
    """Returns the (step, duration_seconds) pairs of short chords between rests, as in funk and reggae."""
    period = random.choice((4, 8, 8, 16))
    motif_steps = random.sample(range(period), random.randint(max(1, period // 4), period * 5 // 8))
    duration_by_step = {step: random.choice((0.02, 0.05, 0.08, 0.13)) for step in motif_steps}
    return [
        (step, duration_by_step[step % period] * random.choice((0.8, 1, 1, 1, 1.2, 2)))
        for step in range(song.step_count)
        if step % period in duration_by_step
    ]


def compose_stabs(song: Song) -> list[list[Note]]:
    lowest_pitch = random.randint(43, 57)
    extensions = random.sample((0, 7, 10, 12, 14, 19), random.randint(2, 4))
    string_delay_seconds = random.uniform(0.002, 0.009)
    stabs = []
    for step, duration in compose_stab_rhythm(song):
        root, third = song.get_chord(step, lowest_pitch)
        start_seconds = song.get_start_seconds(step)
        notes = []
        for order, interval in enumerate(sorted((12 + third, *extensions), reverse=bool(step % 2))):
            onset = start_seconds + order * string_delay_seconds
            notes.append(Note(onset, duration, root + interval, random.uniform(0.4, 1)))
        stabs.append(notes)
    return stabs


def compose_keyboard_chords(song: Song) -> list[Note]:
    lengths = random.choice(((16,), (8, 16), (8,), (4,), (2, 4, 6), (1, 2, 3)))
    lowest_pitch = random.randint(50, 68)
    has_left_hand = random.random() < 0.4
    notes = []
    for step, duration in compose_rhythm(song, lengths):
        root, third = song.get_chord(step, lowest_pitch)
        intervals = (0, third, random.choice((-5, 7)), -12 if has_left_hand else 12)
        for interval in intervals:
            notes.append(Note(song.get_start_seconds(step), duration, root + interval, random.uniform(0.6, 1)))
    return notes


def compose_arpeggio(song: Song) -> list[Note]:
    lowest_pitch = random.randint(40, 55)
    notes = []
    for step, duration in compose_rhythm(song, random.choice(((2,), (1, 2), (2, 4)))):
        root, third = song.get_chord(step, lowest_pitch)
        pitch = root + random.choice((0, 7, 12, 12 + third, 19, 24))
        notes.append(Note(song.get_start_seconds(step), duration * 3, pitch, random.uniform(0.5, 1)))
    return notes


def compose_melody(song: Song) -> list[Note]:
    pitches = [pitch for pitch in range(48, 86) if (pitch - song.key) % 12 in PENTATONIC_SCALE]
    index = random.randrange(len(pitches))
    notes = []
    for step, duration in compose_rhythm(song, random.choice(((1, 2), (1, 2, 4), (2, 4, 8)))):
        index = min(max(index + random.randint(-2, 2), 0), len(pitches) - 1)
        notes.append(Note(song.get_start_seconds(step), duration, pitches[index], random.uniform(0.6, 1)))
    return notes


def compose_lead(song: Song) -> list[Note]:
    return [
        note._replace(
            bend_semitones=random.choice((0, 0, 0, 1, 2)), vibrato_semitones=random.choice((0, 0.15, 0.4))
        )
        for note in compose_melody(song)
    ]


def compose_riff(song: Song) -> list[Note]:
    """A bass line an octave higher, in single notes or power chords."""
    intervals = random.choice(((12,), (12, 19), (12, 19, 24), (24,)))
    return [note._replace(pitch=note.pitch + interval) for note in compose_bass(song) for interval in intervals]


def extract_excerpt(transcription: list[Note]) -> list[Note]:
    """Returns the notes of CLIP_SECONDS from a random note onwards, randomly transposed."""
    latest_start_seconds = transcription[-1].start_seconds - CLIP_SECONDS
    start_seconds = min(random.choice(transcription).start_seconds, latest_start_seconds)
    semitones = random.randint(-2, 4)
    return [
        Note(note.start_seconds - start_seconds, note.duration_seconds, note.pitch + semitones, random.uniform(0.5, 1))
        for note in transcription
        if 0 <= note.start_seconds - start_seconds < CLIP_SECONDS
    ]
