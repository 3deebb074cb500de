import csv
import io

from sqlalchemy import Connection

from saff.core import messages, roster
from saff.core.enums import Language
from saff.core.records import SessionRecord

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "＝", "＋", "－", "＠")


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
    for entry in roster.find_entries(connection, session):
        checked_in_time = entry.checked_in_local_time
        writer.writerow(
            (
                escape_cell(entry.display_name or (labels["walk_in"] if entry.is_walk_in else "")),
                entry.spots,
                labels["statuses"][entry.status],
                entry.check_in_code,
                escape_cell(entry.attendee_note),
                checked_in_time and checked_in_time.isoformat("minutes"),
            )
        )
    return output.getvalue().encode("utf-8-sig")
