from concurrent.futures import ThreadPoolExecutor
from random import Random

from tests.faults.bookings import THREAD_COUNT

OPERATION_COUNT = 3000
USER_COUNT = 24
PRAYERS = ("dhuhr", "jumuah")
SESSION_MINUTES = (48, 52, 56)


class Operations:
    """Every kind of write that takes locks, on few users and sessions, so that they collide.

    Each public method takes a `Random`, and returns a response.
    """

    def __init__(self, harness, server, mosque, create_session):
        self._harness, self._server, self._mosque = harness, server, mosque
        self._sessions = [
            create_session(minutes, prayer=prayer)
            for prayer in PRAYERS
            for minutes in SESSION_MINUTES
        ]
        self._users = [server.build_client(harness.sign_in()) for _ in range(USER_COUNT)]
        self._staff = [server.build_client(harness.add_staff(mosque, "admin")) for _ in range(4)]
        self._operator = server.build_client(harness.operator)
        self._bookings = [(self._users[0], self._users[0].reserve_spots(self._sessions[0]))]

    def _book(self, user, response):
        if response.status_code == 201:
            self._bookings.append((user, response.json))
        return response

    def _choose_booking(self, random):
        return random.choice(self._bookings[-USER_COUNT:])

    def reserve_spots(self, random):
        user = random.choice(self._users)
        return self._book(user, user.try_reserve(random.choice(self._sessions)))

    def join_waitlist(self, random):
        user, session = random.choice(self._users), random.choice(self._sessions)
        return self._book(user, user.try_join_waitlist(session, random.randint(1, 5)))

    def change_spots(self, random):
        user, reservation = self._choose_booking(random)
        return user.try_change(reservation, spots=random.randint(1, 5))

    def switch_time(self, random):
        user, reservation = self._choose_booking(random)
        group = [
            item for item in self._sessions if item["prayer"] == reservation["session"]["prayer"]
        ]
        return user.try_change(reservation, sessionId=random.choice(group)["id"])

    def cancel_reservation(self, random):
        user, reservation = self._choose_booking(random)
        return user.try_cancel(reservation)

    def scan(self, random):
        _, reservation = self._choose_booking(random)
        code = reservation["checkInCode"] or "UNKNOWN"
        return random.choice(self._staff).try_scan(reservation["session"], code)

    def add_and_remove_walk_in(self, random):
        member, session = random.choice(self._staff), random.choice(self._sessions)
        response = member.try_add_walk_in(session)
        if response.status_code != 201:
            return response
        return member.delete(f"/sessions/{session['id']}/walk-ins/{response.json['id']}")

    def change_capacity(self, random):
        session = random.choice(self._sessions)
        return random.choice(self._staff).try_edit_session(session, capacity=random.randint(8, 20))

    def move_session(self, random):
        session, other = random.choice(self._sessions), random.choice(self._sessions)
        # One of the original times, or a minute beside it, so that some moves conflict.
        local_time = (
            f"{other['localTime'][:-1]}{int(other['localTime'][-1]) ^ random.randint(0, 1)}"
        )
        return random.choice(self._staff).try_edit_session(session, localTime=local_time)

    def change_profile(self, random):
        profile = {"displayName": str(random.random()), "pushToken": f"ios:{random.randrange(4)}"}
        return random.choice(self._users).patch("/me", profile)

    def assign_volunteer(self, random):
        body = {"email": random.choice(self._users).email, "role": "volunteer"}
        return random.choice(self._staff).post(f"/mosques/{self._mosque['id']}/admins", body)

    def suspend_and_restore(self, random):
        self._operator.post(f"/mosques/{self._mosque['id']}/suspend")
        return self._operator.post(f"/mosques/{self._mosque['id']}/approve")

    def replace_account(self, random):
        index = random.randrange(USER_COUNT)
        user, self._users[index] = (
            self._users[index],
            self._server.build_client(self._harness.sign_in()),
        )
        return user.delete("/me")

    def cancel_session(self, random):
        index = random.randrange(len(self._sessions))
        member, session = random.choice(self._staff), self._sessions[index]
        response = member.post(f"/sessions/{session['id']}/cancel")
        fields = {name: session[name] for name in ("prayer", "date", "localTime", "capacity")}
        replacement = member.post(f"/mosques/{self._mosque['id']}/sessions", fields)
        if replacement.status_code == 201:
            self._sessions[index] = replacement.json
        return response


WEIGHTS = {
    Operations.reserve_spots: 12,
    Operations.join_waitlist: 12,
    Operations.change_spots: 10,
    Operations.switch_time: 16,
    Operations.cancel_reservation: 14,
    Operations.scan: 3,
    Operations.add_and_remove_walk_in: 3,
    Operations.change_capacity: 5,
    Operations.move_session: 3,
    Operations.change_profile: 6,
    Operations.assign_volunteer: 2,
    Operations.suspend_and_restore: 1,
    Operations.replace_account: 3,
    Operations.cancel_session: 1,
}


def test_thousands_of_concurrent_operations_end_without_deadlock(
    harness, server, mosque, create_session
):
    operations = Operations(harness, server, mosque, create_session)

    def run_operation(seed):
        random = Random(seed)
        (operation,) = random.choices(list(WEIGHTS), list(WEIGHTS.values()))
        return operation, operation(operations, random).status_code

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        results = list(executor.map(run_operation, range(OPERATION_COUNT)))

    log = server.read_log()
    assert "DeadlockDetected" not in log
    assert "unexpected_error" not in log
    assert {operation for operation, status in results if status < 300} == set(WEIGHTS)
