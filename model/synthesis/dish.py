"""The bench, the agar, the dish wall, reflections and the camera."""

import cv2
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
    create_mask,
    create_noise,
    sample_log_uniform,
    sample_matter_color,
    warp_field,
)

# Clear agars over a dark bench, then blood, chocolate and violet red bile agar.
FRONT_LIT_AGAR_COLORS = np.array(
    [
        (95, 88, 50),
        (70, 68, 55),
        (110, 100, 70),
        (130, 95, 40),
        (120, 125, 115),
        (160, 145, 80),
        (170, 35, 35),
        (90, 50, 30),
        (110, 45, 70),
    ]
)
# Clear agars over a light box or paper, then MacConkey and a blue-green indicator agar.
BACKLIT_AGAR_COLORS = np.array(
    [
        (225, 210, 150),
        (195, 210, 165),
        (230, 225, 210),
        (235, 190, 95),
        (185, 155, 105),
        (130, 140, 110),
        (215, 110, 115),
        (120, 175, 170),
    ]
)


def sample_agar_color(rng: Generator, is_backlit: bool) -> FloatArray:
    """Return the RGB colour of a random medium."""
    base_color = rng.choice(BACKLIT_AGAR_COLORS if is_backlit else FRONT_LIT_AGAR_COLORS) / 255
    return np.clip(base_color * rng.uniform(0.7, 1.1) + rng.normal(0, 0.03, 3), 0.03, 0.95)


def create_dish(rng: Generator) -> tuple[Scene, FloatArray]:
    """Return a tile of an empty dish and each pixel's signed distance from the agar edge."""
    radius_px = rng.uniform(390, 500)
    direction = rng.uniform(0, 2 * np.pi)
    offset_px = radius_px * rng.uniform(0, 0.85)
    distance_px = np.hypot(
        (GRID_X - TILE_SIZE_PX / 2 - float(offset_px * np.cos(direction))) * rng.uniform(1, 1.08),
        GRID_Y - TILE_SIZE_PX / 2 - float(offset_px * np.sin(direction)),
    )
    edge_distance_px = distance_px - radius_px

    is_backlit = rng.random() < 0.42
    agar_color = sample_agar_color(rng, is_backlit)
    agar_mask = apply_smoothstep(-edge_distance_px / rng.uniform(2, 10))

    image = _create_bench(rng)
    wall_mask = apply_smoothstep((rng.uniform(15, 50) - edge_distance_px) / 2)
    blend_color(image, agar_color, np.maximum(agar_mask, wall_mask * rng.uniform(0.1, 0.9)))
    meniscus = np.exp(-np.abs(edge_distance_px) / sample_log_uniform(rng, 8, 130)) * wall_mask
    image += meniscus[..., None] * (rng.normal(0.03, 0.08) + rng.normal(0, 0.025, 3))
    grain = create_noise(rng, sample_log_uniform(rng, 1.5, 6)) * sample_log_uniform(rng, 1e-3, 0.02)
    image *= 1 + grain[..., None]
    return Scene(rng, image, agar_mask, agar_color, is_backlit), edge_distance_px


def _create_bench(rng: Generator) -> FloatArray:
    color = np.clip(rng.choice([0.05, 0.15, 0.5, 0.85]) + rng.normal(0, 0.05, 3), 0, 1)
    texture = create_noise(rng, sample_log_uniform(rng, 2, 60), 2)
    if rng.random() < 0.3:
        texture = 3 * apply_smoothstep(3 * (texture - 1.3)) * float(rng.choice([-1, 1]))
    return (color + texture[..., None] * sample_log_uniform(rng, 0.003, 0.15)).astype(np.float32)


def draw_backdrop(scene: Scene) -> None:
    """Draw what shows through clear agar: a textured bench, wood grain, a hand or a window."""
    rng = scene.rng
    if rng.random() < 0.5:
        shapes = create_noise(rng, rng.uniform(150, 400), 2)
        pattern = apply_smoothstep(shapes * sample_log_uniform(rng, 1, 20)) - 0.7
        strength = rng.uniform(0.1, 0.5)
    else:
        texture = create_noise(rng, sample_log_uniform(rng, 2, 12), 2)
        center = (TILE_SIZE_PX / 2, TILE_SIZE_PX / 2)
        matrix = cv2.getRotationMatrix2D(center, rng.uniform(0, 180), 1)
        matrix[0] /= sample_log_uniform(rng, 1, 30)
        flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
        pattern = cv2.warpAffine(texture, matrix, texture.shape, None, flags, cv2.BORDER_REFLECT)
        strength = sample_log_uniform(rng, 0.005, 0.04)
    scene.image *= 1 + strength * pattern[..., None]


def draw_wall(scene: Scene, edge_distance_px: FloatArray) -> None:
    """Draw the wall, the lid and the stacking ring, with their glints and moulding marks."""
    rng = scene.rng
    if edge_distance_px.max() < -60:
        return
    if rng.random() < 0.4:
        # Seen through the base, the agar outside the stacking ring has another tint.
        band = apply_smoothstep((rng.uniform(10, 45) - np.abs(edge_distance_px)) / 4)
        blend_color(scene.image, sample_matter_color(scene, 0.4), band * rng.uniform(0.1, 0.5))
    for _ in range(rng.integers(3, 9)):
        offset_px = rng.uniform(-55, 0) if rng.random() < 0.35 else rng.uniform(-3, 50)
        width_px = sample_log_uniform(rng, 0.6, 3 if offset_px < -3 else 6)
        ring = apply_smoothstep((width_px - np.abs(edge_distance_px - offset_px)) / (1 + width_px))
        modulation = create_noise(rng, sample_log_uniform(rng, 4, 400))
        alpha = np.clip(rng.uniform(0, 0.8) + rng.uniform(0.1, 0.5) * modulation, 0, 1)
        color = scene.agar_color * rng.uniform(0.1, 0.7) + rng.choice([0, 0.4, 0.8])
        blend_color(scene.image, color, ring * alpha)

    for _ in range(rng.integers(0, 4)):
        ring_pixels = np.argwhere(np.abs(edge_distance_px - rng.uniform(-30, 45)) < 2)
        if len(ring_pixels) == 0:
            continue
        marks = create_mask()
        max_axis_px = rng.integers(6, 15)
        for y, x in rng.choice(ring_pixels, int(sample_log_uniform(rng, 1, 30))).tolist():
            is_filled = edge_distance_px[y, x] > 20 and rng.random() < 0.5
            axes = rng.integers(1 if is_filled else 4, max_axis_px, 2).tolist()
            thickness = cv2.FILLED if is_filled else int(rng.integers(1, 1 + min(axes) // 2))
            cv2.ellipse(
                marks, (x, y), axes, rng.uniform(0, 180), 0, 360, 255, thickness, cv2.LINE_AA
            )
        alpha = apply_blur(marks, rng.uniform(0.5, 1.3)) * rng.uniform(0.3, 1)
        blend_color(scene.image, float(rng.choice([0.1, 1])), alpha)


def draw_reflections(scene: Scene) -> None:
    """Draw a window or a row of lamps reflected by the lid or the agar."""
    rng = scene.rng
    mask = create_mask()
    is_lamp = rng.random() < 0.5
    size_px = (rng.uniform(2, 25), rng.uniform(40, 160)) if is_lamp else rng.uniform(120, 450, 2)
    center, step = rng.uniform(0, TILE_SIZE_PX, 2), rng.normal(0, 35, 2)
    angle = rng.uniform(0, 180)
    for index in range(rng.integers(1, 4)):
        corners = cv2.boxPoints((tuple(center + index * step), tuple(size_px), angle))
        cv2.fillConvexPoly(mask, corners.astype(np.int32), 255, cv2.LINE_AA)
    alpha = warp_field(
        rng, apply_blur(mask, sample_log_uniform(rng, 0.8, 6)), 90, rng.uniform(0, 9)
    )
    opacity = rng.uniform(0.3, 0.9) if is_lamp else rng.uniform(0.04, 0.3)
    blend_color(scene.image, rng.uniform(0.85, 1, 3), alpha * opacity)


def simulate_camera(rng: Generator, image: FloatArray) -> NDArray[np.uint8]:
    """Apply uneven light, defocus, motion blur, sensor noise, sharpening and JPEG compression."""
    illumination = 1 + create_noise(rng, 400) * rng.uniform(0, 0.08)
    if rng.random() < 0.2:
        shadow = apply_smoothstep(create_noise(rng, 400) * sample_log_uniform(rng, 1, 12))
        illumination *= 1 - rng.uniform(0.1, 0.4) * shadow
    image = apply_blur(image * illumination[..., None], sample_log_uniform(rng, 0.3, 1.2))
    if rng.random() < 0.12:
        image = cv2.blur(image, (int(rng.choice([3, 5])), int(rng.choice([1, 3]))))
    noise = create_noise(rng, rng.uniform(1, 2.2))[..., None]
    chroma_noise = np.dstack([create_noise(rng, 3) for _ in range(3)])
    image += (noise + rng.uniform(0, 0.7) * chroma_noise) * sample_log_uniform(rng, 0.001, 0.014)
    if rng.random() < 0.15:
        # A dish that fills little of the photo is enlarged to the model input.
        side_px = int(TILE_SIZE_PX * rng.uniform(0.45, 0.9))
        image = cv2.resize(cv2.resize(image, (side_px, side_px)), (TILE_SIZE_PX, TILE_SIZE_PX))
    if rng.random() < 0.3:
        image += (image - apply_blur(image, rng.uniform(1, 2.5))) * rng.uniform(0.3, 1.2)
    pixels = (np.clip(image, 0, 1) * 255 + 0.5).astype(np.uint8)
    quality = int(rng.integers(65, 100))
    _, jpeg = cv2.imencode(".jpg", pixels[..., ::-1], [cv2.IMWRITE_JPEG_QUALITY, quality])
    return cv2.imdecode(jpeg, cv2.IMREAD_COLOR_RGB)
