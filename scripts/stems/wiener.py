"""A multichannel Wiener filter, which uses each stem's stereo position to refine its mask."""

import torch
from torch import Tensor

# Added to the diagonal of each unit-trace covariance, so that mono audio stays invertible.
REGULARISATION = torch.tensor((0.001, 0.001, 0)).reshape(3, 1, 1, 1)
EPSILON = 1e-12
# A stem's position is measured mostly in the frames and bands that it dominates.
DOMINANCE_EXPONENT = 6
# The weight of a stem's position over all bands, against its noisier position in each band.
POOLED_WEIGHT = 0.5


def normalise_trace(terms: Tensor) -> Tensor:
    return terms / (terms[0] + terms[1] + EPSILON)


def estimate_covariances(masks: Tensor, power: Tensor, cross_power: Tensor) -> Tensor:
    """Returns each stem's (left, right, cross) covariance terms: [3, stem, frame, band].

    `masks` is [stem, channel, frame, band], `power` [channel, frame, band] and `cross_power`
    [1, frame, band]. A stem's stereo position in a band is assumed constant over the frames.
    """
    total_power = (power + EPSILON).sum(dim=0)
    shares = (masks * (power + EPSILON)).sum(dim=1) / total_power
    weights = shares**DOMINANCE_EXPONENT / total_power.sqrt()
    band_terms = (weights * torch.cat((power, cross_power))[:, None]).sum(dim=2, keepdim=True)
    pooled_terms = band_terms.sum(dim=3, keepdim=True)
    spatial = (1 - POOLED_WEIGHT) * normalise_trace(band_terms) + POOLED_WEIGHT * normalise_trace(pooled_terms)
    return (spatial + REGULARISATION) * shares


def compute_wiener_gains(covariances: Tensor, selection: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the gains, on the same and on the opposite channel, that extract the selected stems.

    `selection` holds 1 or 0 for each stem. Both results are [channel, frame, band].
    """
    left, right, cross = (covariances * selection.reshape(-1, 1, 1)).sum(dim=1).unbind(0)
    total_left, total_right, total_cross = covariances.sum(dim=1).unbind(0)
    determinant = total_left * total_right - total_cross * total_cross
    same = torch.stack((left * total_right, right * total_left)) - cross * total_cross
    opposite = torch.stack((cross * total_left - left * total_cross, cross * total_right - right * total_cross))
    return same / determinant, opposite / determinant
