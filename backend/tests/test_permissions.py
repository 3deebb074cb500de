from uuid import uuid4

import pytest

from saff.api.openapi import build_document

OPERATORS = {"operator"}
ADMINS = OPERATORS | {"admin"}
DOOR_STAFF = ADMINS | {"volunteer"}
USERS = DOOR_STAFF | {"worshipper", "other_admin"}
EVERYONE = USERS | {"anonymous"}

# Which roles pass each route's permission check.
PERMISSIONS = {
    "GET /health": EVERYONE,
    "POST /auth/code": EVERYONE,
    "POST /auth/verify": EVERYONE,
    "POST /auth/sign-out": USERS,
    "GET /me": USERS,
    "PATCH /me": USERS,
    "DELETE /me": USERS,
    "GET /me/mosque-requests": USERS,
    "GET /timezones": USERS,
    "GET /admin/mosques": USERS,
    "GET /mosques": USERS,
    "POST /mosques": USERS,
    "GET /mosques/{mosqueId}": USERS,
    "PATCH /mosques/{mosqueId}": ADMINS,
    "POST /mosques/{mosqueId}/approve": OPERATORS,
    "POST /mosques/{mosqueId}/reject": OPERATORS,
    "POST /mosques/{mosqueId}/suspend": OPERATORS,
    "GET /mosques/{mosqueId}/admins": ADMINS,
    "POST /mosques/{mosqueId}/admins": ADMINS,
    "DELETE /mosques/{mosqueId}/admins/{userId}": ADMINS,
    "GET /mosques/{mosqueId}/sessions": USERS,
    "POST /mosques/{mosqueId}/sessions": ADMINS,
    "POST /mosques/{mosqueId}/sessions/repeat": ADMINS,
    "POST /mosques/{mosqueId}/sessions/copy-week": ADMINS,
    "POST /mosques/{mosqueId}/timetable/preview": ADMINS,
    "POST /mosques/{mosqueId}/timetable/import": ADMINS,
    "GET /sessions/{sessionId}": USERS,
    "PATCH /sessions/{sessionId}": ADMINS,
    "DELETE /sessions/{sessionId}": ADMINS,
    "POST /sessions/{sessionId}/cancel": ADMINS,
    "POST /sessions/{sessionId}/waitlist": USERS,
    "GET /sessions/{sessionId}/roster": DOOR_STAFF,
    "GET /sessions/{sessionId}/roster/totals": DOOR_STAFF,
    "GET /sessions/{sessionId}/roster.csv": ADMINS,
    "POST /sessions/{sessionId}/checkin": DOOR_STAFF,
    "POST /sessions/{sessionId}/walk-ins": DOOR_STAFF,
    "DELETE /sessions/{sessionId}/walk-ins/{reservationId}": DOOR_STAFF,
    "GET /reservations": USERS,
    "POST /reservations": USERS,
    "GET /reservations/{reservationId}": USERS,
    "PATCH /reservations/{reservationId}": USERS,
    "POST /reservations/{reservationId}/cancel": USERS,
    "POST /reservations/{reservationId}/checkin": USERS,
}


def test_every_route_has_a_stated_permission():
    routes = {
        f"{method.upper()} {path}"
        for path, operations in build_document()["paths"].items()
        for method in operations
    }

    assert routes == set(PERMISSIONS)


def test_application_serves_only_documented_routes(harness):
    assert len(list(harness.app.url_map.iter_rules())) == len(PERMISSIONS)


def get_access(response):
    assert response.status_code < 500
    return {401: "unauthenticated", 403: "forbidden"}.get(response.status_code, "allowed")


@pytest.mark.parametrize("route", PERMISSIONS)
def test_route_admits_exactly_its_roles(harness, mosque, session, reservation, route):
    clients = {
        "anonymous": harness.anonymous,
        "worshipper": harness.sign_in(),
        "other_admin": harness.add_staff(harness.create_mosque(), "admin"),
        "volunteer": harness.add_staff(mosque, "volunteer"),
        "admin": harness.add_staff(mosque, "admin"),
        "operator": harness.operator,
    }
    method, path = route.format(
        mosqueId=mosque["id"],
        sessionId=session["id"],
        reservationId=reservation["id"],
        userId=uuid4(),
    ).split()

    access = {role: get_access(client.request(method, path)) for role, client in clients.items()}

    refused = dict.fromkeys(USERS, "forbidden") | {"anonymous": "unauthenticated"}
    assert access == refused | dict.fromkeys(PERMISSIONS[route], "allowed")
