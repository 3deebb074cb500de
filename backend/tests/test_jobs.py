import pytest

from saff.core import jobs
from saff.core.models import AuthToken, SignInCode, SignInCodeRequest
from tests.support.client import get_json


@pytest.mark.parametrize(("minutes", "expected"), [(29.99, "reserved"), (30, "no_show")])
def test_no_shows_begin_when_check_in_closes(
    harness, worshipper, session, reservation, minutes, expected
):
    harness.set_minutes_from_start(session, minutes)

    harness.run_jobs()

    assert worshipper.reload_reservation(reservation)["status"] == expected


def test_checked_in_reservation_is_not_a_no_show(harness, admin, worshipper, session, reservation):
    harness.set_minutes_from_start(session, 0)
    get_json(admin.try_scan(session, reservation["checkInCode"]))
    harness.advance_time(minutes=31)

    harness.run_jobs()

    assert worshipper.reload_reservation(reservation)["status"] == "checked_in"


def test_no_show_job_catches_up_after_downtime(harness, worshipper, mosque, monkeypatch):
    monkeypatch.setattr(jobs, "SESSION_BATCH_SIZE", 2)
    for day in (15, 16, 17):
        worshipper.reserve_spots(harness.create_session(mosque, date=f"2027-01-{day}"))
    harness.advance_time(days=10)

    harness.run_jobs()

    assert [item["status"] for item in worshipper.list_items("/reservations")] == ["no_show"] * 3


def test_expired_codes_and_their_requests_are_removed(harness):
    harness.anonymous.post("/auth/code", {"email": "maryam@example.com"})
    harness.advance_time(days=2)

    harness.run_jobs()

    assert (harness.count_rows(SignInCode), harness.count_rows(SignInCodeRequest)) == (0, 0)


def test_only_expired_tokens_are_removed(harness):
    harness.sign_in()
    harness.advance_time(days=90)
    current_user = harness.sign_in()

    harness.run_jobs()

    assert harness.count_rows(AuthToken) == 1
    assert current_user.get("/me").status_code == 200
