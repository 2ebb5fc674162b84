"""A multichannel Wiener filter, which uses each stem's stereo position to refine its mask."""

import torch
from torch import Tensor

# Added to the diagonal of each unit-trace covariance, so that mono audio stays invertible.
REGULARISATION = 0.003
EPSILON = 1e-12


def estimate_covariances(masks: Tensor, power: Tensor, cross_power: Tensor) -> Tensor:
    """Returns each stem's (left, right, cross) covariance terms: [3, stem, frame, band].

    `masks` is [stem, channel, frame, band], `power` [channel, frame, band] and `cross_power`
    [1, frame, band]. A stem's stereo position in a band is assumed constant over the frames.
    """
    # Raising the masks to the fourth power favours the frames that the stem dominates.
    left_weight, right_weight = (masks * masks).unbind(1)
    left = (left_weight * left_weight * power[0]).sum(dim=1, keepdim=True)
    right = (right_weight * right_weight * power[1]).sum(dim=1, keepdim=True)
    cross = (left_weight * right_weight * cross_power).sum(dim=1, keepdim=True)
    trace = left + right + EPSILON
    spatial = torch.stack((left / trace + REGULARISATION, right / trace + REGULARISATION, cross / trace))
    share = (masks * (power + EPSILON)).sum(dim=1) / (power + EPSILON).sum(dim=0)
    return spatial * share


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
