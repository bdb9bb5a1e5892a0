"""The appearance that the colonies of one species share on a plate."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from synthesis.drawing import FloatArray, Scene, sample_log_uniform, sample_matter_color

type ColonyForm = Literal["circular", "spreading", "embedded"]

RADIUS_RANGES_PX: dict[ColonyForm, tuple[float, float]] = {
    "circular": (2.4, 24),
    "spreading": (13, 70),
    "embedded": (1.9, 10),
}
# Tetrazolium red, violet, chromogenic blue and green, black, yellow and white.
PIGMENT_COLORS = np.array(
    [
        (170, 25, 40),
        (120, 30, 110),
        (30, 80, 170),
        (20, 130, 120),
        (20, 20, 20),
        (235, 180, 30),
        (245, 240, 225),
    ]
)


@dataclass(frozen=True)
class Morphology:
    """Lengths without a unit are fractions of the colony radius."""

    form: ColonyForm
    radius_px: float
    color: FloatArray
    opacity: float
    contrast: float
    """The largest difference from the agar in any channel."""
    edge_width: float
    raggedness: float
    radial_density: FloatArray
    """Relative opacity at evenly spaced distances from the centre to the edge."""
    center_color: FloatArray
    center_radius: float
    texture_strength: float
    relief_strength: float
    glint_strength: float
    halo_strength: float


def sample_morphology(scene: Scene, form: ColonyForm) -> Morphology:
    """Return a species that is visible on the agar of `scene`."""
    rng = scene.rng

    def sample_optional(probability: float, low: float, high: float) -> float:
        return sample_log_uniform(rng, low, high) if rng.random() < probability else 0

    radius_px = sample_log_uniform(rng, *RADIUS_RANGES_PX[form])
    # A large colony stays visible at a lower contrast than a small one.
    min_contrast = (0.1 if form == "embedded" else 0.022) + 0.2 / radius_px
    contrast = sample_log_uniform(rng, min_contrast, 0.75)
    opacity = rng.uniform(min(0.15 + 1.3 * contrast, 0.95), 1)
    color = sample_matter_color(scene, contrast / opacity)
    pigment = np.clip(rng.choice(PIGMENT_COLORS) / 255 + rng.normal(0, 0.06, 3), 0, 1)
    if rng.random() < 0.2 and np.abs(pigment - scene.agar_color).max() * opacity > min_contrast:
        color = pigment

    distances = np.linspace(0, 1, 12)
    radial_density = 1 - rng.uniform(0, 0.75) * distances ** rng.uniform(1.2, 4)
    if radius_px > 9 and rng.random() < 0.45:
        ring = np.exp(-(((distances - rng.uniform(0.6, 1)) / rng.uniform(0.1, 0.3)) ** 2))
        radial_density = radial_density * rng.uniform(0.45, 0.9) + ring * rng.uniform(0.1, 0.6)

    is_surface = form != "embedded"
    return Morphology(
        form=form,
        radius_px=radius_px,
        color=color,
        opacity=opacity,
        contrast=float(np.abs(color - scene.agar_color).max() * opacity),
        edge_width=sample_log_uniform(rng, 0.03, 0.6),
        raggedness=sample_log_uniform(rng, 0.008, 0.04 if form == "circular" else 0.14),
        radial_density=np.clip(radial_density, 0, 1),
        center_color=pigment if rng.random() < 0.3 else color + (color - scene.agar_color) * 0.6,
        center_radius=sample_optional(0.25 * is_surface, 0.12, 0.7),
        texture_strength=sample_optional(0.5 * (radius_px > 10), 0.02, 0.16),
        relief_strength=sample_optional(0.45 * is_surface, 0.03, 0.3),
        glint_strength=sample_optional(0.5 * (form == "circular"), 0.25, 1),
        halo_strength=sample_optional(0.2, 0.25, 1),
    )
