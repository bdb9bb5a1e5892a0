"""Train the colony detector for a fixed duration and save its weights."""

import argparse
import time
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from batches import TileBuffer, augment_colors
from dataset import load_training_photos
from network import ColonyDetector

WARMUP_FRACTION = 0.03
DECAY_FRACTION = 0.7
WEIGHT_DECAY = 0.05
DIAMETER_LOSS_WEIGHT = 0.5
# A constant divisor gives every colony the same weight, however crowded its batch is.
TYPICAL_COLONIES_PER_TILE = 40
LOG_INTERVAL_STEPS = 1000


def compute_loss(outputs: Tensor, targets: Tensor) -> Tensor:
    """Return the quality focal loss of the heatmap plus the L1 loss of the log diameter."""
    logits, log_diameter = outputs.float().unbind(1)
    heatmap, expected_log_diameter, diameter_weight = targets.float().unbind(1)
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, heatmap, reduction="none")
    heatmap_loss = (cross_entropy * (logits.sigmoid() - heatmap) ** 2).sum()
    diameter_loss = (diameter_weight * (log_diameter - expected_log_diameter).abs()).sum()
    total_loss = heatmap_loss + DIAMETER_LOSS_WEIGHT * diameter_loss
    return total_loss / (len(outputs) * TYPICAL_COLONIES_PER_TILE)


def train_model(model: ColonyDetector, tiles: TileBuffer, arguments: argparse.Namespace) -> None:
    """Optimize `model` for `arguments.duration_seconds`, not counting compilation."""
    is_cuda = tiles.pixels.is_cuda
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=WEIGHT_DECAY, fused=is_cuda)
    scaler = torch.amp.GradScaler(init_scale=1024, enabled=is_cuda)

    @torch.compile(disable=not is_cuda)
    def compute_batch_loss(pixels: Tensor, targets: Tensor) -> Tensor:
        images = augment_colors(pixels)
        # bfloat16 would round away the contrast of faint colonies.
        with torch.autocast("cuda", torch.float16, enabled=is_cuda):
            outputs = model(images)
        return compute_loss(outputs, targets)

    compute_batch_loss(*tiles.sample_batch(arguments.batch_size, arguments.crop_size)).backward()
    start_time = time.monotonic()
    step_count = 0
    while (progress := (time.monotonic() - start_time) / arguments.duration_seconds) < 1:
        schedule = min(progress / WARMUP_FRACTION, 1, (1 - progress) / DECAY_FRACTION)
        optimizer.param_groups[0]["lr"] = arguments.learning_rate * schedule
        optimizer.zero_grad()
        loss = compute_batch_loss(*tiles.sample_batch(arguments.batch_size, arguments.crop_size))
        scaler.scale(loss).backward()
        scaler.step(optimizer)
        scaler.update()
        if step_count % LOG_INTERVAL_STEPS == 0:
            print(
                f"{progress:.0%} step={step_count} tiles={tiles.tile_count} loss={loss.item():.3f}"
            )
            torch.save(model.state_dict(), arguments.output_path)
        step_count += 1
    torch.save(model.state_dict(), arguments.output_path)


def main() -> None:
    """Parse the command line and train."""
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--initial-weights", type=Path)
    parser.add_argument("--duration-seconds", type=float, default=900)
    parser.add_argument("--learning-rate", type=float, default=4e-3)
    parser.add_argument("--batch-size", type=int, default=48)
    parser.add_argument("--buffer-capacity", type=int, default=24_000, help="tiles, 1.2 MB each")
    parser.add_argument("--crop-size", type=int, default=512, help="pixels, a multiple of 64")
    parser.add_argument("--worker-count", type=int, default=14, help="processes that make tiles")
    arguments = parser.parse_args()

    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    torch.backends.cudnn.benchmark = True
    photos = load_training_photos(arguments.data_directory)
    tiles = TileBuffer(photos, arguments.buffer_capacity, arguments.worker_count, device)
    model = ColonyDetector().to(device, memory_format=torch.channels_last)
    if arguments.initial_weights:
        model.load_state_dict(torch.load(arguments.initial_weights, map_location=device))
    train_model(model, tiles, arguments)


if __name__ == "__main__":
    main()
