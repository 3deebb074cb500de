import unicodedata

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import QueryableAttribute

# Decomposition can lengthen text 18-fold, and a B-tree entry is limited to about 2,700 bytes.
MAX_SORT_NAME_LENGTH = 200
# Phone keyboards type typographic apostrophes; the Arabic tatweel only stretches a word.
EQUIVALENT_CHARACTERS = str.maketrans({"’": "'", "‘": "'", "ـ": None})
# A trigram index cannot find text of this length or shorter.
MAX_FRAGMENT_LENGTH = 2


def normalize_text(text: str) -> str:
    """Fold case, and remove combining marks in any script."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(EQUIVALENT_CHARACTERS)
    return "".join(char for char in decomposed if not unicodedata.category(char).startswith("M"))


def build_sort_name(name: str | None) -> str:
    return normalize_text(name or "")[:MAX_SORT_NAME_LENGTH]


def list_fragments(normalized_text: str) -> list[str]:
    """Return each short substring of the words of `normalized_text`."""
    fragments = {
        word[index : index + length]
        for word in normalized_text.split()
        for index in range(len(word))
        for length in range(1, MAX_FRAGMENT_LENGTH + 1)
    }
    return sorted(fragments)


def list_short_words(query: str) -> list[str]:
    return [word for word in normalize_text(query).split() if len(word) <= MAX_FRAGMENT_LENGTH]


def match_all_words(column: QueryableAttribute[str], query: str) -> ColumnElement[bool]:
    """Match a normalized column that contains every word of `query`, in any order."""
    words = normalize_text(query).split()
    return and_(true(), *(column.contains(word, autoescape=True) for word in words))
