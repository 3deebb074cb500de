import pytest

from saff.core import jobs
from saff.core.models import AuthToken, SignInCode, SignInCodeRequest
from tests.support.client import get_json


@pytest.mark.parametrize(("minutes", "expected"), [(29.99, "reserved"), (30, "no_show")])
def test_no_shows_begin_when_check_in_closes(
    world, worshipper, session, reservation, minutes, expected
):
    world.set_minutes_from_start(session, minutes)

    world.run_jobs()

    assert worshipper.reload(reservation)["status"] == expected


def test_checked_in_reservation_is_not_a_no_show(world, admin, worshipper, session, reservation):
    world.set_minutes_from_start(session, 0)
    get_json(admin.try_scan(session, reservation["checkInCode"]))
    world.advance_time(minutes=31)

    world.run_jobs()

    assert worshipper.reload(reservation)["status"] == "checked_in"


def test_no_show_job_catches_up_after_downtime(world, worshipper, mosque, monkeypatch):
    monkeypatch.setattr(jobs, "SESSION_BATCH_SIZE", 2)
    for day in (15, 16, 17):
        worshipper.reserve(world.create_session(mosque, date=f"2027-01-{day}"))
    world.advance_time(days=10)

    world.run_jobs()

    assert [item["status"] for item in worshipper.list_items("/reservations")] == ["no_show"] * 3


def test_expired_codes_and_their_requests_are_removed(world):
    world.anonymous.post("/auth/code", {"email": "maryam@example.com"})
    world.advance_time(days=2)

    world.run_jobs()

    assert (world.count_rows(SignInCode), world.count_rows(SignInCodeRequest)) == (0, 0)


def test_only_expired_tokens_are_removed(world):
    world.sign_in()
    world.advance_time(days=90)
    current_user = world.sign_in()

    world.run_jobs()

    assert world.count_rows(AuthToken) == 1
    assert current_user.get("/me").status_code == 200
