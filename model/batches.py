"""Augmented batches, drawn from a buffer of tiles that worker processes keep replacing."""

import threading
from collections.abc import Iterator

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.utils.data import DataLoader, IterableDataset

from dataset import OUTPUT_STRIDE, TARGET_SIZE_PX, Photo, create_example
from synthesis.drawing import TILE_SIZE_PX

CHUNK_SIZE = 16


class TileStream(IterableDataset):
    """An endless stream of random tiles."""

    def __init__(self, photos: list[Photo]) -> None:
        self.photos = photos

    def __iter__(self) -> Iterator[tuple[Tensor, Tensor]]:
        cv2.setNumThreads(0)
        rng = np.random.default_rng(torch.initial_seed())
        while True:
            pixels, targets = create_example(rng, self.photos)
            yield torch.from_numpy(pixels), torch.from_numpy(targets)


class TileBuffer:
    """A ring buffer, because training consumes tiles faster than the workers make them."""

    def __init__(self, photos: list[Photo], capacity: int, worker_count: int) -> None:
        pixel_shape = (capacity, TILE_SIZE_PX, TILE_SIZE_PX, 3)
        target_shape = (capacity, 3, TARGET_SIZE_PX, TARGET_SIZE_PX)
        self.pixels = torch.empty(pixel_shape, dtype=torch.uint8)
        self.targets = torch.empty(target_shape, dtype=torch.float16)
        self.tile_count = 0
        self.lock = threading.Lock()
        self.chunks = iter(DataLoader(TileStream(photos), CHUNK_SIZE, num_workers=worker_count))
        self._store_chunk(*next(self.chunks))
        threading.Thread(target=self._store_remaining_chunks, daemon=True).start()

    def _store_remaining_chunks(self) -> None:
        for pixels, targets in self.chunks:
            self._store_chunk(pixels, targets)

    def _store_chunk(self, pixels: Tensor, targets: Tensor) -> None:
        with self.lock:
            indices = (self.tile_count + torch.arange(CHUNK_SIZE)) % len(self.pixels)
            self.pixels[indices] = pixels
            self.targets[indices] = targets
            self.tile_count += CHUNK_SIZE

    def sample_batch(self, batch_size: int, crop_size_px: int) -> tuple[Tensor, Tensor]:
        """Return randomly cropped and mirrored 8-bit pixels (NHWC) and their targets (NCHW)."""
        cell_count = crop_size_px // OUTPUT_STRIDE
        row, column = torch.randint(TARGET_SIZE_PX - cell_count + 1, (2,)).tolist()
        top, left = row * OUTPUT_STRIDE, column * OUTPUT_STRIDE
        with self.lock:
            available_count = min(self.tile_count, len(self.pixels))
            indices = torch.randint(available_count, (batch_size,))
            pixels = self.pixels[indices, top : top + crop_size_px, left : left + crop_size_px]
            targets = self.targets[indices, :, row : row + cell_count, column : column + cell_count]
        axes = [axis for axis in (1, 2) if torch.rand(()) < 0.5]
        pixels, targets = pixels.flip(axes), targets.flip([axis + 1 for axis in axes])
        if torch.rand(()) < 0.5:
            pixels, targets = pixels.transpose(1, 2), targets.transpose(2, 3)
        return pixels.contiguous(), targets.contiguous()


def augment_colors(pixels: Tensor) -> Tensor:
    """Return `pixels` as NCHW images (0 to 1) with random hue, polarity, contrast and exposure."""
    images = pixels.permute(0, 3, 1, 2).contiguous() / 255

    def sample_uniform(low: float, high: float, channel_count: int = 1) -> Tensor:
        shape = (len(images), channel_count, 1, 1)
        return low + (high - low) * torch.rand(shape)

    def sample_condition(probability: float) -> Tensor:
        return (sample_uniform(0, 1) < probability).float()

    images = images.lerp(images.roll(1, dims=1), sample_condition(0.25) * sample_uniform(0, 1, 3))
    images = images.lerp(images.flip(1), sample_condition(0.12))
    gray = images.mean(dim=1, keepdim=True)
    images = images.lerp(gray, sample_condition(0.5) * sample_uniform(-0.3, 0.5))
    images = images.lerp(1 - images, sample_condition(0.06))
    images = images.lerp(
        sample_uniform(0.2, 0.9, 3), sample_condition(0.25) * sample_uniform(0, 0.45)
    )
    images = images.clamp(1e-4, 1) ** sample_uniform(-0.3, 0.3).exp()
    images = images * (sample_uniform(0.7, 1.12) * sample_uniform(0.92, 1.08, 3))
    # Exposing for dark agar clips the colonies and the wall.
    clipping_gain = (sample_uniform(0.4, 0.65) / images.mean(dim=(1, 2, 3), keepdim=True)).clamp(
        1, 2.2
    )
    images = images * clipping_gain ** sample_condition(0.2)
    return images.clamp(0, 1).contiguous(memory_format=torch.channels_last)
