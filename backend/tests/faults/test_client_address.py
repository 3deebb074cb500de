"""Which address the limit on code requests applies to."""

import pytest

from saff.core import sign_in
from saff.core.models import SignInCodeRequest
from saff.core.services import CodeRequestLimits
from tests.support.harness import SECRET_KEY


@pytest.fixture(scope="module")
def proxied_server(start_server):
    with start_server(TRUSTED_PROXY_COUNT=1) as server:
        yield server


def exhaust_limit(harness, ip_address):
    (limit,) = CodeRequestLimits().per_ip_address
    row = {
        "email_hash": "",
        "ip_address_hash": sign_in.compute_hash(SECRET_KEY, ip_address),
        "requested_at": harness.clock(),
    }
    with harness.engine.begin() as connection:
        connection.execute(SignInCodeRequest.__table__.insert(), [row] * limit.request_count)


def request_code(server, headers):
    return server.anonymous.post("/auth/code", {"email": "maryam@example.com"}, headers=headers)


@pytest.mark.parametrize(
    "headers",
    [{"X-Forwarded-For": "192.0.2.7"}, {"X-Real-IP": "192.0.2.7"}, {"Forwarded": "for=192.0.2.7"}],
    ids=str,
)
def test_header_does_not_change_the_address_by_default(harness, server, headers):
    exhaust_limit(harness, "127.0.0.1")

    assert request_code(server, headers).status_code == 429


def test_clients_behind_a_proxy_have_separate_limits(harness, proxied_server):
    exhaust_limit(harness, "127.0.0.1")
    exhaust_limit(harness, "192.0.2.7")

    assert request_code(proxied_server, {"X-Forwarded-For": "192.0.2.8"}).status_code == 200


def test_only_the_address_that_the_proxy_appended_counts(harness, proxied_server):
    exhaust_limit(harness, "192.0.2.7")

    response = request_code(proxied_server, {"X-Forwarded-For": "192.0.2.8, 192.0.2.7"})

    assert response.status_code == 429
