import pytest

from saff.core import mosque_lists
from tests.support.client import get_error, get_field_errors


@pytest.fixture(autouse=True)
def small_pages(monkeypatch):
    monkeypatch.setattr(mosque_lists, "PAGE_SIZE", 2)


def get_names(mosques):
    return [mosque["name"] for mosque in mosques]


def test_only_approved_mosques_are_listed(harness, worshipper):
    harness.create_mosque(name="Approved")
    harness.request_mosque(worshipper, name="Pending")
    harness.set_mosque_status(harness.create_mosque(name="Suspended"), "suspend")

    assert get_names(worshipper.list_all_pages("/mosques")) == ["Approved"]


def test_without_a_position_the_order_is_alphabetical(harness, worshipper):
    for name in ("Zahra", "al-Huda", "Éden", "Bilal", "Bilal"):
        harness.create_mosque(name=name)

    mosques = worshipper.list_all_pages("/mosques")

    assert get_names(mosques) == ["al-Huda", "Bilal", "Bilal", "Éden", "Zahra"]
    assert {mosque["distanceM"] for mosque in mosques} == {None}


@pytest.mark.parametrize(
    ("origin", "near", "middle", "far"),
    [
        ((52.47, -1.85), (52.48, -1.85), (52.47, -1.9), (48.85, 2.35)),
        ((-17, 179.9), (-17, -179.9), (-17, 179), (-17, 170)),
        ((78, 15), (78, 17), (77, 15), (80, 15)),
        ((89.9, 0), (89.9, 180), (89, 0), (88, 0)),
    ],
    ids=["city", "antimeridian", "high latitude", "pole"],
)
def test_with_a_position_the_nearest_is_first(harness, worshipper, origin, near, middle, far):
    for name, (lat, lng) in {"Far": far, "Near": near, "Middle": middle}.items():
        harness.create_mosque(name=name, lat=lat, lng=lng)

    mosques = worshipper.list_all_pages("/mosques", lat=origin[0], lng=origin[1])

    assert get_names(mosques) == ["Near", "Middle", "Far"]


def test_mosques_at_one_distance_are_each_listed_once(harness, worshipper):
    ids = [harness.create_mosque()["id"] for _ in range(5)]

    mosques = worshipper.list_all_pages("/mosques", lat=52.1, lng=-1.3)

    assert [mosque["id"] for mosque in mosques] == sorted(ids)


@pytest.mark.usefixtures("mosque")
def test_distance_is_in_meters(worshipper):
    (mosque,) = worshipper.list_items("/mosques", lat=52.48, lng=-1.856)

    assert mosque["distanceM"] == 1112


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("mosquee", ["Mosquée de la Paix"]),
        ("PAIX mosquée", ["Mosquée de la Paix"]),
        ("الرحمة", ["مَسْجِدُ الرَّحْمَةِ"]),
        ("sa’d", ["100% Sa'd"]),
        ("digbeth", ["100% Sa'd"]),
        ("ai", ["Mosquée de la Paix"]),
        ("PAIX dé", ["Mosquée de la Paix"]),
        ("حم", ["مَسْجِدُ الرَّحْمَةِ"]),
        ("xp", []),
        ("%", ["100% Sa'd"]),
        ("_", []),
        ("\\", []),
    ],
)
def test_search_ignores_marks_case_and_word_order(harness, worshipper, query, expected):
    harness.create_mosque(name="Mosquée de la Paix")
    harness.create_mosque(name="مَسْجِدُ الرَّحْمَةِ")
    harness.create_mosque(name="100% Sa'd", area="Digbeth")

    assert get_names(worshipper.list_all_pages("/mosques", q=query)) == expected


def test_next_session_skips_started_and_cancelled_ones(
    harness, admin, mosque, session, second_session
):
    asr = harness.create_session(mosque, prayer="asr", localTime="15:00")
    admin.cancel_session(second_session)
    harness.set_minutes_from_start(session, 0)

    assert admin.list_items("/mosques")[0]["nextSession"] == asr


def test_latitude_without_longitude_is_invalid(worshipper):
    assert get_field_errors(worshipper.get("/mosques", lat=52)) == {"lng": "required"}


def test_staff_list_their_own_mosques(harness, volunteer, mosque):
    harness.create_mosque(name="Dar al-Huda")

    (managed,) = volunteer.list_items("/admin/mosques")

    assert (managed["id"], managed["role"]) == (mosque["id"], "volunteer")
    assert managed["requesterEmail"] is None


@pytest.mark.parametrize(("minutes", "expected"), [(29, "13:30"), (30, "14:30")])
@pytest.mark.usefixtures("second_session")
def test_current_session_lasts_until_check_in_closes(harness, admin, session, minutes, expected):
    harness.set_minutes_from_start(session, minutes)

    assert admin.list_items("/admin/mosques")[0]["currentSession"]["localTime"] == expected


@pytest.mark.usefixtures("mosque")
def test_operator_lists_pending_requests_with_their_requester(harness, worshipper):
    harness.request_mosque(worshipper)

    (pending,) = harness.operator.list_items("/admin/mosques", scope="pending")

    assert (pending["requesterName"], pending["requesterEmail"]) == (
        "Maryam Hussain",
        worshipper.email,
    )


@pytest.mark.parametrize("scope", ["pending", "all"])
def test_wider_scopes_are_for_operators(admin, scope):
    assert get_error(admin.get("/admin/mosques", scope=scope)) == (403, "FORBIDDEN")
