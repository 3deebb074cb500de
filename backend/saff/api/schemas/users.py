from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from saff.api.schemas.base import (
    MULTILINE,
    SINGLE_LINE,
    DisplayName,
    Email,
    Omittable,
    RequestModel,
    ResponseModel,
)
from saff.core.enums import Language, Role

PushToken = Annotated[str, StringConstraints(min_length=1, max_length=512), SINGLE_LINE]


class UserRole(ResponseModel):
    mosque_id: UUID | None
    role: Role


class User(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    reminders_on: bool
    language: Language
    push_enabled: bool
    created_at: datetime
    roles: list[UserRole]


class UserUpdate(RequestModel):
    display_name: Omittable[DisplayName] = None
    reminders_on: Omittable[bool] = None
    language: Omittable[Language] = None
    push_token: PushToken | None = None


class SignInCodeRequest(RequestModel):
    email: Email
    language: Omittable[Language] = None


class SignInCodeSent(ResponseModel):
    expires_at: datetime


class SignInRequest(RequestModel):
    email: Email
    code: Annotated[str, StringConstraints(min_length=1, max_length=32), MULTILINE]


class SignInResult(ResponseModel):
    token: str
    user: User
