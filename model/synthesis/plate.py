"""Composition of the layers into a spread plate or a pour plate."""

import cv2
import numpy as np
from numpy.random import Generator

from synthesis import debris, dish, markings
from synthesis.colonies import Colony, draw_colonies, place_colonies
from synthesis.drawing import FloatArray, Scene, apply_blur, sample_log_uniform
from synthesis.morphology import ColonyForm, Morphology, sample_morphology

POUR_PLATE_PROBABILITY = 0.42
EMPTY_PLATE_PROBABILITY = 0.06
# A colony is countable only where its contrast exceeds that of the food residue by this factor.
MIN_CONTRAST_RATIO = 1.6
ARTIFACT_PROBABILITIES = (
    (markings.draw_grid, 0.12),
    (markings.draw_inkjet_text, 0.35),
    (markings.draw_marker_writing, 0.22),
    (debris.draw_bubbles, 0.25),
    (debris.draw_dust, 0.75),
)
# Each entry is one species, and the probability that it grows on the plate.
POUR_PLATE_SPECIES: tuple[tuple[ColonyForm, float], ...] = (
    ("embedded", 1),
    ("embedded", 0.2),
    ("circular", 0.5),
    ("spreading", 0.25),
)
SPREAD_PLATE_SPECIES: tuple[tuple[ColonyForm, float], ...] = (
    ("circular", 0.8),
    ("circular", 0.25),
    ("spreading", 0.5),
    ("spreading", 0.1),
)


def draw_artifacts(scene: Scene) -> None:
    """Draw a random selection of markings, bubbles and dust."""
    for draw_artifact, probability in ARTIFACT_PROBABILITIES:
        if scene.rng.random() < probability:
            draw_artifact(scene)


def _draw_food_residue(scene: Scene) -> FloatArray:
    """Draw the residue of a food sample and return its local contrast against the agar."""
    rng = scene.rng
    clean_image = scene.image.copy()
    contrast = sample_log_uniform(rng, 0.1, 0.42)
    for _ in range(rng.integers(0, 3)):
        debris.draw_turbidity(scene, contrast * rng.uniform(0.3, 1.3), opacity=1)
    for _ in range(rng.integers(0, 4)):
        debris.draw_precipitate(scene, contrast * rng.uniform(0.6, 1.1))
    if rng.random() < 0.25:
        debris.draw_curds(scene, contrast * rng.uniform(0.7, 1.2))
    if rng.random() < 0.35:
        debris.draw_food_particles(scene, contrast * rng.uniform(0.6, 1.1))
    squared_difference = np.maximum.reduce(cv2.split((scene.image - clean_image) ** 2))
    return np.sqrt(apply_blur(squared_difference, 6))


def _is_visible_over(upper: Morphology, lower: Morphology, agar_color: FloatArray) -> bool:
    lower_color = agar_color + (lower.color - agar_color) * lower.opacity
    contrast = np.abs(upper.color - lower_color).max() * upper.opacity
    return upper.radius_px < lower.radius_px / 2.5 and contrast > 0.12 and not lower.center_radius


def synthesize_tile(rng: Generator) -> tuple[FloatArray, list[Colony]]:
    """Return one tile of a random plate, before the camera, and its colonies."""
    scene, edge_distance_px = dish.create_dish(rng)
    if rng.random() < 0.25:
        dish.draw_backdrop(scene)
    is_pour_plate = rng.random() < POUR_PLATE_PROBABILITY
    has_residue = is_pour_plate and rng.random() < 0.8
    residue_contrast = _draw_food_residue(scene) if has_residue else np.zeros_like(scene.agar_mask)
    is_wall_in_front = rng.random() < 0.3
    if not is_wall_in_front:
        dish.draw_wall(scene, edge_distance_px + max(0, rng.uniform(-15, 25)))
    draw_artifacts(scene)

    species = POUR_PLATE_SPECIES if is_pour_plate else SPREAD_PLATE_SPECIES
    is_empty = rng.random() < EMPTY_PLATE_PROBABILITY
    morphologies = [
        sample_morphology(scene, form)
        for form, probability in species
        if not is_empty and rng.random() < probability
    ]
    drawn: list[tuple[Morphology, Colony]] = []
    for morphology in sorted(morphologies, key=lambda entry: -entry.radius_px):
        obstacles = [
            colony
            for lower, colony in drawn
            if not _is_visible_over(morphology, lower, scene.agar_color)
        ]
        # A halo clears part of the residue around a colony.
        min_contrast = residue_contrast * (MIN_CONTRAST_RATIO - 0.8 * morphology.halo_strength)
        region = (scene.agar_mask > 0.9) & (morphology.contrast > min_contrast)
        colonies = place_colonies(rng, morphology, region, obstacles)
        draw_colonies(scene, morphology, colonies)
        drawn += [(morphology, colony) for colony in colonies]

    if is_wall_in_front:
        dish.draw_wall(scene, edge_distance_px)
    if has_residue and rng.random() < 0.35:
        debris.draw_turbidity(scene, rng.uniform(0.3, 0.9), opacity=0.4)
    if rng.random() < 0.25:
        dish.draw_reflections(scene)
    return scene.image, [colony for _, colony in drawn]
