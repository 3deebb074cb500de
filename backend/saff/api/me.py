from flask import Blueprint
from sqlalchemy import Connection

from saff.api.context import RequestContext
from saff.api.permissions import Permission
from saff.api.schemas.mosques import MosqueRequest, MosqueRequestPage
from saff.api.schemas.users import User, UserUpdate
from saff.api.view import route
from saff.core import access, accounts, mosque_lists, tokens
from saff.core.records import UserRecord
from saff.core.services import Services

blueprint = Blueprint("me", __name__)


def build_user(services: Services, connection: Connection, user: UserRecord) -> User:
    roles = access.list_roles(connection, user.id)
    return User.model_validate(
        {**vars(user), "push_enabled": services.push_sender is not None, "roles": roles}
    )


@route(blueprint, "GET", "/me", Permission.USER)
def get_me(context: RequestContext) -> User:
    return build_user(context.services, context.connection, context.user)


@route(blueprint, "PATCH", "/me", Permission.USER)
def update_me(context: RequestContext, body: UserUpdate) -> User:
    """`pushToken` belongs to the current sign-in; null removes it."""
    changes = body.model_dump(exclude_unset=True, exclude={"push_token"})
    user = accounts.update_profile(context.connection, context.user, changes)
    # Last, because this can lock another user's token, and tokens are locked after sessions.
    if "push_token" in body.model_fields_set:
        tokens.set_push_token(context.connection, context.token_id, body.push_token)
    return build_user(context.services, context.connection, user)


@route(blueprint, "DELETE", "/me", Permission.USER)
def delete_me(context: RequestContext) -> None:
    accounts.delete_account(context.connection, context.user, context.now)


@route(blueprint, "GET", "/me/mosque-requests", Permission.USER)
def list_mosque_requests(context: RequestContext) -> MosqueRequestPage:
    """The caller's latest registration requests, newest first, in one page."""
    mosques = mosque_lists.list_requests(context.connection, context.user.id)
    items = [MosqueRequest.from_record(mosque, context.now) for mosque in mosques]
    return MosqueRequestPage(items=items, next_cursor=None)
