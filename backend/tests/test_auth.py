from functools import partial
from types import SimpleNamespace

import jwt
import pytest

from saff.core.models import SignInCode
from tests.support.client import (
    Client,
    get_error,
    get_field_errors,
    get_json,
    get_outcomes,
    run_concurrently,
)
from tests.support.harness import RefusingSender

EMAIL = "maryam@example.com"
INVALID_CODE = (401, "INVALID_SIGN_IN_CODE")
UNAUTHENTICATED = (401, "UNAUTHENTICATED")


def try_request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", {"email": email, **fields})


def request_code(harness, email=EMAIL, **fields):
    get_json(try_request_code(harness.anonymous, email, **fields))
    return harness.get_last_sign_in_code()


def try_verify(harness, code, email=EMAIL):
    return harness.anonymous.post("/auth/verify", {"email": email, "code": code})


def sign_in(harness, email=EMAIL, **fields):
    return get_json(try_verify(harness, request_code(harness, email, **fields), email))


def fail_verification(harness, count):
    for _ in range(count):
        assert get_error(try_verify(harness, "wrong")) == INVALID_CODE


def test_first_sign_in_creates_a_user_without_a_name(harness):
    result = sign_in(harness)

    assert (result["user"]["email"], result["user"]["displayName"]) == (EMAIL, None)
    assert get_json(Client(harness.app, result["token"]).get("/me")) == result["user"]


def test_token_subject_is_the_user_id(harness):
    result = sign_in(harness)

    claims = jwt.decode(result["token"], options={"verify_signature": False})

    assert claims["sub"] == result["user"]["id"]


def test_address_is_trimmed_and_lower_cased(harness):
    first = sign_in(harness, " TestUser@Example.com ")

    assert sign_in(harness, "testuser@example.com")["user"]["id"] == first["user"]["id"]


@pytest.mark.parametrize(
    "email", ["maryam", "=?utf-8?q?a=0A?=@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_address_is_refused(harness, email):
    assert get_field_errors(try_request_code(harness.anonymous, email)) == {"email": "invalid"}


@pytest.mark.parametrize(
    "rewrite",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
        lambda code: code.translate(str.maketrans("0123456789", "۰۱۲۳۴۵۶۷۸۹")),
    ],
    ids=["spaces", "arabic-indic", "persian"],
)
def test_code_is_accepted_as_people_enter_it(harness, rewrite):
    assert try_verify(harness, rewrite(request_code(harness))).status_code == 200


def test_email_and_account_use_the_requested_language(harness):
    user = sign_in(harness, language="ar")["user"]

    assert harness.emails[0]["subject"] == "رمز الدخول إلى «صف»"
    assert user["language"] == "ar"


def test_code_is_not_stored_in_plain_text(harness):
    code = request_code(harness)

    with harness.engine.begin() as connection:
        assert code not in connection.execute(SignInCode.__table__.select()).one()


def test_code_works_once(harness):
    code = request_code(harness)

    responses = run_concurrently(*[partial(try_verify, harness, code)] * 3)

    assert get_outcomes(responses) == ["INVALID_SIGN_IN_CODE", "INVALID_SIGN_IN_CODE", "OK"]


def test_code_expires_after_ten_minutes(harness):
    code = request_code(harness)
    harness.advance_time(minutes=10)

    assert get_error(try_verify(harness, code)) == INVALID_CODE


def test_new_code_replaces_the_old_one(harness):
    old_code = request_code(harness)
    request_code(harness)

    assert get_error(try_verify(harness, old_code)) == INVALID_CODE


def test_code_is_bound_to_its_address(harness):
    request_code(harness)

    assert get_error(try_verify(harness, request_code(harness, "b@example.com"))) == INVALID_CODE


def test_fifth_failure_locks_the_address(harness):
    code = request_code(harness)
    fail_verification(harness, 5)

    response = try_verify(harness, code)

    assert get_error(response) == (429, "EMAIL_LOCKED")
    assert (response.headers["Retry-After"], response.json["retryAfterSeconds"]) == ("900", 900)


def test_concurrent_guesses_get_five_attempts(harness):
    request_code(harness)

    responses = run_concurrently(*[partial(try_verify, harness, "wrong")] * 8)

    assert get_outcomes(responses) == ["EMAIL_LOCKED"] * 3 + ["INVALID_SIGN_IN_CODE"] * 5


def test_new_code_does_not_reset_the_failure_count(harness):
    request_code(harness)
    fail_verification(harness, 4)
    request_code(harness)
    fail_verification(harness, 1)

    assert get_error(try_request_code(harness.anonymous)) == (429, "EMAIL_LOCKED")


def test_lock_out_ends_after_fifteen_minutes(harness):
    request_code(harness)
    fail_verification(harness, 5)
    harness.advance_time(minutes=15)

    assert sign_in(harness)["user"]["email"] == EMAIL


def test_lock_out_keeps_issued_tokens_valid(harness):
    client = harness.sign_in(email=EMAIL)
    request_code(harness)
    fail_verification(harness, 5)

    assert client.get("/me").status_code == 200


def test_sixth_request_in_fifteen_minutes_is_rate_limited(harness):
    for _ in range(5):
        request_code(harness)
        harness.advance_time(minutes=1)

    response = try_request_code(harness.anonymous)

    assert get_error(response) == (429, "RATE_LIMITED")
    assert response.headers["Retry-After"] == "600"


def test_twenty_first_request_in_a_day_is_rate_limited(harness):
    for _ in range(20):
        request_code(harness)
        harness.advance_time(minutes=30)

    assert get_error(try_request_code(harness.anonymous)) == (429, "RATE_LIMITED")


def test_failed_email_answers_service_unavailable_and_keeps_the_old_code(harness):
    code = request_code(harness)
    client = harness.build_client(email_sender=RefusingSender(None))

    assert get_error(try_request_code(client)) == (503, "SERVICE_UNAVAILABLE")
    assert try_verify(harness, code).status_code == 200


def test_failed_emails_do_not_count_against_the_limit(harness):
    client = harness.build_client(email_sender=RefusingSender(None))
    for _ in range(5):
        try_request_code(client)

    assert try_request_code(harness.anonymous).status_code == 200


def test_email_is_sent_without_a_database_connection(harness):
    connection_counts = []
    sender = SimpleNamespace(
        send=lambda *_: connection_counts.append(harness.engine.pool.checkedout())
    )

    try_request_code(harness.build_client(email_sender=sender))

    assert connection_counts == [0]


def test_token_expires_after_ninety_days(harness, worshipper):
    harness.advance_time(days=90)

    assert get_error(worshipper.get("/me")) == UNAUTHENTICATED


def test_token_expiry_follows_the_injected_clock(harness):
    harness.set_time("2001-01-01T00:00Z")

    assert harness.sign_in().get("/me").status_code == 200


def test_token_of_another_secret_key_is_refused(harness, worshipper):
    client = harness.build_client(worshipper.token, secret_key="x" * 32)

    assert get_error(client.get("/me")) == UNAUTHENTICATED


def test_sign_out_revokes_only_its_own_token(harness, worshipper):
    other_device = harness.sign_in(email=worshipper.email)

    worshipper.post("/auth/sign-out")

    assert get_error(worshipper.get("/me")) == UNAUTHENTICATED
    assert other_device.get("/me").status_code == 200
