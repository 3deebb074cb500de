from string import Formatter

import pytest

from saff.core import jobs
from saff.core.enums import Language, NotificationKind, Prayer, ReservationStatus
from saff.core.messages import load_catalog
from tests.support.client import run_concurrently
from tests.support.harness import RefusingSender


@pytest.fixture
def worshipper(harness):
    return harness.sign_in("Maryam Hussain", pushToken="ios:maryam")


def run_jobs_at(harness, session, minutes, **service_changes):
    harness.set_minutes_from_start(session, minutes)
    harness.run_jobs(**service_changes)


def get_titles(harness):
    return [push["title"] for push in harness.pushes]


@pytest.mark.usefixtures("reservation")
class TestReminder:
    @pytest.mark.parametrize(("minutes", "push_count"), [(-61, 0), (-60, 1), (-1, 1), (0, 0)])
    def test_is_due_during_the_hour_before_the_start(self, harness, session, minutes, push_count):
        run_jobs_at(harness, session, minutes)

        assert get_titles(harness) == ["Jumu’ah at 13:30"] * push_count
        assert harness.emails == []

    def test_is_sent_once(self, harness, session):
        run_jobs_at(harness, session, -60)
        run_jobs_at(harness, session, -59)

        assert len(harness.pushes) == 1

    def test_follows_the_toggle(self, harness, worshipper, session):
        worshipper.patch("/me", {"remindersOn": False})

        run_jobs_at(harness, session, -60)

        assert harness.pushes == []

    def test_is_dropped_by_a_cancellation(self, harness, worshipper, session, reservation):
        harness.set_minutes_from_start(session, -60)
        jobs.queue_reminders(harness.services)
        worshipper.cancel_reservation(reservation)

        harness.run_jobs()

        assert harness.pushes == []

    def test_is_sent_anew_after_a_time_change(self, harness, admin, session):
        run_jobs_at(harness, session, -60)
        moved = admin.try_edit_session(session, localTime="15:00").json

        run_jobs_at(harness, moved, -60)

        assert "Jumu’ah at 15:00" in get_titles(harness)

    def test_follows_a_switch(self, harness, worshipper, session, second_session, reservation):
        worshipper.try_change(reservation, sessionId=second_session["id"])

        run_jobs_at(harness, session, -60)
        assert harness.pushes == []
        run_jobs_at(harness, second_session, -60)
        assert get_titles(harness) == ["Jumu’ah at 14:30"]

    def test_reaches_each_device(self, harness, worshipper, session):
        harness.sign_in(email=worshipper.email, pushToken="android:tablet")

        run_jobs_at(harness, session, -60)

        assert {push["token"] for push in harness.pushes} == {"ios:maryam", "android:tablet"}

    def test_stops_when_another_user_takes_the_push_token(self, harness, session):
        harness.sign_in(pushToken="ios:maryam")

        run_jobs_at(harness, session, -60)

        assert harness.pushes == []

    def test_stops_after_sign_out(self, harness, worshipper, session):
        worshipper.post("/auth/sign-out")

        run_jobs_at(harness, session, -60)

        assert harness.pushes == []


def test_booking_inside_the_last_hour_gets_no_reminder(harness, worshipper, session):
    harness.set_minutes_from_start(session, -59)
    worshipper.reserve_spots(session)

    harness.run_jobs()

    assert harness.pushes == []


@pytest.mark.usefixtures("reservation")
def test_time_change_goes_by_push_and_email(harness, admin, session):
    admin.try_edit_session(session, localTime="14:00")

    harness.run_jobs()

    assert get_titles(harness) == ["Jumu’ah has moved to 14:00"]
    assert "Friday 15 January now starts at 14:00" in harness.emails[0]["body"]


@pytest.mark.usefixtures("reservation")
def test_edit_that_keeps_the_time_sends_nothing(harness, admin, session):
    admin.try_edit_session(session, localTime="13:30", capacity=20, note="Main hall")

    harness.run_jobs()

    assert harness.pushes + harness.emails == []


class TestSessionCancellation:
    @pytest.fixture(autouse=True)
    def cancel_session(self, harness, admin, session, reservation):
        harness.sign_in(email="other@example.com", pushToken="ios:other").reserve_spots(session)
        admin.cancel_session(session)

    def test_is_sent_whatever_the_reminder_toggle_says(self, harness, worshipper):
        worshipper.patch("/me", {"remindersOn": False})

        harness.run_jobs()

        assert get_titles(harness) == ["Jumu’ah at 13:30 is cancelled"] * 2
        assert len(harness.emails) == 2

    def test_is_in_the_users_language(self, harness, worshipper):
        worshipper.patch("/me", {"language": "ar"})

        harness.run_jobs()

        (email,) = [email for email in harness.emails if email["to"] == worshipper.email]
        assert (
            "أُلغيت صلاة الجمعة في \u2068Masjid an-Noor\u2069 يوم الجمعة 15 يناير" in email["body"]
        )

    def test_is_emailed_without_a_push_relay(self, harness):
        harness.run_jobs(push_sender=None)

        assert len(harness.emails) == 2

    def test_failed_push_is_not_retried_and_blocks_no_other(self, harness, session):
        harness.run_jobs(push_sender=RefusingSender(harness.services.push_sender, "ios:maryam"))
        run_jobs_at(harness, session, -90)

        assert [push["token"] for push in harness.pushes] == ["ios:other"]

    def test_failed_email_is_retried_and_blocks_no_other(self, harness, worshipper, session):
        harness.run_jobs(
            email_sender=RefusingSender(harness.services.email_sender, worshipper.email)
        )
        run_jobs_at(harness, session, -90)

        assert [email["to"] for email in harness.emails] == ["other@example.com", worshipper.email]

    def test_failed_email_is_not_retried_after_the_start(self, harness, session):
        harness.run_jobs(email_sender=RefusingSender(None))
        run_jobs_at(harness, session, 0)

        assert harness.emails == []


def test_two_workers_send_nothing_twice(harness, admin, session):
    for index in range(10):
        harness.sign_in(pushToken=f"ios:{index}").reserve_spots(session)
    moved = admin.try_edit_session(session, localTime="14:00").json
    harness.set_minutes_from_start(moved, -60)

    run_concurrently(harness.run_jobs, harness.run_jobs)

    assert (
        len({(push["token"], push["title"]) for push in harness.pushes})
        == len(harness.pushes)
        == 20
    )
    assert len({email["to"] for email in harness.emails}) == len(harness.emails) == 10


def get_structure(value):
    """Return a catalog's keys and placeholders, without its text."""
    if isinstance(value, dict):
        return {key: get_structure(item) for key, item in value.items()}
    if isinstance(value, list):
        return len(value)
    return {name for _, name, _, _ in Formatter().parse(value) if name}


@pytest.mark.parametrize("language", Language)
def test_catalog_has_the_english_keys_and_placeholders(language):
    assert get_structure(load_catalog(language)) == get_structure(load_catalog(Language.ENGLISH))


def test_catalog_covers_every_enum_member():
    catalog = load_catalog(Language.ENGLISH)

    assert set(catalog["prayers"]) == set(Prayer)
    assert set(catalog["messages"]) >= set(NotificationKind)
    assert set(catalog["roster"]["statuses"]) == set(ReservationStatus)
