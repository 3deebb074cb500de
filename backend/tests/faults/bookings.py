import httpx
from sqlalchemy import select

from saff.core.models import Reservation
from tests.support.waiting import wait_until

THREAD_COUNT = 16


def try_until_answered(send_request):
    """Repeat a request while it gets no response or a 503, as a user does with the retry button."""
    return wait_until(lambda: find_answer(send_request))


def find_answer(send_request):
    """Return the response, or None if the outcome of the request is unknown."""
    try:
        response = send_request()
    except httpx.TransportError:
        return None
    return None if response.status_code == 503 else response


def get_confirmed_ids(responses):
    return {item.json["id"] for item in responses if item and item.status_code == 201}


def list_reservation_ids(engine):
    with engine.begin() as connection:
        return {str(row_id) for row_id in connection.scalars(select(Reservation.id))}
