"""Renders e-mails and push messages from the catalogs in `locales/`."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

from babel.dates import format_date, format_time

from saff.core.enums import Language, NotificationKind
from saff.core.records import MosqueRecord, SessionRecord

CATALOG_DIRECTORY = Path(__file__).parent / "locales"


class Message(NamedTuple):
    title: str
    body: str


@cache
def load_catalog(language: Language) -> dict[str, Any]:
    return tomllib.loads((CATALOG_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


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
        mosque=session.mosque.name,
        prayer=catalog["prayers"][session.prayer],
        date=format_date(session.date, catalog["date_pattern"], locale=language.value),
        time=format_time(session.local_time, catalog["time_pattern"], locale=language.value),
    )


def render_mosque_decision(
    language: Language, kind: NotificationKind, mosque: MosqueRecord
) -> Message:
    return render_message(language, kind, mosque=mosque.name, reason=mosque.rejection_reason)
