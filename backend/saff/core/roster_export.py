import csv
import io

from sqlalchemy import Connection, case

from saff.core import messages, roster
from saff.core.enums import Language
from saff.core.models import Reservation
from saff.core.records import SessionRecord

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "＝", "＋", "－", "＠")

LIST_CSV_ROWS = roster.LIST_ENTRIES.with_only_columns(
    Reservation.display_name,
    Reservation.is_walk_in,
    Reservation.spots,
    Reservation.status,
    case((roster.HAS_ISSUED_CODE, Reservation.code)),
    Reservation.attendee_note,
    Reservation.checked_in_at,
)


def escape_cell(text: str) -> str:
    """Keep a spreadsheet from evaluating `text` as a formula."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def export_roster(connection: Connection, session: SessionRecord, language: Language) -> bytes:
    """Return CSV with a byte order mark, without which Excel misreads UTF-8."""
    labels = messages.load_catalog(language)["roster"]
    output = io.StringIO()
    # Quoting every cell keeps a semicolon inside one from starting a new cell in other locales.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(labels["columns"])
    rows = connection.execute(LIST_CSV_ROWS, {"session_id": session.id}).all()
    for name, is_walk_in, spots, status, code, note, checked_in_at in rows:
        writer.writerow(
            (
                escape_cell(name or (labels["walk_in"] if is_walk_in else "")),
                spots,
                labels["statuses"][status],
                code,
                escape_cell(note),
                checked_in_at and session.mosque.get_local_time(checked_in_at).isoformat("minutes"),
            )
        )
    return output.getvalue().encode("utf-8-sig")
