import smtplib
import ssl
from concurrent.futures import Future
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from threading import BoundedSemaphore, Thread

from saff.adapters.smtp_clients import DeadlineSmtp, DeadlineSmtpSsl
from saff.config import SmtpSecurity, SmtpSettings
from saff.core.services import DeliveryError

# For a whole exchange, and shorter than the app's 10-second request timeout.
TIMEOUT_SECONDS = 6.0
# Half of a gunicorn worker's threads, so that a stalled SMTP server cannot stop bookings.
MAX_CONCURRENT_SENDS = 4


def build_message(sender: str, to: str, subject: str, body: str) -> EmailMessage:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = to
    # EmailMessage would decode an RFC 2047 encoded word in a mosque's name, line breaks too.
    message["Subject"] = subject.replace("=?", "=\N{ZERO WIDTH SPACE}?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(body, cte="quoted-printable")
    return message


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings, timeout_seconds: float = TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds
        self._tls_context = ssl.create_default_context()
        self._send_slots = BoundedSemaphore(MAX_CONCURRENT_SENDS)

    def send(self, to: str, subject: str, body: str) -> None:
        message = build_message(self._settings.mail_from, to, subject, body)
        if not self._send_slots.acquire(blocking=False):
            raise DeliveryError(f"{MAX_CONCURRENT_SENDS} SMTP sends are already in progress.")
        acceptance: Future[None] = Future()
        try:
            # On its own thread, because no socket timeout bounds name resolution.
            Thread(target=self._transmit, args=(message, to, acceptance), daemon=True).start()
            acceptance.result(self._timeout_seconds)
        except OSError as error:
            # The text of an SMTP error can quote the recipient's address.
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}.") from error
        finally:
            self._send_slots.release()

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.get_smtp_port()
        if self._settings.smtp_security is SmtpSecurity.TLS:
            return DeadlineSmtpSsl(
                host, port, timeout=self._timeout_seconds, context=self._tls_context
            )
        return DeadlineSmtp(host, port, timeout=self._timeout_seconds)

    def _transmit(self, message: EmailMessage, to: str, acceptance: Future[None]) -> None:
        """Resolve `acceptance` before QUIT, whose outcome does not affect the delivery."""
        settings = self._settings
        try:
            with self._connect() as client:
                if settings.smtp_security is SmtpSecurity.STARTTLS:
                    client.starttls(context=self._tls_context)
                if settings.smtp_username:
                    client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                client.send_message(message, to_addrs=[to])
                acceptance.set_result(None)
        except Exception as error:
            if not acceptance.done():
                acceptance.set_exception(error)
