"""Placement and rendering of colonies."""

from typing import NamedTuple

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from synthesis.drawing import (
    GRID_X,
    GRID_Y,
    TILE_SIZE_PX,
    FloatArray,
    Scene,
    apply_blur,
    apply_smoothstep,
    blend_color,
    create_noise,
    sample_log_uniform,
)
from synthesis.morphology import Morphology

MIN_RADIUS_PX = 1.5
MAX_RADIUS_PX = 105
CROWDED_PLATE_PROBABILITY = 0.12


class Colony(NamedTuple):
    """A colony in tile coordinates, where integers are pixel centres."""

    x: float
    y: float
    radius_px: float


def place_colonies(
    rng: Generator, morphology: Morphology, region: NDArray[np.bool], existing: list[Colony]
) -> list[Colony]:
    """Return new colonies in `region`. Some touch, but none hides the centre of another."""
    count_limit = 500 if rng.random() < CROWDED_PLATE_PROBABILITY else 140
    max_count = min(count_limit, 0.2 * (TILE_SIZE_PX / morphology.radius_px) ** 2)
    size_spread, cluster_probability = rng.uniform(0.05, 0.4), sample_log_uniform(rng, 0.04, 0.7)
    colonies = list(existing)
    for _ in range(int(sample_log_uniform(rng, max(1, max_count / 50), max_count))):
        radius_px = morphology.radius_px * rng.lognormal(0, size_spread)
        radius_px = min(max(radius_px, MIN_RADIUS_PX), MAX_RADIUS_PX)
        x, y = rng.uniform(0, TILE_SIZE_PX, 2).tolist()
        if colonies and rng.random() < cluster_probability:
            neighbor = colonies[rng.integers(len(colonies))]
            distance_px = (radius_px + neighbor.radius_px) * rng.uniform(0.35, 1.1)
            angle = rng.uniform(0, 2 * np.pi)
            x = neighbor.x + distance_px * float(np.cos(angle))
            y = neighbor.y + distance_px * float(np.sin(angle))
        colony = Colony(x, y, radius_px)
        is_inside_tile = min(x, y) >= 0 and max(x, y) < TILE_SIZE_PX
        if is_inside_tile and region[int(y), int(x)] and _is_distinct(colony, colonies):
            colonies.append(colony)
    return colonies[len(existing) :]


def _is_distinct(colony: Colony, others: list[Colony]) -> bool:
    for other in others:
        smaller_px, larger_px = sorted((colony.radius_px, other.radius_px))
        min_distance_px = max(4.5, larger_px - 0.3 * smaller_px)
        if (colony.x - other.x) ** 2 + (colony.y - other.y) ** 2 < min_distance_px**2:
            return False
    return True


def _compute_relative_distance(
    rng: Generator, morphology: Morphology, offset_x: FloatArray, offset_y: FloatArray
) -> FloatArray:
    """Return a field that is 0 at the centre and 1 on a random outline; offsets are in radii."""
    distance = np.hypot(offset_x, offset_y)
    angle = np.arctan2(offset_y, offset_x)
    angles = np.linspace(-np.pi, np.pi, 129)
    harmonics = np.arange(2, 26)[:, None]
    amplitudes = rng.normal(0, morphology.raggedness, harmonics.shape) / harmonics**0.7
    phases = rng.uniform(0, 2 * np.pi, harmonics.shape)
    outline = 1 + (amplitudes * np.cos(harmonics * angles + phases)).sum(axis=0)
    if morphology.form == "embedded":
        # A colony inside the agar is one lens seen from any side, or several joined lenses.
        lenses = []
        for _ in range(rng.choice([1, 1, 1, 1, 2, 3])):
            aspect_ratio = sample_log_uniform(rng, 1, 2.6)
            sine = np.abs(np.sin(angles + rng.uniform(0, np.pi)))
            lenses.append(aspect_ratio**0.6 / (1 + (aspect_ratio - 1) * sine**1.3))
        outline *= np.max(lenses, axis=0)
    return distance / np.interp(angle, angles, np.maximum(outline, 0.4))


def draw_colonies(scene: Scene, morphology: Morphology, colonies: list[Colony]) -> None:
    """Draw `colonies` as one layer, so that those that touch merge."""
    rng = scene.rng
    body, centers, height, glints, halos = np.zeros((5, TILE_SIZE_PX, TILE_SIZE_PX), np.float32)
    lights = rng.uniform(-0.7, 0.7, (rng.choice([1, 1, 2, 3]), 2)).tolist()
    glint_radius, halo_radius = rng.uniform(0.06, 0.22), rng.uniform(1.4, 2.5)
    glint_elongation = sample_log_uniform(rng, 1, 3)
    min_density = rng.uniform(0.55, 1)
    for x, y, radius_px in colonies:
        extent_px = radius_px * (3 if morphology.halo_strength else 1.9) + 3
        window = np.s_[
            max(0, int(y - extent_px)) : int(y + extent_px) + 1,
            max(0, int(x - extent_px)) : int(x + extent_px) + 1,
        ]
        offset_x, offset_y = (GRID_X[window] - x) / radius_px, (GRID_Y[window] - y) / radius_px
        distance = _compute_relative_distance(rng, morphology, offset_x, offset_y)
        coverage = apply_smoothstep((1 - distance) / (morphology.edge_width + 1.2 / radius_px))
        knots = np.linspace(0, 1, len(morphology.radial_density))
        density = np.interp(distance, knots, morphology.radial_density) * rng.uniform(
            min_density, 1
        )
        body[window] = (body[window] ** 4 + (coverage * density) ** 4) ** 0.25
        height[window] = np.maximum(height[window], radius_px * (1 - distance**2) / 2)
        if morphology.center_radius:
            centers[window] += apply_smoothstep(1.5 * (1 - distance / morphology.center_radius))
        if morphology.halo_strength:
            halos[window] += apply_smoothstep((halo_radius - np.hypot(offset_x, offset_y)) / 0.8)
        for light_x, light_y in lights if morphology.glint_strength else []:
            light_distance = np.hypot((offset_x - light_x) / glint_elongation, offset_y - light_y)
            glints[window] += apply_smoothstep((glint_radius - light_distance) * radius_px / 2)

    if morphology.halo_strength:
        # The agar's own colour gives a clearing in debris; an offset gives a precipitation zone.
        halo_color = scene.agar_color + (morphology.color - scene.agar_color) * rng.uniform(
            -0.2, 0.2
        )
        blend_color(
            scene.image, halo_color, np.minimum(halos, scene.agar_mask) * morphology.halo_strength
        )
    body *= 1 + morphology.texture_strength * create_noise(rng, rng.uniform(2, 9))
    blend_color(
        scene.image, morphology.color, np.minimum(body * morphology.opacity, 1) * scene.agar_mask
    )
    if morphology.center_radius:
        center_opacity = morphology.opacity * rng.uniform(0.3, 0.9)
        blend_color(
            scene.image,
            morphology.center_color,
            np.minimum(centers, scene.agar_mask) * center_opacity,
        )
    if morphology.relief_strength:
        slope_y, slope_x = np.gradient(apply_blur(height, 0.8))
        shading = -1.5 * (slope_x * lights[0][0] + slope_y * lights[0][1]) * scene.agar_mask
        scene.image *= 1 + morphology.relief_strength * shading[..., None]
    if morphology.glint_strength:
        blend_color(scene.image, 1, np.minimum(glints, 1) * morphology.glint_strength)
