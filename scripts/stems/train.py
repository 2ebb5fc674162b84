"""Trains the mask network on a CPU for a fixed time, resuming from --checkpoint if it exists.

The main process takes every optimiser step. Low-priority workers contribute extra gradients
when the machine has idle cores, and the main process never waits for them.
"""

import argparse
import os
import random
import time
from pathlib import Path

import torch
from torch import multiprocessing

from mixtures import create_batch, load_clips
from muon import Muon
from network import MaskNetwork
from objective import compute_loss, measure_sdr

WEIGHT_DECAY = 0.05
WARMUP_STEP_COUNT = 40
DECAY_START_PROGRESS = 0.25
# (batch size, frame count). Short excerpts give more variety; 256 frames is the app's chunk.
BATCH_SHAPES = ((8, 64), (8, 64), (6, 96), (6, 96), (4, 128), (2, 256))
MAX_GRADIENT_AGE_STEPS = 4
CHECKPOINT_INTERVAL_SECONDS = 240


def configure_process(seed: int) -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(seed)
    random.seed(seed)


def create_network() -> MaskNetwork:
    return MaskNetwork().to(memory_format=torch.channels_last)


def compute_gradients(network: MaskNetwork, clips: dict) -> float:
    batch = create_batch(clips, *random.choice(BATCH_SHAPES))
    network.zero_grad()
    loss = compute_loss(network(batch.power, batch.cross_power), batch)
    loss.backward()
    torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0, error_if_nonfinite=True)
    return loss.item()


class GradientWorker:
    """A process that publishes one gradient at a time through shared memory."""

    EMPTY = -1

    def __init__(self, network: MaskNetwork, step: torch.Tensor, clips_directory: Path) -> None:
        self.network = network
        self.step = step
        self.gradients = [torch.zeros_like(parameter).share_memory_() for parameter in network.parameters()]
        self.gradient_step = torch.tensor(self.EMPTY).share_memory_()
        arguments = (clips_directory, random.getrandbits(32))
        multiprocessing.get_context("spawn").Process(target=self.run, args=arguments, daemon=True).start()

    def run(self, clips_directory: Path, seed: int) -> None:
        os.nice(19)
        configure_process(seed)
        clips = load_clips(clips_directory, "training")
        local_network = create_network()
        while multiprocessing.parent_process().is_alive():
            step = int(self.step)
            local_network.load_state_dict(self.network.state_dict())
            compute_gradients(local_network, clips)
            while self.gradient_step != self.EMPTY and multiprocessing.parent_process().is_alive():
                time.sleep(0.01)
            for gradient, parameter in zip(self.gradients, local_network.parameters()):
                gradient.copy_(parameter.grad)
            self.gradient_step.fill_(step)

    def add_gradients(self) -> bool:
        """Adds the published gradient to the network's. Returns False if it is absent or stale."""
        if self.gradient_step == self.EMPTY:
            return False
        is_fresh = bool(self.step - self.gradient_step <= MAX_GRADIENT_AGE_STEPS)
        if is_fresh:
            for gradient, parameter in zip(self.gradients, self.network.parameters()):
                parameter.grad += gradient
        self.gradient_step.fill_(self.EMPTY)
        return is_fresh


def create_optimisers(network: MaskNetwork, learning_rate: float) -> list[torch.optim.Optimizer]:
    matrices, others = [], []
    for name, parameter in network.named_parameters():
        is_hidden_weight = "weight" in name and not name.startswith(("input_layer", "output_layer"))
        (matrices if is_hidden_weight and parameter.ndim > 1 else others).append(parameter)
    return [
        Muon(matrices, lr=learning_rate, weight_decay=WEIGHT_DECAY),
        torch.optim.Adam(others, lr=learning_rate, betas=(0.9, 0.98), fused=True),
    ]


def get_learning_rate_scale(step: int, progress: float) -> float:
    warmup = min(1, (step + 1) / WARMUP_STEP_COUNT)
    decay = min(1, (1 - progress) / (1 - DECAY_START_PROGRESS))
    return warmup * decay


def parse_options() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--clips", type=Path, required=True, help="output of render_clips.py")
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--minutes", type=float, required=True, help="total, including resumed time")
    parser.add_argument("--learning-rate", type=float, default=2e-3, help="before warm-up and decay")
    parser.add_argument("--worker-count", type=int, default=2)
    return parser.parse_args()


def main() -> None:
    options = parse_options()
    configure_process(seed=0)
    validation_clips = load_clips(options.clips, "validation")
    validation_batches = [create_batch(validation_clips, 2, 256) for _ in range(20)]
    clips = load_clips(options.clips, "training")
    network = create_network().share_memory()
    optimisers = create_optimisers(network, options.learning_rate)
    step = torch.tensor(0).share_memory_()
    elapsed_seconds, batch_count = 0.0, 0
    if options.checkpoint.exists():
        checkpoint = torch.load(options.checkpoint)
        network.load_state_dict(checkpoint["network"])
        step.fill_(checkpoint["step"])
        elapsed_seconds, batch_count = checkpoint["elapsed_seconds"], checkpoint["batch_count"]
        configure_process(seed=checkpoint["step"])
    workers = [GradientWorker(network, step, options.clips) for _ in range(options.worker_count)]

    total_seconds = options.minutes * 60
    start_time = time.time() - elapsed_seconds
    while elapsed_seconds < total_seconds:
        checkpoint_seconds = min(elapsed_seconds + CHECKPOINT_INTERVAL_SECONDS, total_seconds)
        losses = []
        while elapsed_seconds < checkpoint_seconds:
            losses.append(compute_gradients(network, clips))
            batch_count += 1 + sum(worker.add_gradients() for worker in workers)
            scale = get_learning_rate_scale(int(step), elapsed_seconds / total_seconds)
            for optimiser in optimisers:
                optimiser.param_groups[0]["lr"] = options.learning_rate * scale
                optimiser.step()
            step += 1
            elapsed_seconds = time.time() - start_time
        counters = {"step": int(step), "batch_count": batch_count, "elapsed_seconds": round(elapsed_seconds)}
        torch.save({"network": network.state_dict(), **counters}, options.checkpoint)
        mean_loss = sum(losses) / len(losses)
        print(counters, f"loss {mean_loss:.3f}", measure_sdr(network, validation_batches), flush=True)


if __name__ == "__main__":
    main()
