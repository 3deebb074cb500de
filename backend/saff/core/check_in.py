from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from saff.core import access, booking_rules, queries, reservation_store
from saff.core.codes import normalize_code
from saff.core.enums import CheckedInBy, ReservationStatus
from saff.core.errors import DomainError, ErrorCode, NotFoundError
from saff.core.geography import Coordinates, compute_distance_m
from saff.core.models import Reservation
from saff.core.records import ReservationRecord


def require_eligible(reservation: ReservationRecord, now: datetime) -> None:
    if reservation.status is ReservationStatus.CHECKED_IN:
        message = "The reservation is already checked in."
        raise DomainError(ErrorCode.ALREADY_CHECKED_IN, message, entry=reservation)
    # A late arrival gets the same error before and after the no-show job has run.
    if reservation.status in (ReservationStatus.RESERVED, ReservationStatus.NO_SHOW):
        booking_rules.require_check_in_open(reservation.session, now)
    if reservation.status is not ReservationStatus.RESERVED:
        message = f"status is {reservation.status}; expected reserved."
        raise DomainError(ErrorCode.RESERVATION_NOT_ACTIVE, message, entry=reservation)


def record_check_in(
    connection: Connection, reservation: ReservationRecord, actor: CheckedInBy, now: datetime
) -> ReservationRecord:
    return reservation_store.update_reservation(
        connection,
        reservation,
        now,
        status=ReservationStatus.CHECKED_IN,
        checked_in_at=now,
        checked_in_by=actor,
    )


def check_in_by_position(
    connection: Connection,
    user_id: UUID,
    reservation_id: UUID,
    position: Coordinates,
    now: datetime,
) -> ReservationRecord:
    reservation = queries.lock_own_reservation(connection, user_id, reservation_id)
    require_eligible(reservation, now)
    mosque = reservation.mosque
    if compute_distance_m(position, Coordinates(mosque.lat, mosque.lng)) > mosque.check_in_radius_m:
        message = f"lat and lng are more than {mosque.check_in_radius_m} m from the mosque."
        raise DomainError(ErrorCode.OUTSIDE_CHECK_IN_RADIUS, message)
    return record_check_in(connection, reservation, CheckedInBy.SELF, now)


def check_in_by_code(
    connection: Connection, session_id: UUID, code: str, now: datetime
) -> ReservationRecord:
    """Check in at the door of `session_id`, for which the caller is authorized."""
    session = queries.lock_session(connection, session_id)
    matches = queries.find_reservations(
        connection,
        Reservation.code == normalize_code(code),
        Reservation.mosque_id == session.mosque_id,
    )
    if not matches or matches[0].check_in_code is None:
        raise NotFoundError("check-in code")
    reservation = matches[0]
    if reservation.session_id != session_id:
        message = "code belongs to another session of this mosque."
        raise DomainError(ErrorCode.WRONG_SESSION, message, session=reservation.session)
    require_eligible(reservation, now)
    return record_check_in(connection, reservation, CheckedInBy.ADMIN, now)


def check_in_by_staff(
    connection: Connection, user_id: UUID, reservation_id: UUID, code: str, now: datetime
) -> ReservationRecord:
    reservation = queries.get_reservation(connection, reservation_id)
    is_staff = access.get_role(connection, user_id, reservation.mosque.id) is not None
    if not is_staff and reservation.user_id != user_id:
        raise NotFoundError("reservation")
    access.require_door_staff(connection, user_id, reservation.session, now)
    if normalize_code(code) != reservation.check_in_code:
        raise NotFoundError("check-in code")
    return check_in_by_code(connection, reservation.session_id, code, now)
