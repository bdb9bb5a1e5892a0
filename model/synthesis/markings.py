"""Inkjet lot numbers, marker writing and counting grids."""

import string

import cv2
import numpy as np
from numpy.random import Generator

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
    warp_field,
)

CHARACTERS = list(string.ascii_uppercase + string.digits * 4 + "aeiopxt::..//--    ")
INK_COLORS = (
    np.array([(15, 15, 20), (30, 30, 35), (20, 35, 140), (170, 25, 35), (15, 100, 60)]) / 255
)


def _sample_text(rng: Generator, length: int) -> str:
    return "".join(rng.choice(CHARACTERS, length))


def _transform_randomly(rng: Generator, field: FloatArray) -> FloatArray:
    matrix = cv2.getRotationMatrix2D((TILE_SIZE_PX / 2, TILE_SIZE_PX / 2), rng.uniform(0, 360), 1)
    matrix[:, 2] += rng.uniform(-150, 150, 2)
    return cv2.warpAffine(field, matrix, (TILE_SIZE_PX, TILE_SIZE_PX))


def draw_inkjet_text(scene: Scene) -> None:
    """Draw lines of dot-matrix text, whose dots are the size of small colonies."""
    rng = scene.rng
    mask = create_mask()
    pitch_px = rng.uniform(2.6, 6)
    dot_radius_px = pitch_px * rng.uniform(0.3, 0.6)
    fraction_bits = 4
    subpixel_scale = 1 << fraction_bits
    # Missing dots and wide columns isolate dots, as punctuation and diagonal strokes do.
    dropout_probability = rng.uniform(0, 0.35)
    spacing_px = np.array([pitch_px * rng.uniform(1, 1.5), pitch_px])
    top_px = 170.0
    for _ in range(rng.integers(2, 6)):
        row_count = int(rng.choice([7, 7, 8, 9, 14]))
        dots = np.zeros((row_count + 3, int(TILE_SIZE_PX / pitch_px)), np.uint8)
        origin = (int(rng.integers(0, 25)), row_count)
        text = _sample_text(rng, int(rng.integers(5, 26)))
        thickness = 1 + row_count // 14
        cv2.putText(dots, text, origin, cv2.FONT_HERSHEY_SIMPLEX, row_count / 24, 255, thickness)
        is_printed = (dots > 100) & (rng.random(dots.shape) > dropout_probability)
        centers = np.argwhere(is_printed)[:, ::-1] * spacing_px + (0, top_px)
        centers += rng.normal(0, pitch_px * rng.uniform(0.02, 0.14), centers.shape)
        radius = int(dot_radius_px * subpixel_scale)
        for center in (centers * subpixel_scale).astype(int).tolist():
            cv2.circle(mask, center, radius, 255, cv2.FILLED, cv2.LINE_AA, fraction_bits)
        top_px += (row_count + 2) * pitch_px
    alpha = _transform_randomly(rng, apply_blur(mask, sample_log_uniform(rng, 0.3, 1.4)))
    wear = np.clip(rng.uniform(0.4, 1.2) + rng.uniform(0, 0.2) * create_noise(rng, 25), 0, 1)
    ink_color = scene.agar_color.mean() * (
        rng.uniform(0.05, 0.35) + rng.uniform(0, (0.1, 0.1, 0.2))
    )
    blend_color(scene.image, ink_color, alpha * wear)


def draw_marker_writing(scene: Scene) -> None:
    """Draw handwriting, sharp on the lid or blurred through the agar."""
    rng = scene.rng
    mask = create_mask()
    scale = rng.uniform(1, 3.5)
    font = int(rng.choice([cv2.FONT_HERSHEY_SIMPLEX, cv2.FONT_HERSHEY_SCRIPT_SIMPLEX]))
    thickness_px = int(rng.uniform(2, 4 + 3 * scale))
    for line_index in range(rng.integers(1, 4)):
        origin = (int(rng.integers(30, 200)), int(180 + line_index * scale * 36))
        text = _sample_text(rng, int(rng.integers(2, 10))).replace(".", "-").replace(":", "1")
        cv2.putText(mask, text, origin, font, scale, 255, thickness_px, cv2.LINE_AA)
    strokes = warp_field(
        rng, apply_blur(mask, sample_log_uniform(rng, 0.5, 4)), 45, rng.uniform(1, 6)
    )
    density = np.clip(rng.uniform(0.4, 1) + rng.uniform(0, 0.2) * create_noise(rng, 8, 2), 0, 1)
    ink_color = rng.choice(INK_COLORS) * (1 if scene.is_backlit else rng.uniform(0.3, 1))
    blend_color(scene.image, ink_color, _transform_randomly(rng, strokes) * density)


def draw_grid(scene: Scene) -> None:
    """Draw the square grid of a colony counter or a contact plate."""
    rng = scene.rng
    pitch_px = sample_log_uniform(rng, 30, 130)
    half_width_px = sample_log_uniform(rng, 0.4, 2.5)
    angle = rng.uniform(0, np.pi)
    lines = np.zeros_like(GRID_X)
    for direction in (angle, angle + np.pi / 2):
        position_px = GRID_X * float(np.cos(direction)) + GRID_Y * float(np.sin(direction))
        distance_px = np.abs(position_px % pitch_px - pitch_px / 2)
        lines = np.maximum(lines, apply_smoothstep((half_width_px - distance_px) / 1.5))
    alpha = apply_blur(lines, sample_log_uniform(rng, 0.4, 2)) * rng.uniform(0.1, 0.8)
    blend_color(scene.image, 0.05 if scene.is_backlit or rng.random() < 0.3 else 0.8, alpha)
