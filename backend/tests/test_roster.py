import codecs
import csv
import io

import pytest

from saff.core import roster
from tests.support.client import get_json


@pytest.fixture
def path(session):
    return f"/sessions/{session['id']}/roster"


def get_names(entries):
    return [entry["displayName"] for entry in entries]


def read_csv(response):
    return list(csv.reader(io.StringIO(response.data.decode("utf-8-sig"))))


def test_roster_pages_by_name(harness, admin, session, path, monkeypatch):
    monkeypatch.setattr(roster, "PAGE_SIZE", 2)
    for name in ("Zainab", "omar", "Émir", "Aisha", "Aisha"):
        harness.sign_in(name).reserve_spots(session)

    assert get_names(admin.list_all_pages(path)) == ["Aisha", "Aisha", "Émir", "omar", "Zainab"]


@pytest.mark.usefixtures("reservation")
def test_roster_shows_no_email_address(admin, path):
    assert "@" not in admin.get(path).text


@pytest.mark.parametrize(
    ("query", "expected"),
    [("khan aisha", ["Aisha Khan"]), ("محمد", ["مُحَمَّد"]), ("%", []), ("_", [])],
)
def test_search_matches_names(harness, admin, session, path, query, expected):
    for name in ("Aisha Khan", "Aisha Noor", "مُحَمَّد"):
        harness.sign_in(name).reserve_spots(session)

    assert get_names(admin.list_items(path, q=query)) == expected


def test_search_matches_a_typed_code(harness, admin, session, reservation, path):
    harness.book_spots(session, 1)
    code = reservation["checkInCode"].lower()

    assert get_names(admin.list_items(path, q=f"{code[:4]}-{code[4:]}")) == ["Maryam Hussain"]


@pytest.mark.usefixtures("reservation")
def test_roster_follows_a_changed_display_name(admin, worshipper, path):
    worshipper.patch("/me", {"displayName": "Maryam Ali"})

    assert get_names(admin.list_items(path, q="ali")) == ["Maryam Ali"]


@pytest.mark.usefixtures("reservation")
def test_cancelled_party_leaves_the_total(harness, admin, session, path):
    user = harness.sign_in()
    user.cancel_reservation(user.reserve_spots(session, 3))

    assert get_json(admin.get(path))["totals"]["bookedSpots"] == 2


def test_totals_count_each_status(harness, admin, session, reservation, path):
    user = harness.sign_in()
    user.cancel_reservation(user.reserve_spots(session))
    harness.book_spots(session, 5)
    user.join_waitlist(session, 4)
    harness.set_minutes_from_start(session, -50)
    admin.try_scan(session, reservation["checkInCode"])

    totals = get_json(admin.get(f"{path}/totals"))

    del totals["revision"]
    assert totals == {
        "capacity": 10,
        "bookedSpots": 7,
        "checkedInSpots": 2,
        "expectedSpots": 5,
        "spotsLeft": 3,
        "waitlistedSpots": 4,
        "reservationCount": 4,
    }


ROW_CHANGES = {
    "note": lambda user, item: user.try_change(item, attendeeNote="Changed"),
    "name": lambda user, item: user.patch("/me", {"displayName": "Changed"}),
    "cancel": lambda user, item: user.try_cancel(item),
    "account deletion": lambda user, item: user.delete("/me"),
}


@pytest.mark.parametrize("change", ROW_CHANGES)
def test_revision_changes_with_a_row(admin, worshipper, reservation, path, change):
    revision = get_json(admin.get(f"{path}/totals"))["revision"]

    ROW_CHANGES[change](worshipper, reservation)

    assert get_json(admin.get(f"{path}/totals"))["revision"] != revision


def test_csv_lists_each_reservation(admin, reservation, path):
    assert read_csv(admin.get(f"{path}.csv")) == [
        ["Name", "Spots", "Status", "Code", "Note", "Checked in at"],
        ["Maryam Hussain", "2", "Reserved", reservation["checkInCode"], "", ""],
    ]


def test_csv_is_utf8_with_a_byte_order_mark(harness, admin, session, path):
    harness.sign_in("خالد الحسن").reserve_spots(session)

    content = admin.get(f"{path}.csv").data

    assert content.startswith(codecs.BOM_UTF8)
    assert "خالد الحسن".encode() in content


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_keeps_formulas_as_text(harness, admin, session, path, text):
    harness.sign_in(text).reserve_spots(session, attendeeNote=text)

    name, _, _, _, note, _ = read_csv(admin.get(f"{path}.csv"))[1]

    assert name == note == f"'{text}"


def test_csv_has_no_code_for_a_waitlist_entry(harness, admin, session, path):
    harness.book_spots(session, 10)
    harness.sign_in("Aisha").join_waitlist(session)

    assert read_csv(admin.get(f"{path}.csv"))[1][:4] == ["Aisha", "1", "Waitlisted", ""]


def test_csv_labels_an_unnamed_walk_in_with_its_time(harness, admin, session, path):
    harness.set_minutes_from_start(session, 5)
    admin.try_add_walk_in(session)

    name, _, status, _, _, checked_in_time = read_csv(admin.get(f"{path}.csv"))[1]

    assert (name, status, checked_in_time) == ("Walk-in", "Checked in", "13:35")
