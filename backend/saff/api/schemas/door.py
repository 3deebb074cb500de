from typing import Annotated

from pydantic import StringConstraints

from saff.api.schemas.base import SINGLE_LINE, ListPage, RequestModel, ResponseModel, Spots
from saff.api.schemas.reservations import EnteredCode, ReservationFields


class RosterEntry(ReservationFields):
    display_name: str | None
    is_walk_in: bool


class RosterTotals(ResponseModel):
    """`expectedSpots` are reserved and not yet checked in. `revision` changes with any row."""

    capacity: int
    booked_spots: int
    checked_in_spots: int
    expected_spots: int
    spots_left: int
    waitlisted_spots: int
    reservation_count: int
    revision: int


class RosterPage(ListPage[RosterEntry]):
    totals: RosterTotals


class DoorCheckIn(RequestModel):
    code: EnteredCode


class WalkInCreate(RequestModel):
    spots: Spots
    guest_name: Annotated[str, StringConstraints(max_length=40), SINGLE_LINE] = ""
