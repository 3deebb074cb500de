"""Distances as chords of the unit sphere, which have no special case at a pole or meridian."""

import math
from typing import NamedTuple

from saff.core.errors import FieldError, FieldErrorReason

EARTH_RADIUS_M = 6_371_008.8


class Coordinates(NamedTuple):
    lat: float
    lng: float


def require_coordinates(lat: float | None, lng: float | None) -> Coordinates:
    if lat is None or lng is None:
        field = "lat" if lat is None else "lng"
        raise FieldError(field, FieldErrorReason.REQUIRED, f"{field} is required.")
    return Coordinates(lat, lng)


def compute_unit_vector(position: Coordinates) -> list[float]:
    lat, lng = math.radians(position.lat), math.radians(position.lng)
    return [math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)]


def convert_chord_to_meters(chord: float) -> float:
    return 2 * EARTH_RADIUS_M * math.asin(min(chord / 2, 1))


def compute_distance_m(origin: Coordinates, destination: Coordinates) -> float:
    chord = math.dist(compute_unit_vector(origin), compute_unit_vector(destination))
    return convert_chord_to_meters(chord)
