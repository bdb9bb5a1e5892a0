"""Training tiles, cut from labelled photos or synthesized, and their targets."""

import json
from dataclasses import dataclass, replace
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from synthesis.colonies import Colony
from synthesis.dish import sample_agar_color, simulate_camera
from synthesis.drawing import (
    TILE_SIZE_PX,
    FloatArray,
    Scene,
    sample_log_uniform,
    sample_matter_color,
)
from synthesis.plate import draw_artifacts, synthesize_tile

OUTPUT_STRIDE = 2
TARGET_SIZE_PX = TILE_SIZE_PX // OUTPUT_STRIDE
PHOTO_WIDTH_PX = 1152
PHOTO_PROBABILITY = 0.48
# The dataset's boxes are loose: a colony fills about this fraction of its labelled radius.
LABEL_RADIUS_FACTOR = 0.7
# Colonies differ from blood agar mostly in green and blue.
COLONY_CHANNEL_WEIGHTS = np.array([0.2, 0.5, 0.3])


@dataclass(frozen=True)
class Photo:
    """An RGB photo cropped to the dish, with one (x, y, radius) row in pixels per colony."""

    pixels: NDArray[np.uint8]
    colonies: FloatArray


def load_training_photos(data_directory: Path) -> list[Photo]:
    """Load the photos that `manifest.json` in `data_directory` assigns to the `train` split."""
    photos = []
    for record in json.loads((data_directory / "manifest.json").read_text()):
        if record["split"] != "train":
            continue
        width, height = PHOTO_WIDTH_PX, round(PHOTO_WIDTH_PX * record["height"] / record["width"])
        pixels = cv2.imread(str(data_directory / record["file"]), cv2.IMREAD_COLOR_RGB)
        pixels = cv2.resize(pixels, (width, height), interpolation=cv2.INTER_AREA)
        labels = np.reshape([(c["x"], c["y"], c["radius"]) for c in record["colonies"]], (-1, 3))
        colonies = labels * (width, height, width * LABEL_RADIUS_FACTOR) - (0.5, 0.5, 0)
        photos.append(Photo(pixels, colonies))
    return photos


def recolor_scene(source: Scene) -> Scene:
    """Return a photo of blood agar in the colours of another medium, front-lit or backlit."""
    rng = source.rng
    is_backlit = rng.random() < 0.5
    scene = replace(source, agar_color=sample_agar_color(rng, is_backlit), is_backlit=is_backlit)
    brightness = (source.image - source.agar_color) @ COLONY_CHANNEL_WEIGHTS
    tint = (sample_matter_color(scene, 0.3) - scene.agar_color) * rng.uniform(2.5, 4.5)
    scene.image = np.clip(scene.agar_color + brightness[..., None] * tint, 0, 1).astype(np.float32)
    return scene


def crop_photo(rng: Generator, photo: Photo) -> tuple[NDArray[np.uint8], list[Colony]]:
    """Return a rotated and scaled tile of `photo`; some tiles get synthetic artifacts."""
    scale = sample_log_uniform(rng, 0.75, 1) if rng.random() < 0.7 else rng.uniform(0.55, 1.4)
    center = rng.uniform(0.15, 0.85, 2) * PHOTO_WIDTH_PX
    matrix = cv2.getRotationMatrix2D(tuple(center), rng.uniform(0, 360), scale)
    if rng.random() < 0.3:
        matrix[0] *= rng.uniform(0.82, 1)  # The foreshortening of a tilted camera.
    matrix[:, 2] = TILE_SIZE_PX / 2 - matrix[:, :2] @ center
    pixels = cv2.warpAffine(photo.pixels, matrix, (TILE_SIZE_PX, TILE_SIZE_PX))
    positions = photo.colonies[:, :2] @ matrix[:, :2].T + matrix[:, 2]
    colonies = [
        Colony(x, y, radius_px * scale)
        for (x, y), radius_px in zip(positions, photo.colonies[:, 2], strict=True)
        if min(x, y) >= 0 and max(x, y) < TILE_SIZE_PX
    ]
    if rng.random() < 0.38:
        image = pixels.astype(np.float32) / 255
        agar_color = np.median(photo.pixels[::32, ::32], axis=(0, 1)) / 255
        scene = Scene(rng, image, np.ones_like(image[..., 0]), agar_color, is_backlit=False)
        if rng.random() < 0.55:
            scene = recolor_scene(scene)
        draw_artifacts(scene)
        pixels = simulate_camera(rng, scene.image)
    return pixels, colonies


def build_targets(colonies: list[Colony], has_exact_sizes: bool) -> FloatArray:
    """Return three planes: centre heatmap, log diameter in input pixels, and diameter weight."""
    targets = np.zeros((3, TARGET_SIZE_PX, TARGET_SIZE_PX), np.float32)
    cell_centers_px = (np.arange(TARGET_SIZE_PX) + 0.5) * OUTPUT_STRIDE - 0.5
    for x, y, radius_px in colonies:
        sigma_px = 1.6 + 0.14 * radius_px
        rows, columns = (
            slice(*np.searchsorted(cell_centers_px, (value - 3 * sigma_px, value + 3 * sigma_px)))
            for value in (y, x)
        )
        distance_px = np.hypot(cell_centers_px[columns] - x, cell_centers_px[rows, None] - y)
        peak = np.exp(-0.5 * (distance_px / sigma_px) ** 2)
        peak /= peak.max()
        heatmap, log_diameter, weight = targets[:, rows, columns]
        is_nearest = peak > heatmap
        heatmap[is_nearest] = peak[is_nearest]
        log_diameter[is_nearest] = np.log(2 * radius_px)
        weight[is_nearest] = has_exact_sizes * peak[is_nearest] ** 2 / np.sum(peak**2)
    return targets.astype(np.float16)


def create_example(rng: Generator, photos: list[Photo]) -> tuple[NDArray[np.uint8], FloatArray]:
    """Return the pixels and targets of one random tile."""
    if rng.random() < PHOTO_PROBABILITY:
        pixels, colonies = crop_photo(rng, photos[rng.integers(len(photos))])
        return pixels, build_targets(colonies, has_exact_sizes=False)
    image, colonies = synthesize_tile(rng)
    return simulate_camera(rng, image), build_targets(colonies, has_exact_sizes=True)
