from typing import Any

import psycopg

OPTIONAL_FIELDS = (None,) * 5


class DriverCursor(psycopg.Cursor[Any]):
    """A cursor whose `description` has only the two fields that DB-API requires.

    SQLAlchemy reads it after every query. psycopg's own also looks up each column's type, which
    takes longer than reading a short result.
    """

    @property
    def description(self) -> list[Any] | None:
        result = self.pgresult
        if result is None or not result.nfields:
            return super().description
        return [
            ((result.fname(index) or b"").decode(), result.ftype(index), *OPTIONAL_FIELDS)
            for index in range(result.nfields)
        ]
