"""Requests that are generated from openapi.json: each has one changed value."""

import json
from typing import NamedTuple
from uuid import UUID

from saff.api.openapi import DOCUMENT_PATH

DOCUMENT = json.loads(DOCUMENT_PATH.read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

EXAMPLE_BY_FORMAT = {"date": "2027-01-15", "email": "a@example.com", "uuid": str(UUID(int=0))}
EXAMPLE_BY_FIELD = {"timezone": "Europe/London"}
VALUE_BY_TYPE = {"string": "1", "number": 1.5, "boolean": True, "array": [[1]], "object": {"a": 1}}
NON_FINITE_NUMBERS = [float("nan"), float("inf"), float("-inf")]
UNUSUAL_TEXT = [
    "'; DROP TABLE users; --",
    "%_\\",
    "{0}{mosque}",
    "\N{COMBINING ACUTE ACCENT}" * 2,
    "\N{RIGHT-TO-LEFT OVERRIDE}\N{ZERO WIDTH SPACE}",
    "\uffff\U0010ffff",
    "²٣Ⅳ",
]
UNUSUAL_DATES = ["0001-01-01", "1900-01-01", "2999-12-31", "9999-12-31"]


class Variant(NamedTuple):
    field: str
    value: object


def resolve(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_body_schema(operation, content_type):
    content = operation.get("requestBody", {}).get("content", {})
    return resolve(content[content_type]["schema"]) if content_type in content else None


def get_parameter_schema(operation, location):
    """Describe the parameters in `location` as one object."""
    parameters = [item for item in operation.get("parameters", []) if item["in"] == location]
    return {"type": "object", "properties": {item["name"]: item["schema"] for item in parameters}}


def build_example(schema, field=None):
    """Return a valid value. An object gets its required fields only."""
    schema = resolve(schema)
    if field in EXAMPLE_BY_FIELD:
        return EXAMPLE_BY_FIELD[field]
    if choices := schema.get("enum") or schema.get("examples"):
        return choices[0]
    match schema["type"]:
        case "object":
            required = schema.get("required", [])
            return {name: build_example(schema["properties"][name], name) for name in required}
        case "array":
            return [build_example(schema["items"])]
        case "string":
            return EXAMPLE_BY_FORMAT.get(schema.get("format"), "Text")
    return schema["minimum"]


def list_invalid_values(schema):
    """Values that are invalid both in JSON and as the text of a parameter."""
    schema = resolve(schema)
    if schema["type"] in ("integer", "number"):
        above_maximum = schema.get("exclusiveMaximum") or schema["maximum"] + 1
        return [schema["minimum"] - 1, above_maximum, 2**63, 10**400, "a", *NON_FINITE_NUMBERS]
    if "maxLength" in schema:
        return ["a\0b", "a" * (schema["maxLength"] + 1)]
    return ["a\0b", "2027-02-30", "24:00"]


def list_invalid_json_values(schema):
    resolved = resolve(schema)
    wrong_types = [value for name, value in VALUE_BY_TYPE.items() if name != resolved["type"]]
    nulls = [] if "anyOf" in schema else [None]
    return [*list_invalid_values(resolved), *wrong_types, *nulls]


def list_unusual_values(schema):
    """Values at the limits of the schema, which the server may accept or refuse."""
    schema = resolve(schema)
    if schema["type"] in ("integer", "number"):
        maximum = schema.get("maximum") or schema["exclusiveMaximum"] - 1
        return [schema["minimum"], maximum, 5e-324, -0.0]
    if schema.get("format") == "date":
        return UNUSUAL_DATES
    if "maxLength" in schema:
        # The ligature decomposes into 18 characters.
        longest = "\N{ARABIC LIGATURE SALLALLAHOU ALAYHE WASALLAM}" * min(schema["maxLength"], 300)
        return [*UNUSUAL_TEXT, longest]
    return schema.get("enum", [])


def generate_variants(schema, list_values):
    """Yield examples of `schema` in which one field, at any depth, has one of its `list_values`.

    `field` is the name of the top-level field that contains the change.
    """
    schema = resolve(schema)
    if schema["type"] == "array":
        for value in list_nested_values(schema["items"], list_values):
            yield Variant("0", [value])
    for name, field_schema in schema.get("properties", {}).items():
        if field_schema.get("format") != "binary":
            for value in list_nested_values(field_schema, list_values):
                yield Variant(name, build_example(schema) | {name: value})


def list_nested_values(schema, list_values):
    return [*list_values(schema), *(item.value for item in generate_variants(schema, list_values))]
