"""Splits the text of a CSV file, or of pasted rows, into records."""

import csv
import io

from saff.core.timetable_import.errors import FileErrorCode, TimetableFileError
from saff.core.timetable_import.labels import HEADER_PRAYER_COUNT, count_prayers
from saff.core.timetable_import.spaced_records import is_spaced_header, split_spaced_records

_DELIMITERS = ",;\t|،"
_SAMPLE_LINE_COUNT = 100
_SAMPLE_LINE_LENGTH = 2000
# csv.reader gives the typographic quotation mark no meaning.
_LITERAL_QUOTE = "”"


def split_records(lines: list[str]) -> list[list[str]]:
    sample = [line[:_SAMPLE_LINE_LENGTH] for line in lines if line.strip()][:_SAMPLE_LINE_COUNT]
    try:
        # csv.Sniffer misjudges files with title rows, so the header decides the delimiter.
        scores = {delimiter: _score_delimiter(sample, delimiter) for delimiter in _DELIMITERS}
        if max(scores.values()) < HEADER_PRAYER_COUNT and any(map(is_spaced_header, sample)):
            return split_spaced_records(lines)
        return _split_delimited_records(lines, max(scores, key=scores.__getitem__))
    except csv.Error as error:
        raise TimetableFileError(FileErrorCode.UNREADABLE_FILE, f"Invalid CSV: {error}.") from error


def _score_delimiter(lines: list[str], delimiter: str) -> int:
    records = _split_delimited_records(lines, delimiter)
    return max((count_prayers(record) for record in records if len(record) > 1), default=0)


def _split_delimited_records(lines: list[str], delimiter: str) -> list[list[str]]:
    lines = [_escape_quotes(line) if _has_ditto_quotes(line, delimiter) else line for line in lines]
    if sum(line.count('"') for line in lines) % 2:
        # An unclosed quote would merge all later lines into one cell.
        lines = [_escape_quotes(line) if line.count('"') % 2 else line for line in lines]
    stream = io.StringIO("\n".join(lines))
    return list(csv.reader(stream, delimiter=delimiter, skipinitialspace=True))


def _has_ditto_quotes(line: str, delimiter: str) -> bool:
    """Return whether each quote in `line` is a cell of its own, after the first cell."""
    cells = [cell.strip() for cell in line.split(delimiter)[1:]]
    return line.count('"') == cells.count('"')


def _escape_quotes(line: str) -> str:
    return line.replace('"', _LITERAL_QUOTE)
