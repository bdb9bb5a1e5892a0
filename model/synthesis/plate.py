"""Composition of the layers into a spread plate or a pour plate."""

import numpy as np
from numpy.random import Generator

from synthesis import debris, dish, markings
from synthesis.colonies import Colony, draw_colonies, place_colonies
from synthesis.drawing import FloatArray, Scene, sample_log_uniform
from synthesis.morphology import ColonyForm, Morphology, sample_morphology

POUR_PLATE_PROBABILITY = 0.42
EMPTY_PLATE_PROBABILITY = 0.06
ARTIFACT_PROBABILITIES = (
    (markings.draw_grid, 0.12),
    (markings.draw_inkjet_text, 0.3),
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


def _draw_food_residue(scene: Scene) -> float:
    """Draw the residue of a food sample and return its contrast against the agar."""
    rng = scene.rng
    contrast = sample_log_uniform(rng, 0.08, 0.42)
    for _ in range(rng.integers(0, 3)):
        debris.draw_turbidity(scene, contrast * rng.uniform(0.4, 1.1))
    for _ in range(rng.integers(0, 4)):
        debris.draw_precipitate(scene, contrast * rng.uniform(0.6, 1.3))
    if rng.random() < 0.4:
        debris.draw_food_particles(scene, contrast * rng.uniform(0.8, 1.5))
    return contrast


def _is_visible_over(upper: Morphology, lower: Morphology, agar_color: FloatArray) -> bool:
    lower_color = agar_color + (lower.color - agar_color) * lower.opacity
    contrast = np.abs(upper.color - lower_color).max() * upper.opacity
    return upper.radius_px < lower.radius_px / 2.5 and contrast > 0.12 and not lower.center_radius


def synthesize_tile(rng: Generator) -> tuple[FloatArray, list[Colony]]:
    """Return one tile of a random plate, before the camera, and its colonies."""
    scene, edge_distance_px = dish.create_dish(rng)
    is_pour_plate = rng.random() < POUR_PLATE_PROBABILITY
    debris_contrast = _draw_food_residue(scene) if is_pour_plate and rng.random() < 0.85 else 0
    dish.draw_wall(scene, edge_distance_px)
    draw_artifacts(scene)

    species = POUR_PLATE_SPECIES if is_pour_plate else SPREAD_PLATE_SPECIES
    is_empty = rng.random() < EMPTY_PLATE_PROBABILITY
    morphologies = [
        sample_morphology(scene, form, debris_contrast)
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
        colonies = place_colonies(scene, morphology, obstacles)
        draw_colonies(scene, morphology, colonies)
        drawn += [(morphology, colony) for colony in colonies]

    if rng.random() < 0.25:
        dish.draw_reflections(scene)
    return scene.image, [colony for _, colony in drawn]
