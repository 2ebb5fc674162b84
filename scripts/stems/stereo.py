"""Pooling by stereo position, through which the clear parts of a source identify its unclear parts."""

from typing import NamedTuple

import torch
from torch import Tensor, nn

# A position is (level difference, correlation). A panned mono source lies on the upper unit circle.
PAN_ANGLES = torch.linspace(-torch.pi / 2, torch.pi / 2, 13)
DIFFUSE_POSITIONS = torch.tensor(((0, -0.55, 0.55), (0.3, -0.55, -0.55)))
CLUSTER_POSITIONS = torch.cat((torch.stack((PAN_ANGLES.sin(), PAN_ANGLES.cos())), DIFFUSE_POSITIONS), dim=1)
CLUSTER_COUNT = CLUSTER_POSITIONS.shape[1]
CLUSTER_SHARPNESS = 40
# Every cluster includes this share of all points, so that an empty one takes the overall mean.
SMOOTHING_SHARE = 0.002
HIDDEN_SIZE = 48


class StereoClusters(NamedTuple):
    """A point is one band of one frame."""

    membership: Tensor  # [batch, point, cluster], summing to 1 over clusters
    averaging_weights: Tensor  # [batch, cluster, point], summing to 1 over points
    shares: Tensor  # [batch, cluster, 1]


def compute_clusters(power: Tensor, cross_power: Tensor) -> StereoClusters:
    """`power` is [batch, channel, frame, band] and `cross_power` is [batch, frame, band]."""
    left, right = power.flatten(2).unbind(1)
    total = left + right + 1e-9
    positions = torch.stack(((left - right) / total, 2 * cross_power.flatten(1) / total), dim=1)
    offsets = -CLUSTER_SHARPNESS * CLUSTER_POSITIONS.square().sum(dim=0)[:, None]
    membership = (2 * CLUSTER_SHARPNESS * CLUSTER_POSITIONS.T @ positions + offsets).softmax(dim=1)
    magnitudes = total.sqrt()[:, None]
    weights = (membership + SMOOTHING_SHARE) * (magnitudes / magnitudes.sum(dim=2, keepdim=True))
    shares = weights.sum(dim=2, keepdim=True)
    return StereoClusters(membership.transpose(1, 2), weights / shares, shares)


def average_by_cluster(values: Tensor, clusters: StereoClusters) -> Tensor:
    """Reduces [batch, channel, frame, band] to [batch, cluster, channel]."""
    return clusters.averaging_weights @ values.flatten(2).transpose(1, 2)


def expand_to_points(cluster_values: Tensor, clusters: StereoClusters, shape: torch.Size) -> Tensor:
    """Expands [batch, cluster, channel] to `shape`, which is [batch, channel, frame, band]."""
    batch_size, channel_count, frame_count, band_count = shape
    point_values = clusters.membership @ cluster_values
    return point_values.reshape(batch_size, frame_count, band_count, channel_count).permute(0, 3, 1, 2)


class StereoPooling(nn.Module):
    """Adds to each point a summary of all points at its stereo position."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.cluster_embedding = nn.Parameter(0.3 * torch.randn(CLUSTER_COUNT, HIDDEN_SIZE))
        self.hidden_layer = nn.Linear(2 * channel_count + 1, HIDDEN_SIZE)
        self.projection = nn.Linear(HIDDEN_SIZE, channel_count, bias=False)
        nn.init.zeros_(self.projection.weight)

    def forward(self, hidden: Tensor, clusters: StereoClusters) -> Tensor:
        means = average_by_cluster(hidden, clusters)
        deviations = means - (clusters.shares * means).sum(dim=1, keepdim=True)
        summaries = torch.cat((means, 3 * deviations, clusters.shares.log() + 3), dim=2)
        updates = self.projection(nn.functional.silu(self.hidden_layer(summaries) + self.cluster_embedding))
        return hidden + expand_to_points(updates, clusters, hidden.shape)


class StereoPrior(nn.Module):
    """Favours each stem at the stereo positions where the masks mostly place it."""

    def __init__(self) -> None:
        super().__init__()
        self.exponent = nn.Parameter(torch.tensor(0.6))

    def forward(self, masks: Tensor, clusters: StereoClusters) -> Tensor:
        """`masks` is [batch, stem, channel, frame, band]."""
        mono_masks = masks.sum(dim=2)
        means = average_by_cluster(mono_masks, clusters) + 1e-4
        ratios = means / (clusters.shares * means).sum(dim=1, keepdim=True)
        weighted_masks = masks * expand_to_points(ratios**self.exponent, clusters, mono_masks.shape)[:, :, None]
        return weighted_masks / weighted_masks.sum(dim=1, keepdim=True)
