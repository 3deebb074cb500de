import pytest

from saff.core.models import Base
from tests.support.client import get_error, get_field_errors, get_json


def test_profile_changes_are_saved(worshipper):
    worshipper.patch("/me", {"displayName": " Aisha ", "remindersOn": False, "language": "ar"})

    user = get_json(worshipper.get("/me"))
    assert (user["displayName"], user["remindersOn"], user["language"]) == ("Aisha", False, "ar")


@pytest.mark.parametrize(
    ("name", "reason"),
    [("", "required"), (None, "required"), ("  ", "required"), ("x" * 41, "too_long")],
)
def test_invalid_display_name_is_refused(worshipper, name, reason):
    response = worshipper.patch("/me", {"displayName": name})

    assert get_field_errors(response) == {"displayName": reason}


def test_roles_name_their_mosque(volunteer, mosque):
    assert get_json(volunteer.get("/me"))["roles"] == [
        {"mosqueId": mosque["id"], "role": "volunteer"}
    ]


def test_operator_role_has_no_mosque(harness):
    assert get_json(harness.operator.get("/me"))["roles"] == [
        {"mosqueId": None, "role": "operator"}
    ]


def test_push_is_disabled_without_a_relay(harness, worshipper):
    client = harness.build_client(worshipper.token, push_sender=None)

    assert get_json(client.get("/me"))["pushEnabled"] is False


def test_deletion_revokes_every_token(harness, worshipper):
    other_device = harness.sign_in(email=worshipper.email)

    assert worshipper.delete("/me").status_code == 204
    assert get_error(other_device.get("/me")) == (401, "UNAUTHENTICATED")


@pytest.mark.usefixtures("reservation")
def test_deletion_cancels_future_reservations(harness, worshipper, session):
    worshipper.delete("/me")

    assert harness.get_spots_left(session) == 10


def test_deletion_anonymizes_past_reservations(harness, admin, worshipper, session):
    reservation = worshipper.reserve_spots(session, attendeeNote="With Yusuf")
    harness.set_minutes_from_start(session, 5)
    admin.try_scan(session, reservation["checkInCode"])

    worshipper.delete("/me")

    (entry,) = admin.list_items(f"/sessions/{session['id']}/roster")
    assert (entry["displayName"], entry["attendeeNote"]) == (None, "")
    assert (entry["status"], entry["isWalkIn"]) == ("checked_in", False)


@pytest.mark.usefixtures("reservation")
def test_address_starts_empty_after_deletion(harness, worshipper):
    worshipper.delete("/me")

    assert harness.sign_in(email=worshipper.email).list_items("/reservations") == []


def test_deletion_leaves_no_personal_data_in_any_table(harness, mosque, session, second_session):
    user = harness.sign_in("Maryam", "maryam@example.com", pushToken="ios:maryam")
    user_id = get_json(user.get("/me"))["id"]
    user.cancel_reservation(
        user.reserve_spots(session, key="maryam-key", attendeeNote="Maryam and Yusuf")
    )
    user.reserve_spots(second_session)
    harness.operator.cancel_session(second_session)
    harness.set_mosque_status(harness.request_mosque(user), "approve")
    get_json(harness.anonymous.post("/auth/code", {"email": user.email}))

    user.delete("/me")

    with harness.engine.begin() as connection:
        rows = [connection.execute(table.select()).all() for table in Base.metadata.sorted_tables]
    content = str([list(row) for table_rows in rows for row in table_rows]).lower()
    assert mosque["id"] in content
    assert [value for value in ("maryam", "yusuf", user_id) if value in content] == []


def test_mosque_that_loses_its_last_administrator_is_flagged(harness, worshipper):
    harness.set_mosque_status(harness.request_mosque(worshipper), "approve")

    worshipper.delete("/me")

    (mosque,) = harness.operator.list_items("/admin/mosques", scope="all")
    assert (mosque["hasAdministrator"], mosque["requesterEmail"]) == (False, None)
