"""The decorator that turns a typed function into a Flask view and an OpenAPI operation."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints
from uuid import UUID

from flask import Blueprint, Response, request
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from saff.api.context import RequestContext, get_services
from saff.api.errors import convert_validation_error
from saff.api.permissions import Permission, enforce_permission
from saff.core import tokens
from saff.core.errors import DomainError, ErrorCode, FieldError, FieldErrorReason

DEFAULT_MAX_BODY_BYTES = 16 * 1024

Handler = TypeVar("Handler", bound=Callable[..., object])


class CsvResponse(Response):
    default_mimetype = "text/csv"


@dataclass(eq=False)
class View:
    handler: Callable[..., object]
    method: str
    permission: Permission
    status: int
    max_body_bytes: int
    annotations: dict[str, Any]

    def __call__(self, **path_ids: UUID) -> Response:
        request.max_content_length = self.max_body_bytes
        if self.permission is Permission.PUBLIC:
            result = self.handler(services=get_services(), **self.parse_inputs())
        else:
            result = self.call_authenticated(path_ids)
        return self.build_response(result)

    def call_authenticated(self, path_ids: dict[str, UUID]) -> object:
        services = get_services()
        token_id = tokens.decode_token(get_bearer_token(), services.secret_key)
        is_write = self.method != "GET"
        if is_write:
            # Buffer the body first, so that a slow upload holds no connection and no lock.
            read_body()
        with services.engine.connect() as connection:
            if not is_write:
                # Saves the BEGIN and COMMIT round trips.
                connection.execution_options(isolation_level="AUTOCOMMIT")
            now = services.clock()
            user = tokens.authenticate_token(connection, token_id, now, lock_user=is_write)
            context = RequestContext(services, connection, now, user, token_id)
            enforce_permission(self.permission, context, path_ids)
            result = self.handler(context=context, **path_ids, **self.parse_inputs())
            connection.commit()
        return result

    def parse_inputs(self) -> dict[str, object]:
        inputs: dict[str, object] = {}
        try:
            if model := self.annotations.get("body"):
                inputs["body"] = model.model_validate_json(read_body(), strict=True)
            if model := self.annotations.get("query"):
                inputs["query"] = model.model_validate(drop_empty(request.args.to_dict()))
            if model := self.annotations.get("form"):
                inputs["form"] = model.model_validate(drop_empty(request.form.to_dict()))
            if model := self.annotations.get("headers"):
                inputs["headers"] = model.model_validate(read_headers(model))
        except ValidationError as error:
            raise convert_validation_error(error) from error
        if "file" in self.annotations:
            if "file" not in request.files:
                raise FieldError("file", FieldErrorReason.REQUIRED, "The file part is missing.")
            inputs["file"] = request.files["file"]
        return inputs

    def build_response(self, result: object) -> Response:
        if isinstance(result, Response):
            return result
        if isinstance(result, BaseModel):
            return Response(result.model_dump_json(), self.status, content_type="application/json")
        return Response(status=204)


def read_body() -> bytes:
    body = request.get_data()
    # Werkzeug truncates a chunked body at the limit, instead of refusing it.
    if request.content_length is None and len(body) == request.max_content_length:
        raise RequestEntityTooLarge
    return body


def read_headers(model: type[BaseModel]) -> dict[str, str]:
    names = (field.alias for field in model.model_fields.values())
    return {name: request.headers[name] for name in names if name and name in request.headers}


def drop_empty(parameters: dict[str, str]) -> dict[str, str]:
    return {name: value for name, value in parameters.items() if value}


def get_bearer_token() -> str:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise DomainError(ErrorCode.UNAUTHENTICATED, "The request has no bearer token.")
    return token


def route(
    blueprint: Blueprint,
    method: str,
    path: str,
    permission: Permission,
    *,
    status: int = 200,
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES,
) -> Callable[[Handler], Handler]:
    """Register a view. Its parameter names select what it receives.

    - `context`: a `RequestContext`, whose transaction commits when the view returns. A public view
      takes `services` instead.
    - `body`, `query`, `form`, `headers`: that part of the request, as the annotated model.
    - `file`: the multipart `FileStorage` of that name.
    - The UUID parameters of `path`.

    The return annotation is a response model, `CsvResponse`, or None for status 204.
    """

    def register(handler: Handler) -> Handler:
        view = View(handler, method, permission, status, max_body_bytes, get_type_hints(handler))
        blueprint.add_url_rule(path, handler.__name__, view, methods=[method])
        return handler

    return register
