"""Writes openapi.json from the views' annotations: `python -m saff.api.openapi [--check]`."""

import argparse
import inspect
import json
import re
import sys
from pathlib import Path
from typing import Any

from flask import Flask
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode, JsonSchemaValue
from pydantic_core import core_schema
from werkzeug.routing import Rule

from saff.api.blueprints import register_blueprints
from saff.api.permissions import Permission
from saff.api.schemas.errors import ErrorBody
from saff.api.view import CsvResponse, View

DOCUMENT_PATH = Path(__file__).parents[2] / "openapi.json"
PATH_PARAMETER = re.compile(r"<uuid:(\w+)>")

JsonObject = dict[str, Any]


class SchemaGenerator(GenerateJsonSchema):
    def field_title_should_be_set(self, schema: object) -> bool:
        return False

    def default_schema(self, schema: core_schema.WithDefaultSchema) -> JsonSchemaValue:
        """Omit a default of None, which marks a field that can be left out."""
        if schema.get("default") is None:
            return self.generate_inner(schema["schema"])
        return super().default_schema(schema)


class DocumentBuilder:
    def __init__(self) -> None:
        self.components: JsonObject = {}

    def build_schema(self, model: type[BaseModel], mode: JsonSchemaMode) -> JsonObject:
        schema = model.model_json_schema(
            mode=mode, ref_template="#/components/schemas/{model}", schema_generator=SchemaGenerator
        )
        self.components.update(schema.pop("$defs", {}))
        return schema

    def build_json_content(self, model: type[BaseModel], mode: JsonSchemaMode) -> JsonObject:
        self.components[model.__name__] = self.build_schema(model, mode)
        return {"application/json": {"schema": {"$ref": f"#/components/schemas/{model.__name__}"}}}

    def build_parameters(self, rule: Rule, view: View) -> list[JsonObject]:
        uuid_schema = {"type": "string", "format": "uuid"}
        parameters = [
            {"name": to_camel(name), "in": "path", "required": True, "schema": uuid_schema}
            for name in PATH_PARAMETER.findall(rule.rule)
        ]
        for argument, location in (("query", "query"), ("headers", "header")):
            if model := view.annotations.get(argument):
                schema = self.build_schema(model, "validation")
                required = schema.get("required", ())
                parameters += [
                    {"name": name, "in": location, "required": name in required, "schema": field}
                    for name, field in schema["properties"].items()
                ]
        return parameters

    def build_request_content(self, view: View) -> JsonObject | None:
        if model := view.annotations.get("body"):
            return self.build_json_content(model, "validation")
        if model := view.annotations.get("form"):
            schema = self.build_schema(model, "validation")
            if "file" in view.annotations:
                schema["properties"]["file"] = {"type": "string", "format": "binary"}
                schema.setdefault("required", []).append("file")
            self.components[model.__name__] = schema
            reference = {"$ref": f"#/components/schemas/{model.__name__}"}
            return {"multipart/form-data": {"schema": reference}}
        return None

    def build_responses(self, view: View) -> JsonObject:
        model = view.annotations["return"]
        error_content = self.build_json_content(ErrorBody, "serialization")
        error = {"default": {"description": "Error", "content": error_content}}
        if model is type(None):
            return {"204": {"description": "Success"}, **error}
        if model is CsvResponse:
            content = {"text/csv": {"schema": {"type": "string"}}}
        else:
            content = self.build_json_content(model, "serialization")
        return {str(view.status): {"description": "Success", "content": content}, **error}

    def build_operation(self, rule: Rule, view: View) -> JsonObject:
        request_content = self.build_request_content(view)
        operation: JsonObject = {
            "operationId": to_camel(view.handler.__name__),
            "tags": [rule.endpoint.partition(".")[0]],
            "description": inspect.getdoc(view.handler),
            "x-permission": view.permission,
            "security": None if view.permission is Permission.PUBLIC else [{"bearerToken": []}],
            "parameters": self.build_parameters(rule, view),
            "requestBody": request_content and {"required": True, "content": request_content},
            "responses": self.build_responses(view),
        }
        return {key: value for key, value in operation.items() if value}


def build_document() -> JsonObject:
    app = Flask(__name__, static_folder=None)
    register_blueprints(app)
    builder = DocumentBuilder()
    paths: dict[str, JsonObject] = {}
    for rule in sorted(app.url_map.iter_rules(), key=lambda rule: (rule.rule, rule.endpoint)):
        view = app.view_functions[rule.endpoint]
        if not isinstance(view, View):
            raise TypeError(f"{rule.endpoint} is not registered with saff.api.view.route.")
        path = PATH_PARAMETER.sub(lambda match: f"{{{to_camel(match[1])}}}", rule.rule)
        paths.setdefault(path, {})[view.method.lower()] = builder.build_operation(rule, view)
    return {
        "openapi": "3.1.0",
        "info": {
            "title": "Saff API",
            "version": "1.0.0",
            "description": "Every response has X-Server-Time and X-Request-Id headers.",
        },
        "paths": paths,
        "components": {
            "schemas": dict(sorted(builder.components.items())),
            "securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}},
        },
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is stale")
    is_check = parser.parse_args().check
    document = json.dumps(build_document(), indent=2) + "\n"
    if not is_check:
        DOCUMENT_PATH.write_text(document)
    elif DOCUMENT_PATH.read_text() != document:
        sys.exit("openapi.json is stale. Run: python -m saff.api.openapi")


if __name__ == "__main__":
    main()
