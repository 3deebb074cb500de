from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from sqlalchemy import URL, Connection, Engine, create_engine, event, func, make_url, select
from sqlalchemy.engine import ExceptionContext

from saff.core.errors import DomainError, ErrorCode
from saff.core.models.prayer_session import SCHEDULED_TIME_INDEX
from saff.core.models.reservation import LIVE_GROUP_INDEX

# One connection for each gunicorn thread.
POOL_SIZE = 8
POOL_TIMEOUT_SECONDS = 5
CONNECT_ARGUMENTS = {
    "connect_timeout": 3,
    # The idle timeout releases the locks of a host that vanished during a transaction.
    "options": "-c timezone=UTC -c lock_timeout=3s -c idle_in_transaction_session_timeout=30s",
}
ERROR_BY_CONSTRAINT = {
    LIVE_GROUP_INDEX: (
        ErrorCode.DUPLICATE_GROUP,
        "The user already has a reservation in this prayer group.",
    ),
    SCHEDULED_TIME_INDEX: (
        ErrorCode.DUPLICATE_SESSION,
        "A scheduled session already has this prayer, date and localTime.",
    ),
}


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def translate_unique_violation(context: ExceptionContext) -> DomainError | None:
    error = context.original_exception
    if isinstance(error, psycopg.errors.UniqueViolation):
        code_and_message = ERROR_BY_CONSTRAINT.get(error.diag.constraint_name or "")
        if code_and_message:
            return DomainError(*code_and_message)
    return None


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
    event.listen(engine, "handle_error", translate_unique_violation, retval=True)
    return engine


@contextmanager
def disable_prepared_statements(connection: Connection) -> Iterator[None]:
    """Have PostgreSQL plan each statement for its parameter values, never generically."""
    driver_connection: Any = connection.connection.driver_connection
    prepare_threshold = driver_connection.prepare_threshold
    driver_connection.prepare_threshold = None
    try:
        yield
    finally:
        driver_connection.prepare_threshold = prepare_threshold


def lock_key(connection: Connection, key: str) -> None:
    """Serialize the transactions that use `key`, which need not identify an existing row."""
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
