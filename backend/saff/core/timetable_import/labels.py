"""Recognizes what one header cell says about its column."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache, lru_cache

from saff.core.enums import Prayer
from saff.core.timetable_import import vocabulary

# A row that names this many prayers is a header, even where other rows name more.
HEADER_PRAYER_COUNT = 3
_MAX_LABEL_LENGTH = 60
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")


class TimeKind(Enum):
    CONGREGATION = auto()
    START = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Label:
    words: frozenset[str]
    prayer: Prayer | None
    kind: TimeKind | None

    @property
    def substituted_prayer(self) -> Prayer | None:
        """The prayer whose start a label such as "Iftar" gives without naming it."""
        substitutes = vocabulary.SUBSTITUTE_WORDS.items()
        prayers = (prayer for prayer, words in substitutes if self.words & words)
        return None if self.prayer else next(prayers, None)


@lru_cache(maxsize=4096)
def parse_label(text: str) -> Label:
    """Return the prayer and the kind of time that `text` names. A sentence names neither."""
    words = _split_label(text) if len(text) <= _MAX_LABEL_LENGTH else frozenset()
    prayers = [prayer for prayer, names in vocabulary.PRAYER_WORDS.items() if words & names]
    if prayers == [Prayer.DHUHR, Prayer.JUMUAH]:
        prayers = [Prayer.DHUHR]
    return Label(words, prayers[0] if len(prayers) == 1 else None, _get_kind(words))


def count_prayers(cells: Iterable[str]) -> int:
    """Return the number of different prayers that have a cell of their own in `cells`."""
    return len({parse_label(cell).prayer for cell in cells} - {None})


def _get_kind(words: frozenset[str]) -> TimeKind | None:
    if words & vocabulary.CONGREGATION_WORDS:
        return TimeKind.CONGREGATION
    if words & vocabulary.START_WORDS:
        return TimeKind.START
    if words & vocabulary.OTHER_TIME_WORDS:
        return TimeKind.OTHER
    return None


def _split_label(text: str) -> frozenset[str]:
    words = vocabulary.split_words(f"{text} {_CAMEL_CASE_BOUNDARY.sub(' ', text)}")
    compounds = _build_compounds()
    return frozenset(part for word in words for part in compounds.get(word, [word]))


@cache
def _build_compounds() -> dict[str, list[str]]:
    """Map words written without a separator, such as "fajriqama", to their parts."""
    prayer_words = frozenset().union(*vocabulary.PRAYER_WORDS.values())
    qualifiers = vocabulary.CONGREGATION_WORDS | vocabulary.START_WORDS | {"time", "al"}
    return {
        compound: [prayer_word, qualifier]
        for prayer_word in prayer_words
        for qualifier in qualifiers
        for compound in (prayer_word + qualifier, qualifier + prayer_word)
    }
