"""Matter that is not a colony: food residue, dust, scratches, bubbles and condensation."""

import cv2
import numpy as np

from synthesis.drawing import (
    GRID_X,
    GRID_Y,
    TILE_SIZE_PX,
    FloatArray,
    Scene,
    apply_blur,
    apply_smoothstep,
    blend_color,
    create_mask,
    create_noise,
    sample_log_uniform,
    sample_matter_color,
    warp_field,
)


def _create_region(scene: Scene, edge_width_px: float, max_radius_px: float = 320) -> FloatArray:
    rng = scene.rng
    x, y = rng.uniform(60, TILE_SIZE_PX - 60, 2).tolist()
    radius_px = rng.uniform(0.25, 1) * max_radius_px
    distance_px = np.hypot(GRID_X - x, GRID_Y - y) + rng.uniform(20, 60) * create_noise(rng, 150, 4)
    return apply_smoothstep((radius_px - distance_px) / edge_width_px) * scene.agar_mask


def _sample_positions(scene: Scene, density: FloatArray, attempt_count: int) -> FloatArray:
    positions = scene.rng.uniform(0, TILE_SIZE_PX, (attempt_count, 2))
    columns, rows = positions.astype(int).T
    return positions[scene.rng.random(attempt_count) < density[rows, columns]]


def draw_turbidity(scene: Scene, contrast: float, opacity: float) -> None:
    """Draw incompletely mixed sample: an opaque region, or streaks."""
    rng = scene.rng
    alpha = _create_region(scene, sample_log_uniform(rng, 8, 200))
    streaks = warp_field(rng, create_noise(rng, rng.uniform(15, 90), 4), 140, rng.uniform(3, 55))
    if rng.random() < 0.4:
        filaments = np.exp(-np.abs(streaks) * rng.uniform(1.5, 6))
        alpha *= apply_blur(filaments, 1) * np.clip(0.4 + 0.3 * create_noise(rng, 50, 2), 0, 1)
    else:
        alpha *= np.clip(rng.uniform(0.5, 0.9) + streaks * rng.uniform(0.02, 0.25), 0, 1)
    blend_color(scene.image, sample_matter_color(scene, contrast), alpha * opacity)


def draw_precipitate(scene: Scene, contrast: float) -> None:
    """Draw a dense field of flocculated sample."""
    rng = scene.rng
    region = _create_region(scene, rng.uniform(60, 300))
    grain_size_px = sample_log_uniform(rng, 2.2, 13)
    grains = warp_field(
        rng, create_noise(rng, grain_size_px, 2), 130, sample_log_uniform(rng, 2, 35)
    )
    threshold = rng.uniform(0.2, 1.6) + (1 - region) * rng.uniform(0, 1.8)
    threshold += rng.uniform(0, 0.4) * create_noise(rng, 40)
    alpha = apply_smoothstep((grains - threshold) / rng.uniform(0.6, 2.8))
    alpha = apply_blur(alpha, rng.uniform(0.5, 1.3)) * region ** rng.uniform(0.4, 1.2)
    blend_color(scene.image, sample_matter_color(scene, contrast), alpha)


def draw_curds(scene: Scene, contrast: float) -> None:
    """Draw a patch of coagulated sample: rounded lumps with narrow gaps between them."""
    rng = scene.rng
    region = _create_region(scene, rng.uniform(40, 140), max_radius_px=170)
    lumps = warp_field(rng, create_noise(rng, rng.uniform(7, 24)), 70, rng.uniform(2, 14))
    threshold = rng.uniform(0.3, 0.9) + (1 - region)
    alpha = apply_smoothstep((np.abs(lumps) - threshold) / rng.uniform(0.5, 1.6))
    alpha = apply_blur(alpha, rng.uniform(0.8, 1.8)) * region
    blend_color(scene.image, sample_matter_color(scene, contrast), alpha)


def _create_fragments(scene: Scene, positions: FloatArray, radius_px: float) -> FloatArray:
    rng = scene.rng
    supersampling = 3
    mask = np.zeros((TILE_SIZE_PX * supersampling, TILE_SIZE_PX * supersampling), np.uint8)
    for position in positions:
        shape = rng.normal(0, 0.7, (7, 2)) @ rng.normal(0, 0.8, (2, 2))
        shape = shape[np.argsort(np.arctan2(shape[:, 1], shape[:, 0]))]
        corners = (position + shape * radius_px * rng.lognormal(0, 0.4)) * supersampling
        cv2.fillPoly(mask, [corners.astype(np.int32)], int(rng.integers(70, 256)))
    fragments = cv2.resize(mask, (TILE_SIZE_PX, TILE_SIZE_PX), interpolation=cv2.INTER_AREA)
    return apply_blur(fragments, sample_log_uniform(rng, 0.4, 1.3))


def draw_food_particles(scene: Scene, contrast: float) -> None:
    """Draw angular fragments: many small ones and a few large ones."""
    rng = scene.rng
    region = np.maximum(_create_region(scene, 250), scene.agar_mask * rng.uniform(0, 0.6))
    is_pigmented = rng.random() < 0.25
    color = (
        rng.uniform(0, (0.5, 0.3, 0.1)) if is_pigmented else sample_matter_color(scene, contrast)
    )
    particle_count = sample_log_uniform(rng, 150, 2000)
    for radius_px, fraction in (
        (rng.uniform(1, 2.2), 1),
        (rng.uniform(2.5, 7), rng.uniform(0, 0.05 if is_pigmented else 0.01)),
    ):
        positions = _sample_positions(scene, region, int(particle_count * fraction))
        blend_color(scene.image, color, _create_fragments(scene, positions, radius_px))


def draw_dust(scene: Scene) -> None:
    """Draw specks, fibres and scratches on the plastic."""
    rng = scene.rng
    positions = rng.uniform(0, TILE_SIZE_PX, (int(sample_log_uniform(rng, 6, 200)), 2))
    specks = _create_fragments(scene, positions, rng.uniform(0.5, 1.4))
    fibres = create_mask()
    for _ in range(int(sample_log_uniform(rng, 0.4, 12))):
        steps = rng.normal(0, 1, 2) + np.cumsum(rng.normal(0, rng.uniform(0, 0.7), (8, 2)), axis=0)
        path = np.cumsum(steps, axis=0) * sample_log_uniform(rng, 0.7, 12)
        points = (rng.uniform(0, TILE_SIZE_PX, 2) + path).astype(np.int32)
        cv2.polylines(fibres, [points], False, int(rng.integers(30, 180)), 1, cv2.LINE_AA)
    alpha = np.maximum(specks, apply_blur(fibres, 0.6)) * rng.uniform(0.25, 1)
    gray_level = 0.1 if scene.is_backlit and rng.random() < 0.85 else 0.9
    is_behind_agar = rng.random() < 0.35
    color = sample_matter_color(scene, 0.35) if is_behind_agar else gray_level
    blend_color(scene.image, color, alpha)


def draw_bubbles(scene: Scene) -> None:
    """Draw a few air bubbles, or a field of condensation droplets: outlines with glints."""
    rng = scene.rng
    if rng.random() < 0.3:
        positions = _sample_positions(
            scene, _create_region(scene, 80), int(rng.integers(200, 2000))
        )
        median_radius_px = rng.uniform(2, 6)
    else:
        positions = _sample_positions(scene, scene.agar_mask, int(rng.integers(1, 20)))
        median_radius_px = sample_log_uniform(rng, 3, 14)
    outlines, glints = create_mask(), create_mask()
    light_angle, arc_angle = rng.uniform(0, 360), rng.uniform(40, 360)
    for center in positions.astype(int).tolist():
        radius_px = max(2, int(median_radius_px * rng.lognormal(0, 0.4)))
        cv2.circle(outlines, center, radius_px + 1, 255, 1 + radius_px // 9, cv2.LINE_AA)
        axes = (radius_px, radius_px)
        cv2.ellipse(glints, center, axes, light_angle, 0, arc_angle, 255, 1, cv2.LINE_AA)
    sigma_px = rng.uniform(0.4, 1)
    outline_opacity = rng.uniform(0.3, 0.9) if scene.is_backlit else rng.uniform(0, 0.5)
    blend_color(
        scene.image, scene.agar_color * 0.25, apply_blur(outlines, sigma_px) * outline_opacity
    )
    blend_color(scene.image, 0.95, apply_blur(glints, sigma_px) * rng.uniform(0.2, 0.8))
