import pytest

from saff.core import schedule
from saff.core.models import PrayerSession
from tests.support.client import get_field_errors, get_json, run_concurrently
from tests.support.harness import SESSION_FIELDS


@pytest.fixture
def try_import(admin, mosque):
    def post_sessions(*local_times, client=admin, **fields):
        template = SESSION_FIELDS | {"capacity": 200} | fields
        sessions = [template | {"localTime": local_time} for local_time in local_times]
        return client.post(f"/mosques/{mosque['id']}/timetable/import", {"sessions": sessions})

    return post_sessions


@pytest.fixture
def import_times(try_import):
    """Imports times of today's Jumu'ah, unless `fields` differ, and returns the nonzero counts."""

    def get_counts(*local_times, **fields):
        counts = get_json(try_import(*local_times, **fields))
        return {name: count for name, count in counts.items() if count}

    return get_counts


@pytest.fixture
def list_schedule(admin, mosque):
    return lambda: [
        (session["localTime"], session["capacity"])
        for session in admin.list_items(f"/mosques/{mosque['id']}/sessions")
    ]


def test_creates_sessions(import_times, list_schedule):
    assert import_times("13:00", "14:00") == {"createdCount": 2}
    assert list_schedule() == [("13:00", 200), ("14:00", 200)]


@pytest.mark.parametrize("local_times", [["13:00"], ["13:00", "14:00"]])
def test_second_import_changes_nothing(import_times, local_times):
    import_times(*local_times)

    assert import_times(*local_times) == {"unchangedCount": len(local_times)}


def test_time_listed_twice_is_created_once(import_times):
    assert import_times("13:00", "13:00") == {"createdCount": 1}


def test_skips_a_past_time(import_times):
    assert import_times("07:00", prayer="fajr") == {"skippedCount": 1}


def test_isha_after_midnight_starts_on_the_next_day(import_times, admin, mosque):
    import_times("00:03", prayer="isha")

    (session,) = admin.list_items(f"/mosques/{mosque['id']}/sessions")
    assert (session["date"], session["startsAt"]) == ("2027-01-15", "2027-01-16T00:03:00Z")


def test_corrects_a_single_session_and_keeps_its_capacity(import_times, list_schedule, session):
    assert import_times("13:45") == {"changedCount": 1}
    assert list_schedule() == [("13:45", 10)]


def test_correction_keeps_reservations(import_times, worshipper, reservation):
    import_times("13:45")

    reloaded = worshipper.reload_reservation(reservation)
    assert (reloaded["status"], reloaded["session"]["localTime"]) == ("reserved", "13:45")


def test_correction_notifies_holders(harness, import_times, worshipper, reservation):
    import_times("13:45")
    harness.run_jobs()

    assert [email["to"] for email in harness.emails] == [worshipper.email]


def test_second_time_is_added_beside_an_equal_session(import_times, session):
    assert import_times("12:30", "13:30") == {"createdCount": 1, "unchangedCount": 1}


def test_additional_time_does_not_move_the_only_session(import_times, list_schedule, session):
    import_times("14:30", isAdditional=True)

    assert list_schedule() == [("13:30", 10), ("14:30", 200)]


def test_single_session_moves_to_the_nearer_of_two_times(import_times, list_schedule, session):
    import_times("12:15", "13:45")

    assert list_schedule() == [("12:15", 200), ("13:45", 10)]


def test_skips_a_prayer_with_several_sessions(import_times, list_schedule, session, second_session):
    assert import_times("13:00") == {"skippedCount": 1}
    assert list_schedule() == [("13:30", 10), ("14:30", 10)]


def test_does_not_reinstate_a_cancelled_session(import_times, admin, session):
    admin.cancel_session(session)

    assert import_times("13:30") == {"skippedCount": 1}


def test_leaves_the_sessions_of_another_mosque(harness, import_times):
    other_session = harness.create_session(harness.create_mosque(name="Dar al-Huda"))

    import_times("13:45")

    assert harness.reload_session(other_session)["localTime"] == "13:30"


def test_invalid_entry_saves_nothing(harness, try_import):
    assert get_field_errors(try_import("13:00", "25:00")) == {"sessions.1.localTime": "invalid"}
    assert harness.count_rows(PrayerSession) == 0


def test_failure_to_create_undoes_a_correction(monkeypatch, try_import, list_schedule, session):
    def raise_error(*arguments):
        raise RuntimeError("Raised by the test.")

    monkeypatch.setattr(schedule, "create_sessions", raise_error)

    assert try_import("12:15", "13:45").status_code == 500
    assert list_schedule() == [("13:30", 10)]


def test_concurrent_imports_leave_one_session(harness, try_import):
    operator = harness.operator

    run_concurrently(lambda: try_import("13:00"), lambda: try_import("13:15", client=operator))

    assert harness.count_rows(PrayerSession) == 1
