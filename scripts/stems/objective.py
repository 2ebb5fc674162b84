"""The training loss and the validation metric."""

import torch
from torch import Tensor

from constants import STEMS
from mixtures import Batch, compute_error_energy
from network import MaskNetwork

# Relative to the mixture's energy. Stops absent stems from dominating the logarithm.
ERROR_FLOOR = 0.015
MASK_LOSS_WEIGHT = 15
# In the order of STEMS. Guitar is the stem that users mute most, and the hardest to separate.
STEM_LOSS_WEIGHTS = torch.tensor((2.2, 0.7, 0.9, 0.7, 0.5))
# A stem with less than this share of the mixture's energy is not scored.
MINIMUM_SCORED_SHARE = 0.03


def compute_loss(masks: Tensor, batch: Batch) -> Tensor:
    """Log error energy, which tracks SDR, plus a mask error that also counts quiet bands."""
    power = batch.power[:, None] + 1e-6
    relative_error = compute_error_energy(masks, batch) / power.sum(dim=(2, 3, 4))
    ideal_masks = (batch.correlation / power).clamp(0, 1)
    weights = power.sqrt() / power.sqrt().sum(dim=(2, 3, 4), keepdim=True)
    mask_error = (weights * (masks - ideal_masks).square()).sum(dim=(2, 3, 4))
    stem_losses = torch.log(relative_error + ERROR_FLOOR) + MASK_LOSS_WEIGHT * mask_error
    return (STEM_LOSS_WEIGHTS * stem_losses).mean()


@torch.no_grad()
def measure_sdr(network: MaskNetwork, batches: list[Batch]) -> dict[str, float]:
    """Returns each stem's mean signal-to-distortion ratio in dB."""
    scores = []
    for batch in batches:
        error_energy = compute_error_energy(network(batch.power, batch.cross_power), batch)
        share = batch.stem_energy / batch.power.sum(dim=(1, 2, 3))[:, None]
        sdr = 10 * torch.log10(batch.stem_energy / error_energy)
        scores.append(sdr.where(share > MINIMUM_SCORED_SHARE, torch.nan))
    means = torch.cat(scores).nanmean(dim=0).tolist()
    return {stem: round(mean, 2) for stem, mean in zip(STEMS, means)}
