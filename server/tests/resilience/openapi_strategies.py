"""Hypothesis strategies for the requests that openapi.json documents."""

import json
from pathlib import Path

from hypothesis import Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
MUTATION_VARIANTS = [
    variant["$ref"].rpartition("/")[2]
    for variant in SCHEMAS["MutationsRequest"]["properties"]["mutations"]["items"]["anyOf"]
]
PLACEHOLDER_FORMATS = ("uuid", "date-time", "date", "email")
"""A string of one of these formats is generated as `<format>`, for `ValueSource` to replace."""
MAX_ARRAY_LENGTH = 3


def generate_examples(strategy, max_count):
    examples = []

    @settings(max_examples=max_count, phases=[Phase.generate])
    @given(strategy)
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def build_strategy(schema):
    return from_schema(_simplify_schema(schema))


def build_request_strategy(operation):
    """Generates `path`, `query` and `body`. The sender adds the headers."""
    parts = {"body": st.none()}
    if "requestBody" in operation:
        parts["body"] = build_strategy(
            operation["requestBody"]["content"]["application/json"]["schema"]
        )
    for location in ("path", "query"):
        parts[location] = st.fixed_dictionaries(
            {
                parameter["name"]: build_strategy(parameter["schema"])
                for parameter in operation.get("parameters", [])
                if parameter["in"] == location
            }
        )
    return st.fixed_dictionaries(parts)


def _simplify_schema(schema):
    """Inlines references, bounds arrays, and substitutes the placeholders."""
    if isinstance(schema, list):
        return [_simplify_schema(each) for each in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return _simplify_schema(SCHEMAS[schema["$ref"].rpartition("/")[2]])
    if schema.get("format") in PLACEHOLDER_FORMATS:
        return {"const": f"<{schema['format']}>"}
    simplified = {key: _simplify_schema(value) for key, value in schema.items()}
    if schema.get("type") == "array":
        simplified["maxItems"] = min(schema.get("maxItems", MAX_ARRAY_LENGTH), MAX_ARRAY_LENGTH)
    return simplified
