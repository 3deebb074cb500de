from uuid import UUID

from flask import Blueprint

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.base import IdempotencyHeaders, PageQuery
from saff.api.schemas.reservations import (
    Reservation,
    ReservationCheckIn,
    ReservationCreate,
    ReservationPage,
    ReservationUpdate,
    WaitlistJoin,
)
from saff.api.view import route
from saff.core import booking, check_in, geography, queries, reservation_changes, reservation_list

blueprint = Blueprint("reservations", __name__)

RESERVATION_PATH = "/reservations/<uuid:reservation_id>"


@route(blueprint, "GET", "/reservations", Permission.USER)
def list_reservations(context: RequestContext, query: PageQuery) -> ReservationPage:
    """The first page has every upcoming reservation, soonest first. Past ones follow."""
    page = reservation_list.list_reservations(
        context.connection, context.user.id, query.cursor, context.now
    )
    return ReservationPage.model_validate(page)


@route(blueprint, "POST", "/reservations", Permission.USER, status=201)
def create_reservation(
    context: RequestContext, body: ReservationCreate, headers: IdempotencyHeaders
) -> Reservation:
    request = booking.BookingRequest(
        body.session_id, body.spots, body.attendee_note, headers.idempotency_key
    )
    reservation = booking.create_reservation(context.connection, context.user, request, context.now)
    # Release the session's lock before the response is built.
    context.connection.commit()
    return Reservation.model_validate(reservation)


@route(blueprint, "POST", "/sessions/<uuid:session_id>/waitlist", Permission.USER, status=201)
def join_waitlist(
    context: RequestContext, session_id: UUID, body: WaitlistJoin, headers: IdempotencyHeaders
) -> Reservation:
    """The result is `waitlisted`, or `reserved` if the party fits."""
    request = booking.BookingRequest(
        session_id, body.spots, body.attendee_note, headers.idempotency_key, allow_waitlist=True
    )
    reservation = booking.create_reservation(context.connection, context.user, request, context.now)
    return Reservation.model_validate(reservation)


@route(blueprint, "GET", RESERVATION_PATH, Permission.USER)
def get_reservation(context: RequestContext, reservation_id: UUID) -> Reservation:
    reservation = queries.get_own_reservation(context.connection, context.user.id, reservation_id)
    return Reservation.model_validate(reservation)


@route(blueprint, "PATCH", RESERVATION_PATH, Permission.USER)
def update_reservation(
    context: RequestContext, reservation_id: UUID, body: ReservationUpdate
) -> Reservation:
    """`sessionId` switches to another time of the same prayer group."""
    reservation = reservation_changes.change_reservation(
        context.connection, context.user.id, reservation_id, context.now, **body.model_dump()
    )
    return Reservation.model_validate(reservation)


@route(blueprint, "POST", f"{RESERVATION_PATH}/cancel", Permission.USER)
def cancel_reservation(context: RequestContext, reservation_id: UUID) -> Reservation:
    """Also leaves the waitlist."""
    reservation = reservation_changes.cancel_reservation(
        context.connection, context.user.id, reservation_id, context.now
    )
    return Reservation.model_validate(reservation)


@route(blueprint, "POST", f"{RESERVATION_PATH}/checkin", Permission.USER)
def check_in_reservation(
    context: RequestContext, reservation_id: UUID, body: ReservationCheckIn
) -> Reservation:
    if body.code is None:
        position = geography.require_coordinates(body.lat, body.lng)
        reservation = check_in.check_in_by_position(
            context.connection, context.user.id, reservation_id, position, context.now
        )
    else:
        reservation = check_in.check_in_by_staff(
            context.connection, context.user.id, reservation_id, body.code, context.now
        )
    return Reservation.model_validate(reservation)
