"""Migrates DATABASE_URL, or the connection that a caller puts in `config.attributes`."""

from logging.config import fileConfig

from alembic import context
from sqlalchemy import Connection, create_engine

from saff.config import DatabaseSettings, load_settings
from saff.core.database import parse_database_url
from saff.core.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if context.config.config_file_name is not None:
    fileConfig(context.config.config_file_name)

if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_engine(parse_database_url(load_settings(DatabaseSettings).database_url))
    with engine.connect() as new_connection:
        run_migrations(new_connection)
