"""Keyset pagination. A cursor is the encoded sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from pydantic_core import to_json

from saff.core.errors import FieldError, FieldErrorReason

T = TypeVar("T")

NAME_CURSOR: TypeAdapter[tuple[str, UUID]] = TypeAdapter(
    tuple[Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)


@dataclass(frozen=True)
class Page(Generic[T]):
    items: Sequence[T]
    next_cursor: str | None


def decode_cursor(cursor: str, key_type: TypeAdapter[T]) -> T:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not a nextCursor of this list."
        raise FieldError("cursor", FieldErrorReason.INVALID, message) from error


def build_page(
    rows: Sequence[T], page_size: int, get_sort_key: Callable[[T], tuple[object, ...]]
) -> Page[T]:
    """Build a page from a query that was limited to `page_size + 1` rows."""
    if len(rows) <= page_size:
        return Page(rows, None)
    cursor = urlsafe_b64encode(to_json(get_sort_key(rows[page_size - 1]))).decode()
    return Page(rows[:page_size], cursor)
