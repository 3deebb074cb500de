import json
from uuid import uuid4

import pytest

from tests.faults.generated_input import (
    OPERATIONS,
    generate_variants,
    get_body_schema,
    get_parameter_schema,
    list_invalid_json_values,
    list_invalid_values,
    list_unusual_values,
)
from tests.support.client import get_error

JSON = "application/json"
FORM = "multipart/form-data"
TIMETABLE_FILE = {"file": ("times.csv", b"Date,Fajr,Dhuhr\n2027-01-15,06:30,13:00\n")}
MALFORMED_JSON = [
    b"",
    b"null",
    b"[]",
    b'{"a":',
    b"\0",
    b"\xff\xfe{}",
    b'{"a": "\\ud800"}',
    b'{"a": ' + b"9" * 10_000 + b"}",
    b"[" * 7000 + b"]" * 7000,
    b'{"a":' * 2000 + b"1" + b"}" * 2000,
]
MALFORMED_FORMS = [
    (FORM, b"no boundary"),
    (f"{FORM}; boundary=x", b"--x\r\n\r\nno disposition\r\n--x--"),
    (f"{FORM}; boundary=x", b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"'),
    (f"{FORM}; boundary=\xe9".encode(), b"--\xc3\xa9--"),
    (JSON, b"{}"),
]


def parametrize_routes(predicate):
    return pytest.mark.parametrize(
        "route", [route for route, operation in OPERATIONS.items() if predicate(operation)]
    )


def has_parameters(location):
    return lambda operation: get_parameter_schema(operation, location)["properties"]


def has_input(operation):
    return "requestBody" in operation or has_parameters("query")(operation)


@pytest.fixture
def send(harness, server, mosque, session, route):
    """Call `route` as an operator, with the ids of existing resources."""
    client = server.build_client(harness.operator)
    existing_ids = {
        "mosqueId": mosque["id"],
        "sessionId": session["id"],
        "reservationId": harness.operator.reserve_spots(session)["id"],
        "userId": harness.operator.get("/me").json["id"],
    }

    def send_request(path_ids=None, **options):
        method, path = route.format(**existing_ids | (path_ids or {})).split(" ", 1)
        return client.request(method, path, **options)

    return send_request


def generate_requests(operation, list_values, list_json_values):
    """Yield the changed field and the options of each request."""
    for field, query in generate_variants(get_parameter_schema(operation, "query"), list_values):
        yield field, {"query_string": query}
    if schema := get_body_schema(operation, JSON):
        for field, body in generate_variants(schema, list_json_values):
            yield field, {"content": json.dumps(body)}
    if schema := get_body_schema(operation, FORM):
        for field, form in generate_variants(schema, list_values):
            yield field, {"data": {field: form[field]}, "files": TIMETABLE_FILE}


@parametrize_routes(has_input)
def test_invalid_value_is_refused_by_field_name(route, send):
    requests = generate_requests(OPERATIONS[route], list_invalid_values, list_invalid_json_values)

    for field, options in requests:
        response = send(**options)

        assert get_error(response) == (422, "VALIDATION_FAILED"), options
        assert {name.partition(".")[0] for name in response.json["fields"]} == {field}, options


@parametrize_routes(has_input)
def test_unusual_value_causes_no_server_error(route, send):
    requests = generate_requests(OPERATIONS[route], list_unusual_values, list_unusual_values)

    for _, options in requests:
        response = send(**options)

        assert response.status_code < 500, options
        assert response.is_json, options


@parametrize_routes(lambda operation: get_body_schema(operation, JSON))
def test_malformed_json_is_refused(route, send):
    errors = [get_error(send(content=content)) for content in MALFORMED_JSON]

    assert errors == [(422, "VALIDATION_FAILED")] * len(MALFORMED_JSON)


@parametrize_routes(lambda operation: get_body_schema(operation, FORM))
@pytest.mark.parametrize(("content_type", "content"), MALFORMED_FORMS)
def test_malformed_form_is_refused(route, send, content_type, content):
    response = send(content=content, headers={"Content-Type": content_type})

    assert get_error(response) == (422, "VALIDATION_FAILED")


@parametrize_routes(lambda operation: "requestBody" in operation)
def test_oversized_body_is_refused_with_or_without_a_stated_length(route, send):
    content = b"{}" + b" " * 3_000_000

    errors = [get_error(send(content=content)), get_error(send(content=iter([content])))]

    assert errors == [(413, "PAYLOAD_TOO_LARGE")] * 2


@parametrize_routes(has_parameters("path"))
def test_bad_path_id_is_not_found(route, send):
    names = get_parameter_schema(OPERATIONS[route], "path")["properties"]
    bad_ids = [uuid4(), "%00", "-1", "9" * 400, "%F0%9F"]

    responses = [send(dict.fromkeys(names, bad_id)) for bad_id in bad_ids]

    # For an unknown id, a route can report its missing body first.
    assert get_error(responses[0]) in [(404, "NOT_FOUND"), (422, "VALIDATION_FAILED")]
    assert {get_error(response) for response in responses[1:]} == {(404, "NOT_FOUND")}


@parametrize_routes(has_parameters("header"))
def test_overlong_idempotency_key_is_refused(route, send, session):
    body = {"sessionId": session["id"], "spots": 1}

    response = send(json=body, headers={"Idempotency-Key": "k" * 129})

    assert response.json["fields"] == {"Idempotency-Key": "too_long"}


@pytest.mark.parametrize("token", [b"a.b.c", b"\xff\xfe", b"e30.e30.", b"W10.W10.W10"])
def test_malformed_token_is_unauthenticated(server, token):
    response = server.anonymous.request("GET", "/me", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "UNAUTHENTICATED")


@pytest.mark.parametrize("route", OPERATIONS)
def test_oversized_url_is_refused(server, route):
    method, path = route.split()

    response = server.anonymous.request(method, path, query_string={"q": "a" * 5000})

    assert get_error(response) == (413, "PAYLOAD_TOO_LARGE")


@pytest.mark.parametrize(
    "header",
    [b"Idempotency-Key: a\0b", b"Content-Length: -1", b"Transfer-Encoding: a", b"no colon"],
)
def test_malformed_header_is_refused(server, header):
    response = server.send_raw(b"POST /reservations HTTP/1.1\r\nHost: a\r\n%s\r\n\r\n" % header)

    head, _, body = response.partition(b"\r\n\r\n")
    assert (head.split()[1], json.loads(body)["code"]) == (b"422", "VALIDATION_FAILED")
