"""Sign-in by e-mailed code, with rate limits and lock-out."""

import hmac
import ipaddress
import math
from datetime import datetime, timedelta

import structlog
from sqlalchemy import Connection, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from saff.core import accounts, codes, messages, tokens
from saff.core.database import lock_key
from saff.core.enums import Language
from saff.core.errors import DomainError, ErrorCode
from saff.core.models import SignInCode, SignInCodeRequest, User
from saff.core.records import UserRecord
from saff.core.services import DeliveryError, Services

logger = structlog.get_logger()

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCK_OUT_DURATION = timedelta(minutes=15)
# How long failure counts and requests are kept: at least the longest rate limit window.
RETENTION = timedelta(days=1)
# One subscriber can choose any address of an IPv6 network of this size.
IPV6_PREFIX_LENGTH = 64


def compute_hash(secret_key: str, value: str) -> str:
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()


def get_client_network(ip_address: str) -> str:
    """Return the IPv4 address or the IPv6 network that a rate limit applies to."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return ip_address
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def build_retry_error(code: ErrorCode, message: str, delay: timedelta) -> DomainError:
    return DomainError(code, message, retry_after_seconds=math.ceil(delay.total_seconds()))


def lock_address(connection: Connection, email: str, now: datetime) -> None:
    """Serialize the sign-in attempts of `email`, and refuse them during a lock-out."""
    lock_key(connection, f"sign-in:{email}")
    locked_until = connection.scalar(
        select(SignInCode.locked_until).where(SignInCode.email == email)
    )
    if locked_until is not None and now < locked_until:
        message = f"email is locked after {MAX_FAILURE_COUNT} failed attempts."
        raise build_retry_error(ErrorCode.EMAIL_LOCKED, message, locked_until - now)


def record_request(
    connection: Connection, services: Services, email: str, ip_address: str, now: datetime
) -> int:
    """Count a code request against the rate limits, and return its row id."""
    email_hash = compute_hash(services.secret_key, email)
    ip_address_hash = compute_hash(services.secret_key, get_client_network(ip_address))
    limits = services.code_request_limits
    delays = []
    for condition, rate_limits in (
        (SignInCodeRequest.email_hash == email_hash, limits.per_email),
        (SignInCodeRequest.ip_address_hash == ip_address_hash, limits.per_ip_address),
    ):
        for limit in rate_limits:
            oldest_counted_at = connection.scalar(
                select(SignInCodeRequest.requested_at)
                .where(condition, SignInCodeRequest.requested_at > now - limit.window)
                .order_by(SignInCodeRequest.requested_at.desc())
                .offset(limit.request_count - 1)
                .limit(1)
            )
            if oldest_counted_at is not None:
                delays.append(oldest_counted_at + limit.window - now)
    if delays:
        raise build_retry_error(ErrorCode.RATE_LIMITED, "Too many code requests.", max(delays))
    return connection.execute(
        insert(SignInCodeRequest)
        .values(email_hash=email_hash, ip_address_hash=ip_address_hash, requested_at=now)
        .returning(SignInCodeRequest.id)
    ).scalar_one()


def send_code(
    services: Services, email: str, language: Language | None, ip_address: str
) -> datetime:
    """E-mail a new code, and return its expiry. No connection is held while it is sent.

    A failed delivery keeps the previous code valid, and does not count against the limits.
    """
    now = services.clock()
    with services.engine.begin() as connection:
        lock_address(connection, email, now)
        request_id = record_request(connection, services, email, ip_address, now)
        stored_language = connection.scalar(select(User.language).where(User.email == email))

    code = codes.generate_sign_in_code()
    message = messages.render_sign_in_code(language or stored_language or Language.ENGLISH, code)
    try:
        services.email_sender.send(email, message.title, message.body)
    except DeliveryError as error:
        logger.warning("sign_in_email_failed", reason=str(error))
        with services.engine.begin() as connection:
            connection.execute(delete(SignInCodeRequest).where(SignInCodeRequest.id == request_id))
        raise DomainError(ErrorCode.SERVICE_UNAVAILABLE, "The e-mail was not sent.") from error

    expires_at = now + CODE_LIFETIME
    values = {
        "code_hash": compute_hash(services.secret_key, f"{email}:{code}"),
        "language": language,
        "expires_at": expires_at,
    }
    with services.engine.begin() as connection:
        lock_address(connection, email, now)
        connection.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )
    return expires_at


def record_failure(connection: Connection, email: str, now: datetime) -> None:
    update_code = update(SignInCode).where(SignInCode.email == email)
    connection.execute(update_code.values(failure_count=SignInCode.failure_count + 1))
    connection.execute(
        update_code.where(SignInCode.failure_count >= MAX_FAILURE_COUNT).values(
            failure_count=0, code_hash=None, locked_until=now + LOCK_OUT_DURATION
        )
    )


def verify_code(services: Services, email: str, code: str) -> tuple[str, UserRecord]:
    """Consume the code, and return a bearer token with its user."""
    now = services.clock()
    code_hash = compute_hash(services.secret_key, f"{email}:{codes.normalize_code(code)}")
    with services.engine.begin() as connection:
        lock_address(connection, email, now)
        # The user is locked before the code, in the order that account deletion uses.
        connection.execute(
            select(User.id).where(User.email == email).with_for_update(key_share=True)
        )
        consumed = connection.execute(
            delete(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.code_hash == code_hash,
                SignInCode.expires_at > now,
            )
            .returning(SignInCode.language)
        ).first()
        if consumed is not None:
            user = accounts.get_or_create_user(connection, email, now)
            if consumed.language is not None:
                user = accounts.update_profile(connection, user, {"language": consumed.language})
            return tokens.issue_token(connection, user.id, services.secret_key, now), user
        record_failure(connection, email, now)
    # Raised outside the transaction, so that the failure count is committed.
    raise DomainError(ErrorCode.INVALID_SIGN_IN_CODE, "code is wrong or has expired.")


def delete_expired_codes(connection: Connection, now: datetime) -> None:
    cutoff = now - RETENTION
    connection.execute(
        delete(SignInCode).where(
            SignInCode.expires_at <= cutoff,
            SignInCode.locked_until.is_(None) | (SignInCode.locked_until <= now),
        )
    )
    connection.execute(delete(SignInCodeRequest).where(SignInCodeRequest.requested_at <= cutoff))
