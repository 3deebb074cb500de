import httpx

from saff.core.services import DeliveryError

TIMEOUT_SECONDS = 5.0


class RelayPushSender:
    """Posts each message to the push relay that the operator hosts."""

    def __init__(
        self, relay_url: str, relay_token: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._relay_url = relay_url
        headers = {"Authorization": f"Bearer {relay_token}"} if relay_token else {}
        self._client = httpx.Client(headers=headers, timeout=timeout_seconds)

    def send(self, token: str, title: str, body: str) -> None:
        try:
            response = self._client.post(
                self._relay_url, json={"token": token, "title": title, "body": body}
            )
        except httpx.HTTPError as error:
            raise DeliveryError(f"The relay request failed with {type(error).__name__}.") from error
        if not response.is_success:
            raise DeliveryError(f"The relay answered with status {response.status_code}.")
