"""Fails when an entity, a mutation, an endpoint or an id field has no row in the access tables."""

import pytest
from fastapi.routing import iter_route_contexts

from dev.app import create_dev_settings
from dev.databases import DEFAULT_DATABASE_URL
from porchlight.main import create_app, create_production_services
from porchlight.registry import ENTITIES
from tests.access.endpoint_table import ENDPOINTS, PUBLIC_ROUTES, SOCKET_ROUTE, TOKEN_ROUTES
from tests.access.entity_table import MUTATIONS, READERS

OPAQUE_ID_FIELD = "installationId"
"""A phone's name for itself. It refers to no row."""


@pytest.fixture(scope="module")
def production_app():
    settings = create_dev_settings(DEFAULT_DATABASE_URL, port=8000)
    return create_app(settings, create_production_services(settings))


def find_id_paths(schema, document, path):
    """Yields the path of each UUID in the JSON `schema`, whose references point into `document`."""
    if "$ref" in schema:
        definition = document
        for key in schema["$ref"].split("/")[1:]:
            definition = definition[key]
        yield from find_id_paths(definition, document, path)
    if schema.get("format", "").startswith("uuid") and not path.endswith(OPAQUE_ID_FIELD):
        yield path
    children = [
        *((path, each) for key in ("anyOf", "oneOf", "allOf") for each in schema.get(key, [])),
        *((f"{path}.{name}", each) for name, each in schema.get("properties", {}).items()),
        (path, schema.get("items")),
        (f"{path}.key", schema.get("propertyNames")),
        (f"{path}.value", schema.get("additionalProperties")),
    ]
    for child_path, child in children:
        if isinstance(child, dict):
            yield from find_id_paths(child, document, child_path)


def list_covered_id_fields(operations):
    return {(each.name, path) for each in operations for path in each.list_id_fields()}


def list_mutation_id_fields(entity, action):
    name, handler = f"{entity.name}.{action}", getattr(entity, action)
    schema = {} if action == "delete" else handler.schema.model_json_schema()
    return {(name, path) for path in ["rowId", *find_id_paths(schema, schema, "values")]}


def list_endpoint_id_fields(name, document):
    method, path = name.split()
    operation = document["paths"][path][method.lower()]
    schemas = [
        (f"{parameter['in']}.{parameter['name']}", parameter["schema"])
        for parameter in operation.get("parameters", [])
        if parameter["name"] != "Idempotency-Key"
    ]
    contents = operation.get("requestBody", {}).get("content", {})
    schemas += [("body", content["schema"]) for content in contents.values()]
    return {
        (name, id_path)
        for root_path, schema in schemas
        for id_path in find_id_paths(schema, document, root_path)
    }


def test_every_entity_has_a_reader_row():
    assert {entity for entity, _, _ in READERS} == {entity.name for entity in ENTITIES}


def test_every_id_field_of_every_mutation_has_a_row():
    expected = {
        id_field
        for entity in ENTITIES
        for action in ("create", "update", "delete")
        if getattr(entity, action)
        for id_field in list_mutation_id_fields(entity, action)
    }

    assert list_covered_id_fields(MUTATIONS) == expected


def test_every_route_has_a_row(production_app):
    expected = {
        f"{method} {route.path}".strip()
        for route in iter_route_contexts(production_app.routes)
        for method in route.methods or [""]
        if method != "HEAD"
    }

    assert {
        *(endpoint.name for endpoint in ENDPOINTS),
        *(route for route, _, _ in TOKEN_ROUTES),
        *PUBLIC_ROUTES,
        SOCKET_ROUTE,
    } == expected


def test_every_id_field_of_every_endpoint_has_a_row(production_app):
    names = {endpoint.name for endpoint in ENDPOINTS} - {"POST /mutations"}
    document = production_app.openapi()

    expected = {id_field for name in names for id_field in list_endpoint_id_fields(name, document)}

    assert list_covered_id_fields(ENDPOINTS) == expected
