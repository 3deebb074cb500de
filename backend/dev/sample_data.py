"""Adds what is missing of the sample data, through the same rules as real requests."""

from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from random import Random

from sqlalchemy import Connection, select

from dev import logins, sample_mosques
from dev.sample_mosques import HOME_MOSQUE, SampleMosque
from dev.sample_times import SampleTime, list_sample_times
from saff.core import (
    accounts,
    booking,
    check_in,
    mosques,
    queries,
    schedule,
    staff,
    timetable,
)
from saff.core.booking_rules import BOOKING_RANGE
from saff.core.enums import MosqueStatus, Prayer, Role
from saff.core.errors import DomainError
from saff.core.models import Mosque
from saff.core.records import MosqueRecord, SessionRecord, UserRecord

ATTENDANCE_RATE = 0.85


@dataclass(frozen=True)
class Seeder:
    connection: Connection
    now: datetime
    worshippers: list[UserRecord]

    def find_or_register(self, sample: SampleMosque, requester: UserRecord) -> MosqueRecord:
        # The requester still identifies a sample mosque after its profile has been edited.
        mosque_id = self.connection.scalar(
            select(Mosque.id).where(Mosque.requester_id == requester.id).order_by(Mosque.created_at)
        )
        if mosque_id is not None:
            return queries.get_mosque(self.connection, mosque_id)
        return mosques.register_mosque(
            self.connection, requester.id, sample.build_profile(), self.now
        )

    def add_mosque(self, sample: SampleMosque, requester: UserRecord) -> MosqueRecord:
        mosque = self.find_or_register(sample, requester)
        if mosque.status is MosqueStatus.PENDING:
            # Saved directly, because approval would e-mail the requester.
            mosque = mosques.save_mosque(
                self.connection, replace(mosque, status=MosqueStatus.APPROVED)
            )
            staff.grant_role(self.connection, requester.id, mosque.id, Role.ADMIN)
        today = mosque.get_local_date(self.now)
        for day in (today + timedelta(days=offset) for offset in range(-1, BOOKING_RANGE.days + 1)):
            if not timetable.list_sessions(self.connection, mosque, day, day):
                self.add_day(sample, mosque, day)
        return mosque

    def add_day(self, sample: SampleMosque, mosque: MosqueRecord, day: date) -> None:
        random = Random(f"{sample.name} {day}")
        booked_at = min(self.now, datetime.combine(day - timedelta(days=1), time(), UTC))
        for sample_time in list_sample_times(sample, day):
            party_count = sample.party_count + random.randint(-2, 4)
            users = random.sample(self.worshippers, party_count)
            parties = random.choices(sample_mosques.PARTIES, k=party_count)
            capacity = sum(spots for spots, _ in parties) + choose_spots_left(sample_time, random)
            draft = schedule.SessionDraft(
                sample_time.prayer, day, sample_time.local_time, capacity, sample_time.note
            )
            session = schedule.create_session(self.connection, mosque.id, draft, booked_at)
            for user, (spots, note) in zip(users, parties, strict=True):
                self.reserve_spots(
                    user, session, spots, note, booked_at, random.random() < ATTENDANCE_RATE
                )

    def reserve_spots(
        self,
        user: UserRecord,
        session: SessionRecord,
        spots: int,
        note: str,
        booked_at: datetime,
        attends: bool,
    ) -> None:
        """Reserve if the rules allow it: the user can hold another time of the prayer group."""
        request = booking.BookingRequest(session.id, spots, note)
        with suppress(DomainError):
            reservation = booking.create_reservation(self.connection, user, request, booked_at)
            arrived_at = session.starts_at - timedelta(minutes=5 + 10 * spots)
            if attends and arrived_at <= self.now:
                check_in.check_in_by_code(self.connection, session.id, reservation.code, arrived_at)

    def add_own_reservations(self, user: UserRecord, mosque: MosqueRecord) -> None:
        """Reserve the last Asr, and the next Isha and Jumu'ah, each at its first time."""
        today = mosque.get_local_date(self.now)
        first_by_group: dict[object, SessionRecord] = {}
        for session in timetable.list_sessions(
            self.connection, mosque, today - timedelta(days=1), today + BOOKING_RANGE
        ):
            first_by_group.setdefault(session.group_key, session)
        sessions = first_by_group.values()
        past = [item for item in sessions if item.check_in_closes_at <= self.now]
        future = [item for item in sessions if item.starts_at > self.now]
        chosen = [item for item in past if item.prayer is Prayer.ASR][-1:]
        for prayer in (Prayer.ISHA, Prayer.JUMUAH):
            chosen += [item for item in future if item.prayer is prayer][:1]
        for session in chosen:
            booked_at = min(self.now, session.starts_at - timedelta(days=1))
            is_past = session.starts_at <= self.now
            self.reserve_spots(user, session, 2, "Maryam and Yusuf", booked_at, attends=is_past)


def choose_spots_left(sample_time: SampleTime, random: Random) -> int:
    """Every Maghrib is full and every Asr nearly so, so that each day shows those states."""
    if sample_time.prayer is Prayer.MAGHRIB:
        return 0
    if sample_time.prayer is Prayer.ASR:
        return random.randint(4, 8)
    return random.randint(40, 140)


def add_sample_data(connection: Connection, now: datetime) -> None:
    def get_user(email: str) -> UserRecord:
        return accounts.get_or_create_user(connection, email, now)

    worshippers = [
        logins.create_named_user(connection, f"sample{index}@example.com", name, now)
        for index, name in enumerate(sample_mosques.WORSHIPPER_NAMES)
    ]
    seeder = Seeder(connection, now, worshippers)
    staff.grant_operator(connection, logins.OPERATOR, now)

    home_mosque = seeder.add_mosque(HOME_MOSQUE, get_user(logins.ADMIN))
    staff.grant_role(connection, get_user(logins.VOLUNTEER).id, home_mosque.id, Role.VOLUNTEER)
    seeder.add_own_reservations(get_user(logins.WORSHIPPER), home_mosque)

    for sample, requester in zip(sample_mosques.OTHER_MOSQUES, worshippers, strict=False):
        seeder.add_mosque(sample, requester)
    seeder.find_or_register(sample_mosques.PENDING_MOSQUE, worshippers[-1])
