"""Random fields and compositing operations shared by the plate layers."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

type FloatArray = NDArray[np.floating[Any]]

TILE_SIZE_PX = 512
GRID_Y, GRID_X = np.mgrid[:TILE_SIZE_PX, :TILE_SIZE_PX].astype(np.float32)


@dataclass
class Scene:
    """One tile of a plate at the scale of the model input. Layers modify `image` in place."""

    rng: Generator
    image: FloatArray
    """RGB values from 0 to 1."""
    agar_mask: FloatArray
    agar_color: FloatArray
    is_backlit: bool
    """Whether opaque matter is darker than the agar."""


def sample_log_uniform(rng: Generator, low: float, high: float) -> float:
    """Return a value between `low` and `high` whose logarithm is uniformly distributed."""
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def sample_matter_color(scene: Scene, contrast: float) -> FloatArray:
    """Return the colour of unpigmented matter that differs from the agar by about `contrast`."""
    rng = scene.rng
    if scene.is_backlit:
        red = rng.uniform(-0.1, 1)
        direction = -np.array([red, red + (1 - red) * rng.uniform(0.15, 0.7), 1])
    else:
        direction = np.array([1, rng.uniform(0.6, 1.05), rng.uniform(-0.3, 1.05)])
    return np.clip(scene.agar_color + contrast * direction, 0, 1.1).astype(np.float32)


def create_mask() -> NDArray[np.uint8]:
    """Return an empty 8-bit tile; OpenCV antialiases only at this depth."""
    return np.zeros((TILE_SIZE_PX, TILE_SIZE_PX), np.uint8)


def create_noise(rng: Generator, cell_size_px: float, octave_count: int = 1) -> FloatArray:
    """Return smooth noise with a mean of 0 and a standard deviation near 1."""
    cell_count = int(TILE_SIZE_PX / max(cell_size_px, 1)) + 2
    cells = rng.standard_normal((cell_count, cell_count), np.float32)
    noise = cv2.resize(cells, (TILE_SIZE_PX, TILE_SIZE_PX), interpolation=cv2.INTER_CUBIC)
    if octave_count > 1:
        noise += 0.45 * create_noise(rng, cell_size_px / 2.5, octave_count - 1)
    return noise


def apply_blur(field: NDArray[Any], sigma_px: float) -> FloatArray:
    """Return a Gaussian blur of `field`; an 8-bit mask is rescaled to the range 0 to 1."""
    values = field.astype(np.float32) / 255 if field.dtype == np.uint8 else field
    return cv2.GaussianBlur(values, (0, 0), sigma_px)


def apply_smoothstep(field: FloatArray) -> FloatArray:
    """Return a smooth transition from 0 at `field` <= -0.5 to 1 at `field` >= 0.5."""
    ramp = np.clip(field + 0.5, 0, 1)
    return ramp * ramp * (3 - 2 * ramp)


def warp_field(
    rng: Generator, field: FloatArray, cell_size_px: float, amplitude_px: float
) -> FloatArray:
    """Return `field` displaced by smooth noise."""
    source_x = GRID_X + amplitude_px * create_noise(rng, cell_size_px, 2)
    source_y = GRID_Y + amplitude_px * create_noise(rng, cell_size_px, 2)
    return cv2.remap(field, source_x, source_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)


def blend_color(image: FloatArray, color: FloatArray | float, alpha: FloatArray) -> None:
    """Composite `color` (a grey level or an RGB triple) over `image` in place."""
    # Equals image += (color - image) * alpha, at several times the speed of NumPy broadcasting.
    negation = np.column_stack([-np.eye(3), np.broadcast_to(color, 3)])
    difference = cv2.transform(image, negation)
    cv2.accumulateProduct(difference, cv2.merge([alpha.astype(np.float32)] * 3), image)
