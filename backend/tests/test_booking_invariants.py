"""Random sequences of every booking operation, through the API, keep the invariants."""

from collections import Counter

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from saff.core import queries
from saff.core.enums import LIVE_STATUSES, ReservationStatus
from tests.support.database import assert_counters_equal_sums, delete_all_rows
from tests.support.harness import Harness

USER_COUNT = 5
SESSION_TIMES = (("jumuah", "13:30"), ("jumuah", "14:30"), ("asr", "15:00"))

user_indexes = st.integers(0, USER_COUNT - 1)
session_indexes = st.integers(0, len(SESSION_TIMES) - 1)
party_sizes = st.integers(1, 4)
choices = st.integers(0, 20)


def assert_answered(response):
    assert response.status_code < 500, response.text


class BookingMachine(RuleBasedStateMachine):
    def __init__(self, engine):
        super().__init__()
        delete_all_rows(engine)
        self.harness = Harness(engine)
        self.harness.set_time("2027-01-15T12:20Z")
        self.operator = self.harness.operator
        mosque = self.harness.create_mosque()
        self.sessions = [
            self.harness.create_session(mosque, prayer=prayer, localTime=local_time, capacity=4)
            for prayer, local_time in SESSION_TIMES
        ]
        self.users = [self.harness.sign_in() for _ in range(USER_COUNT)]
        # Starting with a full session and a waitlist makes promotions frequent.
        for user in self.users[:4]:
            user.join_waitlist(self.sessions[0], 2)

    def load_reservations(self):
        with self.harness.engine.begin() as connection:
            return queries.find_reservations(connection)

    def act_on_reservation(self, user_index, choice, action):
        """Call `action` with one of the user's reservations, chosen independently of their ids."""
        user = self.users[user_index]
        reservations = sorted(
            user.list_items("/reservations"),
            key=lambda item: (item["session"]["startsAt"], item["status"], item["spots"]),
        )
        if reservations:
            assert_answered(action(user, reservations[choice % len(reservations)]))

    @rule(user_index=user_indexes, session_index=session_indexes, spots=party_sizes)
    def reserve_spots(self, user_index, session_index, spots):
        assert_answered(self.users[user_index].try_reserve(self.sessions[session_index], spots))

    @rule(user_index=user_indexes, session_index=session_indexes, spots=party_sizes)
    def join_waitlist(self, user_index, session_index, spots):
        user = self.users[user_index]
        assert_answered(user.try_join_waitlist(self.sessions[session_index], spots))

    @rule(user_index=user_indexes, choice=choices, spots=party_sizes)
    def change_spots(self, user_index, choice, spots):
        self.act_on_reservation(
            user_index, choice, lambda user, item: user.try_change(item, spots=spots)
        )

    @rule(user_index=user_indexes, choice=choices, session_index=session_indexes)
    def switch_time(self, user_index, choice, session_index):
        session_id = self.sessions[session_index]["id"]
        self.act_on_reservation(
            user_index, choice, lambda user, item: user.try_change(item, sessionId=session_id)
        )

    @rule(user_index=user_indexes, choice=choices)
    def cancel_reservation(self, user_index, choice):
        self.act_on_reservation(user_index, choice, lambda user, item: user.try_cancel(item))

    @rule(user_index=user_indexes, choice=choices)
    def check_in(self, user_index, choice):
        self.act_on_reservation(
            user_index,
            choice,
            lambda _, item: self.operator.try_scan(item["session"], item["checkInCode"]),
        )

    @rule(user_index=user_indexes)
    def delete_account(self, user_index):
        assert_answered(self.users[user_index].delete("/me"))
        self.users[user_index] = self.harness.sign_in()

    @rule(session_index=session_indexes, spots=party_sizes, is_undone=st.booleans())
    def add_walk_in(self, session_index, spots, is_undone):
        session = self.sessions[session_index]
        response = self.operator.try_add_walk_in(session, spots)
        if is_undone and response.status_code == 201:
            path = f"/sessions/{session['id']}/walk-ins/{response.json['id']}"
            response = self.operator.delete(path)
        assert_answered(response)

    @rule(session_index=session_indexes, capacity=st.integers(1, 7))
    def change_capacity(self, session_index, capacity):
        session = self.sessions[session_index]
        assert_answered(self.operator.try_edit_session(session, capacity=capacity))

    @rule(session_index=session_indexes, local_time=st.sampled_from(["13:00", "14:00", "16:00"]))
    def move_session(self, session_index, local_time):
        session = self.sessions[session_index]
        assert_answered(self.operator.try_edit_session(session, localTime=local_time))

    @rule()
    def cancel_second_session(self):
        assert_answered(self.operator.post(f"/sessions/{self.sessions[1]['id']}/cancel"))

    @rule(minutes=st.sampled_from([5, 15, 40]), runs_jobs=st.booleans())
    def advance_time(self, minutes, runs_jobs):
        self.harness.advance_time(minutes=minutes)
        if runs_jobs:
            self.harness.run_jobs()

    @invariant()
    def counters_equal_sums_within_capacity(self):
        assert_counters_equal_sums(self.harness.engine)

    @invariant()
    def user_has_one_live_reservation_per_group(self):
        counts = Counter(
            (item.user_id, item.session.group_key)
            for item in self.load_reservations()
            if item.user_id is not None and item.status in LIVE_STATUSES
        )
        assert max(counts.values(), default=0) <= 1

    @invariant()
    def no_waitlisted_party_fits_while_promotion_is_open(self):
        for item in self.load_reservations():
            is_open = self.harness.clock() < item.session.waitlist_closes_at
            if item.status is ReservationStatus.WAITLISTED and is_open:
                assert item.spots > item.session.spots_left


def test_booking_operations_keep_the_invariants(engine):
    run_state_machine_as_test(
        seed(1448)(lambda: BookingMachine(engine)),
        settings=settings(
            max_examples=30,
            stateful_step_count=40,
            deadline=None,
            database=None,
            # Shrinking replays hundreds of sequences against the database, which takes minutes.
            phases=[Phase.generate],
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
