"""Train the colony detector on the CPU for a fixed duration and save its weights."""

import argparse
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from batches import TileBuffer, augment_colors
from dataset import load_training_photos
from muon import Muon
from network import ColonyDetector

WARMUP_FRACTION = 0.03
DECAY_FRACTION = 0.7
# The small batches of a CPU run have noisy statistics, so the run ends with the running averages.
NORMALIZATION_FREEZE_PROGRESS = 0.75
WEIGHT_DECAY = 0.05
DIAMETER_LOSS_WEIGHT = 0.5
# A constant divisor gives every colony the same weight, however crowded its batch is.
TYPICAL_COLONIES_PER_TILE = 40
CHECKPOINT_INTERVAL_STEPS = 500


def compute_loss(outputs: Tensor, targets: Tensor) -> Tensor:
    """Return the quality focal loss of the heatmap plus the L1 loss of the log diameter."""
    logits, log_diameter = outputs.float().unbind(1)
    heatmap, expected_log_diameter, diameter_weight = targets.float().unbind(1)
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, heatmap, reduction="none")
    heatmap_loss = (cross_entropy * (logits.sigmoid() - heatmap) ** 2).sum()
    diameter_loss = (diameter_weight * (log_diameter - expected_log_diameter).abs()).sum()
    total_loss = heatmap_loss + DIAMETER_LOSS_WEIGHT * diameter_loss
    return total_loss / (len(outputs) * TYPICAL_COLONIES_PER_TILE)


def create_optimizers(model: ColonyDetector) -> list[torch.optim.Optimizer]:
    """Return Muon for the 3 x 3 kernels and AdamW for the other parameters."""
    kernels = [entry for entry in model.parameters() if entry.shape[2:] == (3, 3)]
    others = [entry for entry in model.parameters() if entry.shape[2:] != (3, 3)]
    return [Muon(kernels, WEIGHT_DECAY), torch.optim.AdamW(others, weight_decay=0, fused=True)]


class Trainer:
    """Asynchronous data-parallel training: each thread computes gradients on its own replica.

    For layers this small, it is faster than splitting each operation across threads.
    """

    def __init__(
        self, model: ColonyDetector, tiles: TileBuffer, arguments: argparse.Namespace
    ) -> None:
        self.model = model
        self.tiles = tiles
        self.arguments = arguments
        self.optimizers = create_optimizers(model)
        self.lock = threading.Lock()
        self.start_time = time.monotonic()
        self.step_count = 0

    def train_replica(self) -> None:
        """Compute gradients and apply them to `self.model` until `duration_seconds` elapse."""
        arguments = self.arguments
        replica = ColonyDetector().to(memory_format=torch.channels_last)
        while (progress := (time.monotonic() - self.start_time) / arguments.duration_seconds) < 1:
            with self.lock:
                replica.load_state_dict(self.model.state_dict())
            replica.train(progress < NORMALIZATION_FREEZE_PROGRESS).zero_grad()
            pixels, targets = self.tiles.sample_batch(arguments.batch_size, arguments.crop_size)
            loss = compute_loss(replica(augment_colors(pixels)), targets)
            loss.backward()
            with self.lock:
                self._update_model(replica, progress)
                if self.step_count % CHECKPOINT_INTERVAL_STEPS == 0:
                    print(f"{progress:.0%} step={self.step_count} loss={loss.item():.3f}")
                    torch.save(self.model.state_dict(), arguments.output_path)

    def _update_model(self, replica: ColonyDetector, progress: float) -> None:
        for parameter, source in zip(self.model.parameters(), replica.parameters(), strict=True):
            parameter.grad = source.grad
        for statistic, source in zip(self.model.buffers(), replica.buffers(), strict=True):
            statistic.copy_(source)
        schedule = min(progress / WARMUP_FRACTION, 1, (1 - progress) / DECAY_FRACTION)
        for optimizer in self.optimizers:
            optimizer.param_groups[0]["lr"] = self.arguments.learning_rate * schedule
            optimizer.step()
        self.step_count += 1


def main() -> None:
    """Parse the command line and train."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--initial-weights", type=Path)
    parser.add_argument("--duration-seconds", type=float, default=900)
    parser.add_argument("--learning-rate", type=float, default=4e-3)
    parser.add_argument("--batch-size", type=int, default=6)
    parser.add_argument("--buffer-capacity", type=int, default=5000, help="tiles, 1.2 MB each")
    parser.add_argument("--crop-size", type=int, default=320, help="pixels, a multiple of 64")
    parser.add_argument("--worker-count", type=int, default=1, help="processes that make tiles")
    parser.add_argument("--replica-count", type=int, default=2, help="threads that train")
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    photos = load_training_photos(arguments.data_directory)
    tiles = TileBuffer(photos, arguments.buffer_capacity, arguments.worker_count)
    model = ColonyDetector().to(memory_format=torch.channels_last)
    if arguments.initial_weights:
        model.load_state_dict(torch.load(arguments.initial_weights))
    trainer = Trainer(model, tiles, arguments)
    with ThreadPoolExecutor(arguments.replica_count) as executor:
        futures = [executor.submit(trainer.train_replica) for _ in range(arguments.replica_count)]
    for future in futures:
        future.result()
    torch.save(model.state_dict(), arguments.output_path)


if __name__ == "__main__":
    main()
