"""Bearer tokens: JWTs that are valid while their `auth_tokens` row exists and has not expired."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Connection, bindparam, delete, insert, select, update

from saff.core.database import lock_key
from saff.core.errors import DomainError, ErrorCode
from saff.core.models import AuthToken, User
from saff.core.queries import USER_COLUMNS
from saff.core.records import UserRecord

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)

GET_TOKEN_USER = (
    select(*USER_COLUMNS)
    .join_from(AuthToken, User)
    .where(AuthToken.id == bindparam("token_id"), AuthToken.expires_at > bindparam("now"))
)
LOCK_TOKEN_USER = GET_TOKEN_USER.with_for_update(of=User, key_share=True)


def issue_token(connection: Connection, user_id: UUID, secret_key: str, now: datetime) -> str:
    token_id, expires_at = uuid4(), now + TOKEN_LIFETIME
    connection.execute(
        insert(AuthToken), {"id": token_id, "user_id": user_id, "expires_at": expires_at}
    )
    claims = {"sub": str(user_id), "jti": str(token_id), "exp": expires_at}
    return jwt.encode(claims, secret_key, ALGORITHM)


def decode_token(token: str, secret_key: str) -> UUID:
    """Verify the signature and return the token's id."""
    try:
        # PyJWT would read the system clock; `authenticate_token` checks expiry instead.
        claims = jwt.decode(token, secret_key, [ALGORITHM], {"verify_exp": False})
        return UUID(claims["jti"])
    except (jwt.InvalidTokenError, KeyError, ValueError) as error:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "The bearer token is invalid.") from error


def authenticate_token(
    connection: Connection, token_id: UUID, now: datetime, *, lock_user: bool
) -> UserRecord:
    """Return the token's user. `lock_user` serializes the writes of that user."""
    statement = LOCK_TOKEN_USER if lock_user else GET_TOKEN_USER
    row = connection.execute(statement, {"token_id": token_id, "now": now}).first()
    if row is None:
        raise DomainError(ErrorCode.UNAUTHENTICATED, "The bearer token is expired or revoked.")
    return UserRecord(*row)


def revoke_token(connection: Connection, token_id: UUID) -> None:
    connection.execute(delete(AuthToken).where(AuthToken.id == token_id))


def set_push_token(connection: Connection, token_id: UUID, push_token: str | None) -> None:
    """Attach `push_token` to this sign-in, and detach it from any other."""
    if push_token is not None:
        lock_key(connection, f"push-token:{push_token}")
        # Locking in id order keeps two sign-ins that exchange push tokens from deadlocking.
        is_affected = (AuthToken.push_token == push_token) | (AuthToken.id == token_id)
        connection.execute(
            select(AuthToken.id).where(is_affected).order_by(AuthToken.id).with_for_update()
        )
        connection.execute(
            update(AuthToken).where(AuthToken.push_token == push_token).values(push_token=None)
        )
    connection.execute(
        update(AuthToken).where(AuthToken.id == token_id).values(push_token=push_token)
    )


def list_push_tokens(connection: Connection, user_id: UUID, now: datetime) -> list[str]:
    statement = select(AuthToken.push_token).where(
        AuthToken.user_id == user_id, AuthToken.expires_at > now
    )
    return [push_token for push_token in connection.scalars(statement) if push_token]


def delete_expired_tokens(connection: Connection, now: datetime) -> None:
    connection.execute(delete(AuthToken).where(AuthToken.expires_at <= now))
