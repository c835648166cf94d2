"""The row types of the access tables: requests whose ids are placeholders."""

from dataclasses import dataclass, field
from enum import Enum, auto
from http import HTTPStatus

from tests.access.household import Id
from tests.support.account import generate_id


class Audience(Enum):
    MEMBERS = auto()
    """Every account holder in the circle."""
    OWNER = auto()
    """The owner of the row or circle, and no other member."""
    CALLER = auto()
    """Any signed-in user, on records of their own."""


@dataclass(frozen=True)
class NewId:
    """An id that the phone generates. An outsider sends the target's `existing_id` instead."""

    existing_id: Id


@dataclass(frozen=True)
class OwnSecret:
    """A secret that was issued to the caller. Holding it is the permission."""

    name: Id


class CallerId:
    """The user id of whoever sends the request."""


def map_placeholders(template, replace, path=""):
    """Copies `template`, with `replace(path, placeholder)` in place of each placeholder."""
    if isinstance(template, Id | NewId | OwnSecret | CallerId):
        return replace(path, template)
    if isinstance(template, list):
        return [map_placeholders(each, replace, path) for each in template]
    if not isinstance(template, dict):
        return template
    result = {}
    for key, value in template.items():
        if isinstance(key, Id):
            result[replace(f"{path}.key", key)] = map_placeholders(value, replace, f"{path}.value")
        else:
            result[key] = map_placeholders(value, replace, f"{path}.{key}" if path else key)
    return result


class Operation:
    """A row of a table. A subclass builds its template and sends the resolved request."""

    def list_id_fields(self):
        """Maps the path of each id, such as `values.legs.id`, to the target's id for it."""
        id_fields = {}

        def collect_id(path, placeholder):
            if isinstance(placeholder, Id | NewId):
                id_fields[path] = getattr(placeholder, "existing_id", placeholder)

        map_placeholders(self.get_template(), collect_id)
        return id_fields

    def send_with_ids(self, account, ids, overrides=None):
        """Returns the status. Placeholders come from `ids`, except the paths in `overrides`."""

        def resolve_placeholder(path, placeholder):
            if overrides and path in overrides:
                return overrides[path]
            match placeholder:
                case NewId():
                    return generate_id()
                case CallerId():
                    return account.id
                case OwnSecret(name):
                    return ids[name]
            return ids[placeholder]

        status = self.send_request(
            account, map_placeholders(self.get_template(), resolve_placeholder)
        )
        return HTTPStatus(status)


@dataclass(frozen=True)
class Mutation(Operation):
    name: str
    """The entity and the action, such as `task.update`."""
    audience: Audience
    row_id: Id | NewId
    values: dict = field(default_factory=dict)
    ignored_fields: tuple[str, ...] = ()
    """Id fields in which a foreign id is dropped, and the rest of the request applied."""

    def get_template(self):
        return {"rowId": self.row_id, "values": self.values}

    def send_request(self, account, request):
        entity, action = self.name.split(".")
        mutation = account.build_mutation(entity, action, request["rowId"], request["values"])
        response = account.send_request("POST", "/mutations", {"mutations": [mutation]})
        if not response.is_success:
            return response.status_code
        return response.json()["results"][0]["statusCode"]


@dataclass(frozen=True)
class Endpoint(Operation):
    name: str
    """The method and the route, such as `PATCH /legs/{leg_id}`."""
    audience: Audience
    path: dict = field(default_factory=dict)
    body: dict | None = None
    query: dict | None = None
    ignored_fields: tuple[str, ...] = ()

    def get_template(self):
        return {"path": self.path, "body": self.body, "query": self.query}

    def send_request(self, account, request):
        method, route = self.name.split()
        url = route.format(**request["path"])
        response = account.send_request(method, url, request["body"], params=request["query"])
        return response.status_code
