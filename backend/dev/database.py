"""Creates and migrates databases for the dev server and the tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, exists, inspect, select, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from dev.logins import TEST_LOGINS
from saff.core.database import parse_database_url
from saff.core.models import User

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"
TERMINATE_OWN_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user AND backend_type = 'client backend'"
)


@contextmanager
def connect(url: URL) -> Iterator[Connection]:
    engine = create_engine(url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    with engine.connect() as connection:
        yield connection


def execute_on_server(url: URL, statement: str) -> None:
    """Run a database-level statement, in which `{name}` is the quoted database of `url`."""
    with connect(url.set(database="postgres")) as connection:
        name = connection.dialect.identifier_preparer.quote_identifier(url.database or "")
        connection.execution_options(isolation_level="AUTOCOMMIT")
        connection.exec_driver_sql(statement.format(name=name))


def create_database(url: URL) -> None:
    execute_on_server(url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(url: URL) -> None:
    # WITH (FORCE) needs a superuser while autovacuum is connected; a plain DROP stops autovacuum.
    with connect(url.set(database="postgres")) as connection:
        connection.execute(TERMINATE_OWN_CONNECTIONS, {"name": url.database})
    execute_on_server(url, "DROP DATABASE {name}")


def build_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})


def migrate_database(url: URL) -> None:
    with connect(url) as connection:
        command.upgrade(build_alembic_config(connection), "head")


def has_database(url: URL) -> bool:
    with connect(url.set(database="postgres")) as connection:
        statement = text("SELECT true FROM pg_database WHERE datname = :name")
        return bool(connection.scalar(statement, {"name": url.database}))


def has_only_foreign_users(url: URL) -> bool:
    with connect(url) as connection:
        if not inspect(connection).has_table(User.__tablename__):
            return False
        has_users = connection.scalar(select(exists().select_from(User)))
        has_test_login = connection.scalar(select(exists().where(User.email.in_(TEST_LOGINS))))
        return bool(has_users and not has_test_login)


def prepare_database(database_url: str) -> None:
    """Create and migrate the dev database, or exit with one line that says what to do."""
    url = parse_database_url(database_url)
    try:
        if not has_database(url):
            create_database(url)
        if has_only_foreign_users(url):
            raise SystemExit(
                f'Database "{url.database}" has users but no test logins, so it was left unchanged.'
                " Set DATABASE_URL to a database for development."
            )
        migrate_database(url)
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            "Cannot use PostgreSQL. Start it, or set DATABASE_URL to a server and role that can"
            f" create databases ({cause})."
        ) from None
