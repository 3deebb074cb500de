from typing import Literal

from flask import Blueprint
from sqlalchemy import select

from saff.api.permissions import Permission
from saff.api.schemas.base import ResponseModel
from saff.api.view import route
from saff.core.services import Services

blueprint = Blueprint("health", __name__)


class Health(ResponseModel):
    status: Literal["ok"]


@route(blueprint, "GET", "/health", Permission.PUBLIC)
def get_health(services: Services) -> Health:
    """Answers 503 when the database is unreachable."""
    with services.engine.begin() as connection:
        connection.execute(select(1))
    return Health(status="ok")
