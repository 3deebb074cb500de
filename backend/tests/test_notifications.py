from string import Formatter

import pytest

from saff.core import jobs
from saff.core.enums import Language, NotificationKind, Prayer, ReservationStatus
from saff.core.messages import load_catalog
from tests.support.client import run_concurrently
from tests.support.world import RefusingSender


@pytest.fixture
def worshipper(world):
    return world.sign_in("Maryam Hussain", pushToken="ios:maryam")


def run_jobs_at(world, session, minutes, **service_changes):
    world.set_minutes_from_start(session, minutes)
    world.run_jobs(**service_changes)


def get_titles(world):
    return [push["title"] for push in world.pushes]


@pytest.mark.usefixtures("reservation")
class TestReminder:
    @pytest.mark.parametrize(("minutes", "push_count"), [(-61, 0), (-60, 1), (-1, 1), (0, 0)])
    def test_is_due_during_the_hour_before_the_start(self, world, session, minutes, push_count):
        run_jobs_at(world, session, minutes)

        assert get_titles(world) == ["Jumu’ah at 13:30"] * push_count
        assert world.emails == []

    def test_is_sent_once(self, world, session):
        run_jobs_at(world, session, -60)
        run_jobs_at(world, session, -59)

        assert len(world.pushes) == 1

    def test_follows_the_toggle(self, world, worshipper, session):
        worshipper.patch("/me", {"remindersOn": False})

        run_jobs_at(world, session, -60)

        assert world.pushes == []

    def test_is_dropped_by_a_cancellation(self, world, worshipper, session, reservation):
        world.set_minutes_from_start(session, -60)
        jobs.queue_reminders(world.services)
        worshipper.cancel(reservation)

        world.run_jobs()

        assert world.pushes == []

    def test_is_sent_anew_after_a_time_change(self, world, admin, session):
        run_jobs_at(world, session, -60)
        moved = admin.try_edit_session(session, localTime="15:00").json

        run_jobs_at(world, moved, -60)

        assert "Jumu’ah at 15:00" in get_titles(world)

    def test_follows_a_switch(self, world, worshipper, session, second_session, reservation):
        worshipper.try_change(reservation, sessionId=second_session["id"])

        run_jobs_at(world, session, -60)
        assert world.pushes == []
        run_jobs_at(world, second_session, -60)
        assert get_titles(world) == ["Jumu’ah at 14:30"]

    def test_reaches_each_device(self, world, worshipper, session):
        world.sign_in(email=worshipper.email, pushToken="android:tablet")

        run_jobs_at(world, session, -60)

        assert {push["token"] for push in world.pushes} == {"ios:maryam", "android:tablet"}

    def test_stops_when_another_user_takes_the_push_token(self, world, session):
        world.sign_in(pushToken="ios:maryam")

        run_jobs_at(world, session, -60)

        assert world.pushes == []

    def test_stops_after_sign_out(self, world, worshipper, session):
        worshipper.post("/auth/sign-out")

        run_jobs_at(world, session, -60)

        assert world.pushes == []


def test_booking_inside_the_last_hour_gets_no_reminder(world, worshipper, session):
    world.set_minutes_from_start(session, -59)
    worshipper.reserve(session)

    world.run_jobs()

    assert world.pushes == []


@pytest.mark.usefixtures("reservation")
def test_time_change_goes_by_push_and_email(world, admin, session):
    admin.try_edit_session(session, localTime="14:00")

    world.run_jobs()

    assert get_titles(world) == ["Jumu’ah has moved to 14:00"]
    assert "Friday 15 January now starts at 14:00" in world.emails[0]["body"]


@pytest.mark.usefixtures("reservation")
def test_edit_that_keeps_the_time_sends_nothing(world, admin, session):
    admin.try_edit_session(session, localTime="13:30", capacity=20, note="Main hall")

    world.run_jobs()

    assert world.pushes + world.emails == []


class TestSessionCancellation:
    @pytest.fixture(autouse=True)
    def cancel_session(self, world, admin, session, reservation):
        world.sign_in(email="other@example.com", pushToken="ios:other").reserve(session)
        admin.cancel_session(session)

    def test_is_sent_whatever_the_reminder_toggle_says(self, world, worshipper):
        worshipper.patch("/me", {"remindersOn": False})

        world.run_jobs()

        assert get_titles(world) == ["Jumu’ah at 13:30 is cancelled"] * 2
        assert len(world.emails) == 2

    def test_is_in_the_users_language(self, world, worshipper):
        worshipper.patch("/me", {"language": "ar"})

        world.run_jobs()

        (email,) = [email for email in world.emails if email["to"] == worshipper.email]
        assert (
            "أُلغيت صلاة الجمعة في \u2068Masjid an-Noor\u2069 يوم الجمعة 15 يناير" in email["body"]
        )

    def test_is_emailed_without_a_push_relay(self, world):
        world.run_jobs(push_sender=None)

        assert len(world.emails) == 2

    def test_failed_push_is_not_retried_and_blocks_no_other(self, world, session):
        world.run_jobs(push_sender=RefusingSender(world.services.push_sender, "ios:maryam"))
        run_jobs_at(world, session, -90)

        assert [push["token"] for push in world.pushes] == ["ios:other"]

    def test_failed_email_is_retried_and_blocks_no_other(self, world, worshipper, session):
        world.run_jobs(email_sender=RefusingSender(world.services.email_sender, worshipper.email))
        run_jobs_at(world, session, -90)

        assert [email["to"] for email in world.emails] == ["other@example.com", worshipper.email]

    def test_failed_email_is_not_retried_after_the_start(self, world, session):
        world.run_jobs(email_sender=RefusingSender(None))
        run_jobs_at(world, session, 0)

        assert world.emails == []


def test_two_workers_send_nothing_twice(world, admin, session):
    for index in range(10):
        world.sign_in(pushToken=f"ios:{index}").reserve(session)
    moved = admin.try_edit_session(session, localTime="14:00").json
    world.set_minutes_from_start(moved, -60)

    run_concurrently(world.run_jobs, world.run_jobs)

    assert len({(push["token"], push["title"]) for push in world.pushes}) == len(world.pushes) == 20
    assert len({email["to"] for email in world.emails}) == len(world.emails) == 10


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
