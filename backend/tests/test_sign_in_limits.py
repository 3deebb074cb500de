from dataclasses import replace
from datetime import timedelta

import pytest

from saff.app import create_app
from saff.core.services import CodeRequestLimits, RateLimit
from tests.support.client import Client, get_json


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("192.0.2.7", "::ffff:192.0.2.7", 429),
        ("::ffff:192.0.2.7", "::ffff:192.0.2.8", 200),
        ("unknown", "unknown", 429),
    ],
)
def test_ip_limit_applies_to_one_ipv4_address_or_one_ipv6_network(
    harness, first_address, second_address, expected_status
):
    limits = CodeRequestLimits(per_ip_address=(RateLimit(1, timedelta(hours=1)),))
    client = Client(create_app(replace(harness.services, code_request_limits=limits)))
    body = {"email": "maryam@example.com"}
    get_json(client.post("/auth/code", body, environ_base={"REMOTE_ADDR": first_address}))

    response = client.post("/auth/code", body, environ_base={"REMOTE_ADDR": second_address})

    assert response.status_code == expected_status
