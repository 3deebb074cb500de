import asyncio

import httpx

from saff.core.services import DeliveryError

TIMEOUT_SECONDS = 5.0


class RelayPushSender:
    """Posts each message to the push relay that the operator hosts."""

    def __init__(
        self, relay_url: str, relay_token: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._relay_url = relay_url
        self._headers = {"Authorization": f"Bearer {relay_token}"} if relay_token else {}
        self._timeout_seconds = timeout_seconds
        self._tls_context = httpx.create_ssl_context()

    def send(self, token: str, title: str, body: str) -> None:
        try:
            response = asyncio.run(self._post({"token": token, "title": title, "body": body}))
        except (httpx.HTTPError, TimeoutError) as error:
            raise DeliveryError(f"The relay request failed with {type(error).__name__}.") from error
        if not response.is_success:
            raise DeliveryError(f"The relay answered with status {response.status_code}.")

    async def _post(self, message: dict[str, str]) -> httpx.Response:
        """Return the response without its body.

        The timeouts of httpx apply to each read, so only cancellation bounds the whole request.
        """
        async with (
            asyncio.timeout(self._timeout_seconds),
            httpx.AsyncClient(headers=self._headers, verify=self._tls_context) as client,
            client.stream("POST", self._relay_url, json=message) as response,
        ):
            return response
