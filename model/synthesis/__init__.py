"""Procedural plate images with known colony positions and sizes."""
