from flask import Blueprint, request

from saff.api.context import RequestContext
from saff.api.me import build_user
from saff.api.permissions import Permission
from saff.api.schemas.users import SignInCodeRequest, SignInCodeSent, SignInRequest, SignInResult
from saff.api.view import route
from saff.core import sign_in, tokens
from saff.core.services import Services

blueprint = Blueprint("auth", __name__)


@route(blueprint, "POST", "/auth/code", Permission.PUBLIC)
def request_sign_in_code(services: Services, body: SignInCodeRequest) -> SignInCodeSent:
    expires_at = sign_in.send_code(services, body.email, body.language, request.remote_addr or "")
    return SignInCodeSent(expires_at=expires_at)


@route(blueprint, "POST", "/auth/verify", Permission.PUBLIC)
def verify_sign_in_code(services: Services, body: SignInRequest) -> SignInResult:
    token, user = sign_in.verify_code(services, body.email, body.code)
    with services.engine.begin() as connection:
        return SignInResult(token=token, user=build_user(services, connection, user))


@route(blueprint, "POST", "/auth/sign-out", Permission.USER)
def sign_out(context: RequestContext) -> None:
    """Revokes the bearer token and the push token that was registered with it."""
    tokens.revoke_token(context.connection, context.token_id)
