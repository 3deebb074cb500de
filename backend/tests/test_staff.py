import pytest

from saff.core.models import User
from tests.support.client import get_error, get_field_errors, get_json

FORBIDDEN = (403, "FORBIDDEN")


@pytest.fixture
def path(mosque):
    return f"/mosques/{mosque['id']}/admins"


def get_user_id(client):
    return get_json(client.get("/me"))["id"]


def test_role_can_be_assigned_before_the_first_sign_in(harness, path):
    harness.operator.post(path, {"email": "New@Example.com", "role": "admin"})

    assert harness.sign_in(email="new@example.com").get(path).status_code == 200


def test_administrator_assigns_a_volunteer(admin, worshipper, path):
    member = get_json(admin.post(path, {"email": worshipper.email, "role": "volunteer"}))

    assert member in admin.list_items(path)
    assert (member["email"], member["role"]) == (worshipper.email, "volunteer")


def test_assignment_does_not_reveal_whether_an_address_has_an_account(admin, worshipper, path):
    existing, unknown = (
        get_json(admin.post(path, {"email": email, "role": "volunteer"}))
        for email in (worshipper.email, "nobody@example.com")
    )

    assert {field for field in existing if existing[field] != unknown[field]} == {"userId", "email"}


def test_administrator_cannot_assign_an_administrator(admin, worshipper, path):
    assert get_error(admin.post(path, {"email": worshipper.email, "role": "admin"})) == FORBIDDEN


def test_administrator_cannot_demote_an_administrator(harness, admin, mosque, path):
    other = harness.add_staff(mosque, "admin")

    assert get_error(admin.post(path, {"email": other.email, "role": "volunteer"})) == FORBIDDEN


def test_administrator_cannot_remove_an_administrator(harness, admin, mosque, path):
    other = harness.add_staff(mosque, "admin")

    assert get_error(admin.delete(f"{path}/{get_user_id(other)}")) == FORBIDDEN


def test_no_route_grants_the_operator_role(harness, worshipper, path):
    response = harness.operator.post(path, {"email": worshipper.email, "role": "operator"})

    assert get_field_errors(response) == {"role": "invalid"}


def test_removal_takes_effect_at_once(admin, volunteer, session, path):
    admin.delete(f"{path}/{get_user_id(volunteer)}")

    assert get_error(volunteer.get(f"/sessions/{session['id']}/roster")) == FORBIDDEN


def test_removed_address_that_never_signed_in_is_deleted(harness, admin, path):
    user_count = harness.count_rows(User)
    member = get_json(admin.post(path, {"email": "new@example.com", "role": "volunteer"}))
    admin.delete(f"{path}/{member['userId']}")

    harness.run_jobs()

    assert harness.count_rows(User) == user_count


def test_assigned_address_is_kept_until_its_first_sign_in(harness, admin, path):
    admin.post(path, {"email": "new@example.com", "role": "volunteer"})

    harness.run_jobs()

    assert "new@example.com" in [member["email"] for member in get_json(admin.get(path))["items"]]


def test_volunteer_cannot_open_tomorrows_roster(harness, volunteer, mosque):
    session = harness.create_session(mosque, date="2027-01-16")

    assert get_error(volunteer.get(f"/sessions/{session['id']}/roster")) == FORBIDDEN


def test_volunteer_keeps_the_door_past_midnight(harness, volunteer, mosque):
    session = harness.create_session(mosque, prayer="isha", localTime="23:50")
    harness.set_minutes_from_start(session, 20)

    assert volunteer.try_add_walk_in(session).status_code == 201


def test_command_grants_the_operator_role(harness, worshipper):
    harness.app.test_cli_runner().invoke(args=["grant-operator", worshipper.email.upper()])

    assert get_json(worshipper.get("/me"))["roles"] == [{"mosqueId": None, "role": "operator"}]


def test_command_refuses_an_invalid_address(harness):
    result = harness.app.test_cli_runner().invoke(args=["grant-operator", "nobody"])

    assert "Invalid value for 'EMAIL'" in result.output
