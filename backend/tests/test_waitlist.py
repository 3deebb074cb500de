import pytest

from tests.support.client import get_error, get_json


@pytest.fixture
def holder(harness):
    return harness.sign_in("Holder")


@pytest.fixture(autouse=True)
def held(harness, holder, session):
    """The holder's 4 spots in `session`, which is full."""
    harness.book_spots(session, 6)
    return holder.reserve_spots(session, 4)


@pytest.fixture
def entry(worshipper, session):
    return worshipper.join_waitlist(session, 2)


def test_entry_has_a_position_but_no_code(entry):
    assert (entry["status"], entry["waitlistPosition"]) == ("waitlisted", 1)
    assert entry["checkInCode"] is None


def test_party_that_fits_is_reserved(worshipper, second_session):
    assert worshipper.join_waitlist(second_session)["status"] == "reserved"


def test_position_advances_when_an_earlier_entry_leaves(harness, worshipper, session, entry):
    later_user = harness.sign_in()
    later_entry = later_user.join_waitlist(session)

    worshipper.cancel_reservation(entry)

    assert later_entry["waitlistPosition"] == 2
    assert later_user.reload_reservation(later_entry)["waitlistPosition"] == 1


def test_same_idempotency_key_returns_the_first_entry(worshipper, session):
    first = get_json(worshipper.try_join_waitlist(session, key="key"))

    assert get_json(worshipper.try_join_waitlist(session, key="key")) == first


FREEING_ACTIONS = {
    "cancel": lambda holder, held, admin, other: holder.try_cancel(held),
    "decrease": lambda holder, held, admin, other: holder.try_change(held, spots=2),
    "switch": lambda holder, held, admin, other: holder.try_change(held, sessionId=other["id"]),
    "capacity": lambda holder, held, admin, other: admin.try_edit_session(
        held["session"], capacity=12
    ),
    "account deletion": lambda holder, held, admin, other: holder.delete("/me"),
}


@pytest.mark.parametrize("action", FREEING_ACTIONS)
def test_freed_spots_promote_the_entry(
    holder, held, admin, worshipper, second_session, entry, action
):
    FREEING_ACTIONS[action](holder, held, admin, second_session)

    promoted = worshipper.reload_reservation(entry)
    assert (promoted["status"], promoted["waitlistPosition"]) == ("reserved", None)
    assert len(promoted["checkInCode"]) == 8


def test_promotion_keeps_parties_whole_in_joining_order(harness, holder, held, session):
    users = [harness.sign_in() for _ in range(4)]
    entries = [
        user.join_waitlist(session, spots) for user, spots in zip(users, (5, 3, 3, 1), strict=True)
    ]

    holder.cancel_reservation(held)

    positions = [
        user.reload_reservation(entry)["waitlistPosition"]
        for user, entry in zip(users, entries, strict=True)
    ]
    assert positions == [1, None, 2, None]


def test_promotion_reaches_a_small_party_behind_many_large_ones(harness, holder, held, session):
    for _ in range(6):
        harness.sign_in().join_waitlist(session, 3)
    last_user = harness.sign_in()
    last_entry = last_user.join_waitlist(session, 1)

    holder.cancel_reservation(held)

    assert last_user.reload_reservation(last_entry)["status"] == "reserved"


@pytest.mark.usefixtures("entry")
def test_promoted_user_gets_a_push_and_an_email(harness, holder, held, worshipper):
    worshipper.patch("/me", {"pushToken": "ios:1", "remindersOn": False})

    holder.cancel_reservation(held)
    harness.run_jobs()

    assert [push["title"] for push in harness.pushes] == ["You have a place for Jumu’ah"]
    assert [email["to"] for email in harness.emails] == [worshipper.email]


@pytest.mark.usefixtures("entry")
def test_second_entry_in_a_group_is_refused(harness, worshipper, second_session):
    harness.book_spots(second_session, 10)

    assert get_error(worshipper.try_join_waitlist(second_session)) == (409, "DUPLICATE_GROUP")


def test_entry_beside_an_active_reservation_is_refused(worshipper, session, second_session):
    worshipper.reserve_spots(second_session)

    assert get_error(worshipper.try_join_waitlist(session)) == (409, "DUPLICATE_GROUP")


def test_entry_does_not_hold_the_group(worshipper, mosque, entry):
    (row,) = worshipper.list_items(f"/mosques/{mosque['id']}/sessions")

    assert (row["groupHeld"], row["groupReservation"]["id"]) == (False, entry["id"])


def test_reserving_another_time_cancels_the_entry(worshipper, second_session, entry):
    worshipper.reserve_spots(second_session)

    assert worshipper.reload_reservation(entry)["status"] == "cancelled"


def test_refused_booking_keeps_the_entry(harness, worshipper, second_session, entry):
    harness.book_spots(second_session, 10)

    assert get_error(worshipper.try_reserve(second_session)) == (409, "FULL")
    assert worshipper.reload_reservation(entry)["status"] == "waitlisted"


def test_smaller_party_can_reserve_the_session_it_waits_for(
    holder, held, worshipper, session, entry
):
    holder.try_change(held, spots=3)

    assert worshipper.reserve_spots(session, 1)["session"]["spotsLeft"] == 0
    assert worshipper.reload_reservation(entry)["status"] == "cancelled"


def test_entry_cannot_change_its_spots(worshipper, entry):
    assert get_error(worshipper.try_change(entry, spots=1)) == (409, "RESERVATION_NOT_ACTIVE")


def test_entry_can_be_left_after_the_start(harness, worshipper, session, entry):
    harness.set_minutes_from_start(session, 1)

    assert worshipper.cancel_reservation(entry)["status"] == "cancelled"


def test_joining_closes_thirty_minutes_before_the_start(harness, worshipper, session):
    harness.set_minutes_from_start(session, -30)

    assert get_error(worshipper.try_join_waitlist(session)) == (409, "LOCKED")


def test_promotion_stops_thirty_minutes_before_the_start(
    harness, holder, held, worshipper, session, entry
):
    harness.set_minutes_from_start(session, -30)

    holder.cancel_reservation(held)

    assert worshipper.reload_reservation(entry)["status"] == "waitlisted"


@pytest.mark.parametrize(("minutes", "expected"), [(-31, "waitlisted"), (-30, "waitlist_expired")])
def test_job_expires_entries_when_the_waitlist_closes(
    harness, worshipper, session, entry, minutes, expected
):
    harness.set_minutes_from_start(session, minutes)

    harness.run_jobs()

    assert worshipper.reload_reservation(entry)["status"] == expected


def test_cancelling_the_session_ends_the_entry_with_notice(
    harness, admin, worshipper, session, entry
):
    admin.cancel_session(session)
    harness.run_jobs()

    assert worshipper.reload_reservation(entry)["status"] == "session_cancelled"
    assert worshipper.email in [email["to"] for email in harness.emails]


def test_suspended_mosque_promotes_nobody(harness, holder, held, worshipper, mosque, entry):
    harness.set_mosque_status(mosque, "suspend")

    holder.cancel_reservation(held)

    assert worshipper.reload_reservation(entry)["status"] == "waitlisted"


def test_restoring_a_mosque_promotes_entries(harness, holder, held, worshipper, mosque, entry):
    harness.set_mosque_status(mosque, "suspend")
    holder.cancel_reservation(held)

    harness.set_mosque_status(mosque, "approve")

    assert worshipper.reload_reservation(entry)["status"] == "reserved"
