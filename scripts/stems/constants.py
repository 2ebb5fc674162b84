"""Values shared by data preparation, training and export."""

STEMS = ("guitar", "drums", "bass", "vocals", "other")

# Training runs at half the app's sample rate with half its FFT size, so bins and frames coincide.
SAMPLE_RATE = 22050
FFT_SIZE = 2048
HOP_SIZE = 512

# The network reads bins below 10.3 kHz. Higher bins reuse the mask of the top band.
INPUT_BIN_COUNT = 960
BAND_COUNT = 192

CLIP_SECONDS = 6.4
CLIP_LENGTH = int(CLIP_SECONDS * SAMPLE_RATE)
