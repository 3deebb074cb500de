import enum
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, DateTime, Double, Enum, MetaData, Text, literal_column
from sqlalchemy.orm import DeclarativeBase, QueryableAttribute


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(enum.Enum, values_callable=lambda members: [m.value for m in members]),
    }


def is_one_of(column: QueryableAttribute[Any], *members: enum.StrEnum) -> ColumnElement[bool]:
    """Compare with SQL literals: a generic plan with bound parameters skips partial indexes."""
    return column.in_([literal_column(f"'{member}'") for member in members])
