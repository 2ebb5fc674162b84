"""Wraps a checkpoint in the signal processing that the app needs and writes one ONNX graph.

src/lib/stems/separate.ts mirrors the sizes and tensor names defined here.
"""

import argparse
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn.functional import pad

import constants
from constants import BAND_COUNT, INPUT_BIN_COUNT, STEMS
from network import MaskNetwork, create_band_matrix, get_band_indices
from wiener import compute_wiener_gains, estimate_covariances

# The app runs at twice the training sample rate.
FFT_SIZE = 2 * constants.FFT_SIZE
HOP_SIZE = 2 * constants.HOP_SIZE
HOPS_PER_FRAME = FFT_SIZE // HOP_SIZE
CONTEXT_FRAME_COUNT = 32
OUTPUT_FRAME_COUNT = 192
FRAME_COUNT = OUTPUT_FRAME_COUNT + 2 * CONTEXT_FRAME_COUNT
OUTPUT_FRAMES = slice(CONTEXT_FRAME_COUNT, CONTEXT_FRAME_COUNT + OUTPUT_FRAME_COUNT)
OVERLAP_HOP_COUNT = HOPS_PER_FRAME - 1
MUTABLE_STEM_COUNT = len(STEMS) - 1
# Odd, so that the network's strided layers see the shifted copy at a different alignment.
SHIFT_FRAME_COUNT = 3
# The sum of squared Hann windows at 75% overlap.
WINDOW_GAIN = 1.5
PCM_SCALE = 32768


class FourierTransform(torch.autograd.Function):
    """Exports as the ONNX DFT operator, on [channel, frame, sample, (real, imaginary)] tensors."""

    @staticmethod
    def forward(_context, signal: Tensor, is_inverse: bool) -> Tensor:
        transform = torch.fft.ifft if is_inverse else torch.fft.fft
        return torch.view_as_real(transform(torch.view_as_complex(signal.contiguous())))

    @staticmethod
    def symbolic(graph, signal: torch.Value, is_inverse: bool) -> torch.Value:
        return graph.op("DFT", signal, axis_i=2, inverse_i=int(is_inverse)).setType(signal.type())


def encode_pcm(hops: Tensor) -> Tensor:
    """Converts [channel, hop, sample] floats to interleaved 16-bit samples."""
    interleaved = hops.reshape(2, -1).transpose(0, 1)
    return (interleaved * PCM_SCALE).round().clamp(-PCM_SCALE, PCM_SCALE - 1).to(torch.int16)


class ChunkSeparator(nn.Module):
    def __init__(self, network: MaskNetwork) -> None:
        super().__init__()
        self.network = network
        positive_bands = pad(get_band_indices(), (0, FFT_SIZE // 2 + 1 - INPUT_BIN_COUNT), value=BAND_COUNT - 1)
        bands = torch.cat((positive_bands, positive_bands[1:-1].flip(0)))
        # The band of each interleaved (real, imaginary) value of a two-sided spectrum.
        self.register_buffer("band_indices", bands.repeat_interleave(2))
        self.register_buffer("band_matrix", create_band_matrix())
        self.register_buffer("window", torch.hann_window(FFT_SIZE))

    def compute_spectrum(self, hops: Tensor) -> Tensor:
        frames = torch.cat([hops[:, index : index + FRAME_COUNT] for index in range(HOPS_PER_FRAME)], dim=2)
        real = frames * self.window
        return FourierTransform.apply(torch.stack((real, real * 0), dim=3), False)

    def estimate_masks(self, power: Tensor, cross_power: Tensor) -> Tensor:
        """Averages the masks of the input and of a channel-swapped, time-shifted copy of it."""
        masks = self.network(
            torch.stack((power, power.flip(0).roll(SHIFT_FRAME_COUNT, 1))),
            torch.cat((cross_power, cross_power.roll(SHIFT_FRAME_COUNT, 1))),
        )
        return (masks[0] + masks[1].flip(1).roll(-SHIFT_FRAME_COUNT, 2)) / 2

    def extract_stems(self, spectrum: Tensor, selection: Tensor) -> Tensor:
        """Returns the spectrum of the selected stems over OUTPUT_FRAMES."""
        real, imaginary = spectrum[:, :, :INPUT_BIN_COUNT].unbind(3)
        power = (real * real + imaginary * imaginary) @ self.band_matrix
        cross_power = (real[:1] * real[1:] + imaginary[:1] * imaginary[1:]) @ self.band_matrix
        covariances = estimate_covariances(self.estimate_masks(power, cross_power), power, cross_power)
        band_gains = compute_wiener_gains(covariances[:, :, OUTPUT_FRAMES], selection)
        same, opposite = (gains.index_select(2, self.band_indices) for gains in band_gains)
        interleaved = spectrum.flatten(2)[:, OUTPUT_FRAMES]
        return (same * interleaved + opposite * interleaved.roll(1, 0)).reshape(2, -1, FFT_SIZE, 2)

    def invert_spectrum(self, spectrum: Tensor) -> Tensor:
        """Overlap-adds the frames into OUTPUT_FRAME_COUNT + OVERLAP_HOP_COUNT hops."""
        frames = FourierTransform.apply(spectrum, True)[..., 0] * (self.window / WINDOW_GAIN)
        parts = frames.split(HOP_SIZE, dim=2)
        return sum(pad(part, (0, 0, index, OVERLAP_HOP_COUNT - index)) for index, part in enumerate(parts))

    def forward(self, mixture: Tensor, muted: Tensor, overlap: Tensor) -> tuple[Tensor, ...]:
        """Subtracts the stems flagged in `muted`. `overlap` is the previous chunk's `next_overlap`."""
        hops = mixture.reshape(2, -1, HOP_SIZE)
        selection = pad(muted, (0, len(STEMS) - MUTABLE_STEM_COUNT))
        removed = self.invert_spectrum(self.extract_stems(self.compute_spectrum(hops), selection))
        removed = removed + pad(overlap.reshape(2, -1, HOP_SIZE), (0, 0, 0, OUTPUT_FRAME_COUNT))

        original = hops[:, OUTPUT_FRAMES]
        output = original - removed[:, :OUTPUT_FRAME_COUNT]
        levels = (output * output).mean(dim=2).mean(dim=0).sqrt()
        return encode_pcm(output), encode_pcm(original), levels, removed[:, OUTPUT_FRAME_COUNT:].reshape(2, -1)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    options = parser.parse_args()

    network = MaskNetwork()
    network.load_state_dict(torch.load(options.checkpoint)["network"])
    example_inputs = (
        torch.zeros(2, (FRAME_COUNT + OVERLAP_HOP_COUNT) * HOP_SIZE),
        torch.zeros(MUTABLE_STEM_COUNT),
        torch.zeros(2, OVERLAP_HOP_COUNT * HOP_SIZE),
    )
    torch.onnx.export(
        ChunkSeparator(network).eval(),
        example_inputs,
        options.output,
        input_names=["mixture", "muted", "overlap"],
        output_names=["output", "original", "levels", "next_overlap"],
        opset_version=17,
        dynamo=False,
    )


if __name__ == "__main__":
    main()
