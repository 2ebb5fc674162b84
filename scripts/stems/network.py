"""The mask network: a convolutional U-Net around LSTMs that run along frequency and time."""

import itertools

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn.functional import silu

from constants import BAND_COUNT, INPUT_BIN_COUNT, STEMS
from stereo import StereoPooling, StereoPrior, compute_clusters

FEATURE_COUNT = 6
# A frame 30 dB below the mean power counts as half silent.
SILENCE_RATIO = 1e-3
CHANNEL_COUNTS = (16, 32, 64, 128)
LSTM_HIDDEN_SIZE = 112
DUAL_PATH_BLOCK_COUNT = 2
DOWNSAMPLING_FACTOR = 2 ** (len(CHANNEL_COUNTS) - 1)


def get_band_indices() -> Tensor:
    """Maps each input bin to a band: one bin a band to 690 Hz, two to 2 kHz, then geometric."""
    edges = np.concatenate((np.arange(64), np.arange(64, 192, 2), np.geomspace(192, INPUT_BIN_COUNT, 65)))
    return torch.repeat_interleave(torch.from_numpy(np.diff(edges.round().astype(np.int64))))


def create_band_matrix() -> Tensor:
    """Returns the [bin, band] matrix that sums bins into bands."""
    return nn.functional.one_hot(get_band_indices(), BAND_COUNT).float()


def compute_features(power: Tensor, cross_power: Tensor) -> Tensor:
    """Returns level-independent features with shape [batch, feature, frame, band].

    `power` is [batch, channel, frame, band]; `cross_power` is Re(left * conj(right)) per band.
    """
    left, right = power[:, 0], power[:, 1]
    frame_power = (left + right).mean(dim=2, keepdim=True) + 1e-9
    # Silent frames, such as the padding around a song, must not pull the averages down.
    activity = frame_power / (frame_power + SILENCE_RATIO * frame_power.mean(dim=1, keepdim=True))
    frame_weights = activity / activity.sum(dim=1, keepdim=True)
    mean_power = (frame_weights * frame_power).sum(dim=1, keepdim=True)
    total = left + right + 1e-5 * mean_power
    level = torch.log(total / mean_power)
    features = (
        (level + 3) / 3,
        (level - (frame_weights * level).sum(dim=1, keepdim=True)) / 1.5,
        torch.exp(level / 4) - 0.5,
        2 * (left - right) / total,
        2 * (left - right).abs() / total,
        2 * torch.sqrt((1 - 2 * cross_power / total).clamp(min=1e-3)) - 1,
    )
    return torch.stack(features, dim=-1).permute(0, 3, 1, 2)


class ResidualConvolution(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(channel_count, channel_count, 3, padding=1)

    def forward(self, hidden: Tensor) -> Tensor:
        return hidden + silu(self.convolution(hidden))


class ResidualLstm(nn.Module):
    """Runs along axis 2 of a [batch, rows, sequence, channel] tensor."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(channel_count)
        self.lstm = nn.LSTM(channel_count, LSTM_HIDDEN_SIZE, batch_first=True, bidirectional=True)
        self.projection = nn.Linear(2 * LSTM_HIDDEN_SIZE, channel_count)

    def forward(self, hidden: Tensor) -> Tensor:
        output, _ = self.lstm(self.norm(hidden).flatten(0, 1))
        return hidden + self.projection(output).reshape(hidden.shape)


class DualPathBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.frequency_lstm = ResidualLstm(channel_count)
        self.time_lstm = ResidualLstm(channel_count)

    def forward(self, hidden: Tensor) -> Tensor:
        hidden = self.frequency_lstm(hidden.permute(0, 2, 3, 1))
        hidden = self.time_lstm(hidden.transpose(1, 2))
        return hidden.permute(0, 3, 2, 1)


class MaskNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        first, last = CHANNEL_COUNTS[0], CHANNEL_COUNTS[-1]
        levels = list(itertools.pairwise(CHANNEL_COUNTS))
        self.input_layer = nn.Conv2d(FEATURE_COUNT, first, 3, padding=1)
        # Convolutions are shift-invariant, so these embeddings supply the absolute frequency.
        band_positions = torch.log(torch.arange(BAND_COUNT) + 2.0)
        sinusoids = torch.cos(torch.linspace(0.5, 4, first)[:, None, None] * band_positions)
        self.band_embedding = nn.Parameter(0.3 * sinusoids)
        self.bottleneck_embedding = nn.Parameter(0.05 * torch.randn(last, 1, BAND_COUNT // DOWNSAMPLING_FACTOR))
        self.encoders = nn.ModuleList(
            nn.Identity() if outer == first else ResidualConvolution(outer) for outer, _ in levels
        )
        self.downsamplers = nn.ModuleList(nn.Conv2d(outer, inner, 2, stride=2) for outer, inner in levels)
        self.bottleneck = nn.Sequential(*(DualPathBlock(last) for _ in range(DUAL_PATH_BLOCK_COUNT)))
        self.upsamplers = nn.ModuleList(
            nn.ConvTranspose2d(inner, outer, 2, stride=2) for outer, inner in reversed(levels)
        )
        self.decoders = nn.ModuleList(ResidualConvolution(outer) for outer, _ in reversed(levels))
        self.output_layer = nn.Conv2d(first, 2 * len(STEMS), 1)
        self.encoder_pooling = StereoPooling(first)
        self.decoder_pooling = StereoPooling(first)
        self.stereo_prior = StereoPrior()

    def forward(self, power: Tensor, cross_power: Tensor) -> Tensor:
        """Returns masks with shape [batch, stem, channel, frame, band] that sum to 1 over stems.

        The frame count must be a multiple of DOWNSAMPLING_FACTOR.
        """
        hidden = silu(self.input_layer(compute_features(power, cross_power)) + self.band_embedding)
        clusters = compute_clusters(power, cross_power)
        hidden = self.encoder_pooling(hidden, clusters)
        skips = []
        for encoder, downsampler in zip(self.encoders, self.downsamplers):
            skips.append(encoder(hidden))
            hidden = downsampler(skips[-1])
        hidden = self.bottleneck(hidden + self.bottleneck_embedding)
        for upsampler, decoder in zip(self.upsamplers, self.decoders):
            context = upsampler(hidden)
            # The context gates the skip connection, so it selects which fine detail to keep.
            hidden = decoder(context + 2 * torch.sigmoid(context) * skips.pop())
        logits = self.output_layer(self.decoder_pooling(hidden, clusters)).contiguous()
        masks = logits.reshape(-1, len(STEMS), *power.shape[1:]).softmax(dim=1)
        return self.stereo_prior(masks, clusters)
