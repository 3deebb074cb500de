import pytest

from tests.support.client import get_error, get_field_errors, get_json
from tests.support.harness import MOSQUE_FIELDS


@pytest.fixture
def pending(harness, worshipper):
    return harness.request_mosque(worshipper)


def try_reject(harness, mosque):
    return harness.operator.post(f"/mosques/{mosque['id']}/reject", {"reason": "Already listed"})


def try_edit(client, mosque, **fields):
    return client.patch(f"/mosques/{mosque['id']}", fields)


def test_registration_is_pending_with_default_limits(pending):
    assert pending["status"] == "pending"
    assert (pending["maxSpotsPerBooking"], pending["checkInRadiusM"]) == (5, 300)


def test_registration_reports_each_invalid_field(worshipper):
    fields = {"name": "x", "addressText": "x" * 201, "lat": 91, "timezone": "Mars/Olympus"}

    assert get_field_errors(worshipper.post("/mosques", MOSQUE_FIELDS | fields)) == {
        "name": "too_short",
        "addressText": "too_long",
        "lat": "out_of_range",
        "timezone": "invalid",
    }


def test_name_that_expands_when_normalized_is_accepted(harness):
    assert harness.create_mosque(name="ﷺ" * 80)["status"] == "approved"


def test_pending_mosque_is_hidden_from_other_users(harness, worshipper, pending):
    path = f"/mosques/{pending['id']}"

    assert get_error(harness.sign_in().get(path)) == (404, "NOT_FOUND")
    assert get_json(worshipper.get(path)) == pending


def test_requester_cannot_administer_before_approval(worshipper, pending):
    assert get_error(try_edit(worshipper, pending, name="Renamed")) == (403, "FORBIDDEN")


def test_approval_makes_the_requester_an_administrator(harness, worshipper, pending):
    harness.set_mosque_status(pending, "approve")

    assert get_json(worshipper.get("/me"))["roles"] == [
        {"mosqueId": pending["id"], "role": "admin"}
    ]


def test_repeated_approval_sends_one_email(harness, worshipper, pending):
    harness.set_mosque_status(pending, "approve")
    harness.set_mosque_status(pending, "approve")
    harness.run_jobs()

    assert [(email["to"], email["subject"]) for email in harness.emails] == [
        (worshipper.email, "Masjid an-Noor is now on Saff")
    ]


def test_requester_sees_the_rejection_reason(harness, worshipper, pending):
    try_reject(harness, pending)

    (request,) = worshipper.list_items("/me/mosque-requests")
    assert (request["status"], request["rejectionReason"]) == ("rejected", "Already listed")


def test_rejection_email_has_the_reason(harness, pending):
    try_reject(harness, pending)
    harness.run_jobs()

    assert "Already listed" in harness.emails[0]["body"]


def test_approved_mosque_cannot_be_rejected(harness, mosque):
    assert get_field_errors(try_reject(harness, mosque)) == {"status": "invalid"}


def test_pending_mosque_cannot_be_suspended(harness, pending):
    response = harness.operator.post(f"/mosques/{pending['id']}/suspend")

    assert get_field_errors(response) == {"status": "invalid"}


def test_restoring_does_not_reinstate_a_removed_requester(harness, worshipper, pending):
    harness.set_mosque_status(pending, "approve")
    user_id = get_json(worshipper.get("/me"))["id"]
    harness.operator.delete(f"/mosques/{pending['id']}/admins/{user_id}")
    harness.set_mosque_status(pending, "suspend")

    assert harness.set_mosque_status(pending, "approve")["status"] == "approved"
    assert get_json(worshipper.get("/me"))["roles"] == []


def test_profile_edit_updates_search_and_distance(admin, mosque):
    try_edit(admin, mosque, name="Dar al-Huda", lat=10, lng=20)

    (listed,) = admin.list_items("/mosques", q="huda", lat=10, lng=20)
    assert listed["distanceM"] == 0


def test_profile_edit_cannot_set_the_status(harness, admin, mosque):
    harness.set_mosque_status(mosque, "suspend")

    assert get_json(try_edit(admin, mosque, status="approved"))["status"] == "suspended"


def test_mosque_reports_its_own_day(harness):
    mosque = harness.create_mosque(timezone="Pacific/Kiritimati")

    assert (mosque["today"], mosque["todayEndsAt"]) == ("2027-01-16", "2027-01-16T10:00:00Z")
    assert (mosque["utcOffsetMinutes"], mosque["zoneLabel"]) == (840, "UTC+14")


@pytest.mark.usefixtures("second_session")
def test_time_zone_change_keeps_local_times(harness, admin, mosque, session):
    get_json(try_edit(admin, mosque, timezone="Europe/Berlin"))

    moved = harness.reload_session(session)
    assert (moved["localTime"], moved["startsAt"]) == ("13:30", "2027-01-15T12:30:00Z")


@pytest.mark.usefixtures("reservation")
def test_time_zone_cannot_change_under_active_reservations(admin, mosque):
    response = try_edit(admin, mosque, timezone="Europe/Berlin")

    assert get_field_errors(response) == {"timezone": "has_reservations"}


def test_time_zones_are_listed(worshipper):
    assert "Europe/London" in worshipper.list_items("/timezones")
