from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from flask import current_app
from sqlalchemy import Connection

from saff.core.records import UserRecord
from saff.core.services import Services

SERVICES_EXTENSION = "saff.services"


@dataclass(frozen=True)
class RequestContext:
    """What an authenticated view works with."""

    services: Services
    connection: Connection
    now: datetime
    user: UserRecord
    token_id: UUID


def get_services() -> Services:
    services: Services = current_app.extensions[SERVICES_EXTENSION]
    return services
