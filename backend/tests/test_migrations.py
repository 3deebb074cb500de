from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Enum, inspect

from dev.database import build_alembic_config, connect, migrate_database
from saff.core.models import Base
from tests.support.database import create_temporary_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_database_enums_match_the_models(engine):
    model_enums = {
        column.type.name: column.type.enums
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, Enum)
    }

    assert {enum["name"]: enum["labels"] for enum in inspect(engine).get_enums()} == model_enums


def test_downgrade_removes_every_table_and_type():
    with create_temporary_database() as url:
        migrate_database(url)
        with connect(url) as connection:
            command.downgrade(build_alembic_config(connection), "base")

            assert inspect(connection).get_table_names() == ["alembic_version"]
            assert inspect(connection).get_enums() == []
