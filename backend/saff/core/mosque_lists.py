from datetime import datetime
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Connection,
    Double,
    Executable,
    cast,
    func,
    select,
    tuple_,
)

from saff.core import access, timetable
from saff.core.database import disable_prepared_statements
from saff.core.enums import ManagedMosqueScope, MosqueStatus, Role
from saff.core.geography import Coordinates, compute_unit_vector, convert_chord_to_meters
from saff.core.models import Mosque, RoleGrant, User
from saff.core.models.base import is_one_of
from saff.core.paging import NAME_CURSOR, Page, build_page, decode_cursor
from saff.core.queries import MOSQUE_COLUMNS, is_any_of
from saff.core.records import CHECK_IN_GRACE, MosqueRecord, SessionRecord
from saff.core.search import list_short_words, match_all_words

PAGE_SIZE = 30
MAX_LISTED_REQUESTS = 50
CHORD_CURSOR: TypeAdapter[tuple[float, UUID]] = TypeAdapter(
    tuple[Annotated[float, Field(allow_inf_nan=False)], UUID]
)


class SortedMosque(NamedTuple):
    mosque: MosqueRecord
    sort_value: Any


class ListedMosque(NamedTuple):
    mosque: MosqueRecord
    distance_m: int | None
    next_session: SessionRecord | None


class ManagedMosque(NamedTuple):
    mosque: MosqueRecord
    role: Role
    has_administrator: bool
    requester_name: str | None
    requester_email: str | None
    current_session: SessionRecord | None


def match_query(query: str) -> ColumnElement[bool]:
    condition = match_all_words(Mosque.search_text, query)
    if short_words := list_short_words(query):
        # Implied by the first condition, but an index can evaluate it.
        condition &= Mosque.search_fragments.contains(short_words)
    return condition


def fetch_page(connection: Connection, statement: Executable) -> Page[SortedMosque]:
    # A rare search word needs the trigram index, and a common one the index of the sort order.
    with disable_prepared_statements(connection):
        rows = connection.execute(statement).all()
    items = [SortedMosque(MosqueRecord(*row[:-1]), row[-1]) for row in rows]
    return build_page(items, PAGE_SIZE, lambda item: (item.sort_value, item.mosque.id))


def list_by_name(
    connection: Connection, condition: ColumnElement[bool], cursor: str | None
) -> Page[SortedMosque]:
    if cursor is not None:
        condition &= tuple_(Mosque.sort_name, Mosque.id) > decode_cursor(cursor, NAME_CURSOR)
    statement = (
        select(*MOSQUE_COLUMNS, Mosque.sort_name)
        .where(condition)
        .order_by(Mosque.sort_name, Mosque.id)
        .limit(PAGE_SIZE + 1)
    )
    return fetch_page(connection, statement)


def list_by_distance(
    connection: Connection, condition: ColumnElement[bool], origin: Coordinates, cursor: str | None
) -> Page[SortedMosque]:
    origin_point = func.cube(cast(compute_unit_vector(origin), ARRAY(Double)))
    chord = func.cube(Mosque.unit_vector).op("<->", return_type=Double)(origin_point)
    if cursor is not None:
        condition &= tuple_(chord, Mosque.id) > decode_cursor(cursor, CHORD_CURSOR)
    # The GiST index serves only an order by distance alone, so the outer query breaks ties.
    nearest = (
        select(*MOSQUE_COLUMNS, chord.label("chord"))
        .where(condition)
        .order_by("chord")
        .fetch(PAGE_SIZE + 1, with_ties=True)
        .subquery()
    )
    statement = select(nearest).order_by(nearest.c.chord, nearest.c.id).limit(PAGE_SIZE + 1)
    return fetch_page(connection, statement)


def list_approved(
    connection: Connection,
    query: str,
    origin: Coordinates | None,
    cursor: str | None,
    now: datetime,
) -> Page[ListedMosque]:
    condition = is_one_of(Mosque.status, MosqueStatus.APPROVED)
    condition &= match_query(query)
    if origin is None:
        page = list_by_name(connection, condition, cursor)
    else:
        page = list_by_distance(connection, condition, origin, cursor)
    sessions = timetable.find_first_sessions(connection, [item.mosque for item in page.items], now)
    items = [
        ListedMosque(
            mosque,
            None if origin is None else round(convert_chord_to_meters(sort_value)),
            sessions.get(mosque.id),
        )
        for mosque, sort_value in page.items
    ]
    return Page(items, page.next_cursor)


def list_managed(
    connection: Connection,
    user_id: UUID,
    scope: ManagedMosqueScope,
    query: str,
    cursor: str | None,
    now: datetime,
) -> Page[ManagedMosque]:
    role_by_mosque_id = dict(access.list_roles(connection, user_id))
    is_operator = Role.OPERATOR in role_by_mosque_id.values()
    condition = match_query(query)
    if scope is ManagedMosqueScope.MINE:
        condition &= is_any_of(Mosque.id, list(filter(None, role_by_mosque_id)))
    else:
        access.require_operator(connection, user_id)
    if scope is ManagedMosqueScope.PENDING:
        condition &= is_one_of(Mosque.status, MosqueStatus.PENDING)

    page = list_by_name(connection, condition, cursor)
    mosques = [item.mosque for item in page.items]
    sessions = timetable.find_first_sessions(connection, mosques, now - CHECK_IN_GRACE)
    details_statement = (
        select(
            Mosque.id,
            select(RoleGrant.id)
            .where(RoleGrant.mosque_id == Mosque.id, RoleGrant.role == Role.ADMIN)
            .exists()
            .label("has_administrator"),
            User.display_name,
            User.email,
        )
        .outerjoin_from(Mosque, User)
        .where(is_any_of(Mosque.id, [mosque.id for mosque in mosques]))
    )
    details = {row.id: row for row in connection.execute(details_statement)}
    items = [
        ManagedMosque(
            mosque,
            role=Role.OPERATOR if is_operator else role_by_mosque_id[mosque.id],
            has_administrator=details[mosque.id].has_administrator,
            requester_name=details[mosque.id].display_name if is_operator else None,
            requester_email=details[mosque.id].email if is_operator else None,
            current_session=sessions.get(mosque.id),
        )
        for mosque in mosques
    ]
    return Page(items, page.next_cursor)


def list_requests(connection: Connection, requester_id: UUID) -> list[MosqueRecord]:
    statement = (
        select(*MOSQUE_COLUMNS)
        .where(Mosque.requester_id == requester_id)
        .order_by(Mosque.created_at.desc(), Mosque.id)
        .limit(MAX_LISTED_REQUESTS)
    )
    return [MosqueRecord(*row) for row in connection.execute(statement)]
