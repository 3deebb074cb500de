"""Renders e-mails and push messages from the catalogs in `locales/`."""

import tomllib
import unicodedata
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

from babel import Locale
from babel.dates import format_date, format_time

from saff.core.enums import Language, NotificationKind
from saff.core.records import MosqueRecord, SessionRecord

CATALOG_DIRECTORY = Path(__file__).parent / "locales"
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"
OPPOSITE_BIDI_CLASSES = {"ltr": {"R", "AL"}, "rtl": {"L"}}


class Message(NamedTuple):
    title: str
    body: str


@cache
def load_catalog(language: Language) -> dict[str, Any]:
    return tomllib.loads((CATALOG_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def isolate_name(language: Language, name: str) -> str:
    """Keeps a `name` of the opposite direction from reordering the sentence around it."""
    opposite_classes = OPPOSITE_BIDI_CLASSES[Locale(language.value).text_direction]
    if opposite_classes.isdisjoint(map(unicodedata.bidirectional, name)):
        return name
    return f"{FIRST_STRONG_ISOLATE}{name}{POP_DIRECTIONAL_ISOLATE}"


def render_message(language: Language, key: str, **values: object) -> Message:
    template = load_catalog(language)["messages"][key]
    return Message(template["title"].format(**values), template["body"].format(**values))


def render_sign_in_code(language: Language, code: str) -> Message:
    return render_message(language, "sign_in_code", code=code)


def render_session_notice(
    language: Language, kind: NotificationKind, session: SessionRecord
) -> Message:
    catalog = load_catalog(language)
    return render_message(
        language,
        kind,
        mosque=isolate_name(language, session.mosque.name),
        prayer=catalog["prayers"][session.prayer],
        date=format_date(session.date, catalog["date_pattern"], locale=language.value),
        time=format_time(session.local_time, catalog["time_pattern"], locale=language.value),
    )


def render_mosque_decision(
    language: Language, kind: NotificationKind, mosque: MosqueRecord
) -> Message:
    name = isolate_name(language, mosque.name)
    return render_message(language, kind, mosque=name, reason=mosque.rejection_reason)
