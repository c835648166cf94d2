"""Completes a generated request with values that get past validation and reach the handlers."""

from datetime import timedelta

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from tests.calendars.support import build_window
from tests.support.account import generate_id
from tests.support.server import START_TIME

ENTITIES_BY_ID_FIELD = {
    "carpoolId": "carpool",
    "checklistId": "checklist",
    "circleId": "circle",
    "eventId": "event",
    "id": "leg",
    "inviteId": "invite",
    "legId": "leg",
    "linkId": "guestLink",
    "seriesId": "carpoolSeries",
    "sourceId": "calendarSource",
}
CLIENT_GENERATED_ID_FIELDS = ("id", "legId", "memberId", "seriesId")
"""In a create, these hold a new id."""
UNCOPIED_FIELDS = ("direction", *CLIENT_GENERATED_ID_FIELDS)
EVENT_TIME_FIELDS = ("startAt", "endAt", "startDate", "endDate")
IMPORT_VALUES = {
    "id": None,
    "scopeId": None,
    "window": to_jsonable_python(build_window(START_TIME)),
}
EXTREME_INSTANTS = (
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00+14:00",
    "2027-03-14T02:30:00-05:00",
    "2200-12-31T23:59:59-12:00",
    "9999-12-31T23:59:59-23:59",
)
MALFORMED_VALUES = (None, "", " ", "\0", "\ud800", "x" * 5000, -1, 2**31, 2**70, 0.5, True, [], {})
OUTLIER_FRACTION = 0.05


class ValueSource:
    """Draws mostly from one row and its related rows, so that a request's values fit together."""

    def __init__(self, random, rows_by_entity, target_entity, is_create):
        self._random = random
        self._rows_by_entity = rows_by_entity
        self._is_create = is_create
        rows = [row for entity_rows in rows_by_entity.values() for row in entity_rows]
        self._target_row = random.choice(rows_by_entity.get(target_entity) or rows)
        random.shuffle(rows)
        self._rows = [*sorted(rows, key=self._measure_distance), IMPORT_VALUES]
        self._copied_fraction = random.choice([0, 0.5, 0.9, 1])
        self._instant = START_TIME + timedelta(hours=random.randint(-48, 24 * 20))

    def fill_placeholders(self, value, field=""):
        """Also replaces some fields with the value of the nearest row that has such a field."""
        is_copied = self._random.random() < self._copied_fraction
        nearest_row = next((row for row in self._rows if field in row), None)
        if is_copied and nearest_row and field not in UNCOPIED_FIELDS:
            return nearest_row[field]
        match value:
            case dict():
                if is_copied and "allDay" in value:
                    value = dict.fromkeys(EVENT_TIME_FIELDS) | value
                # In reverse order of their names, starts are drawn before ends, so are earlier.
                names = sorted(value, reverse=True)
                return {name: self.fill_placeholders(value[name], to_camel(name)) for name in names}
            case list():
                return [self.fill_placeholders(each) for each in value]
            case "<uuid>":
                return self._draw_id(field)
            case "<date-time>":
                return self._draw_instant()
            case "<date>":
                return self._draw_instant()[:10]
            case "<email>":
                return self._random.choice(["sam@example.com", " Ünï@Example.com", "a@b"])
        return value

    def corrupt_value(self, value):
        """Replaces one value, at any depth of `value`, with one of another type or size."""
        if isinstance(value, dict) and value:
            name = self._random.choice(list(value))
            return value | {name: self.corrupt_value(value[name])}
        if isinstance(value, list) and value:
            return [self.corrupt_value(value[0]), *value[1:]]
        return self._random.choice(MALFORMED_VALUES)

    def _measure_distance(self, row):
        """Orders the target row first, then the rows that refer to it, then those in its scope."""
        target = self._target_row
        return row is not target, target["id"] not in row.values(), self._is_in_other_scope(row)

    def _is_in_other_scope(self, row):
        return row["scopeId"] != self._target_row["scopeId"]

    def _draw_id(self, field):
        if self._random.random() < OUTLIER_FRACTION:
            return self._random.choice([generate_id(), self._random.choice(self._rows)["id"]])
        if self._is_create and field in ("rowId", *CLIENT_GENERATED_ID_FIELDS):
            return generate_id()
        if field in ("rowId", "scopeId"):
            return self._target_row["id" if field == "rowId" else field]
        if field in ENTITIES_BY_ID_FIELD:
            rows = self._rows_by_entity.get(ENTITIES_BY_ID_FIELD[field])
            return min(rows, key=self._measure_distance)["id"] if rows else generate_id()
        members = self._rows_by_entity.get("circleMember", [])
        person_ids = [row["personId"] for row in members if not self._is_in_other_scope(row)]
        return self._random.choice(person_ids or [self._target_row["scopeId"]])

    def _draw_instant(self):
        if self._random.random() < OUTLIER_FRACTION:
            return self._random.choice(EXTREME_INSTANTS)
        self._instant += timedelta(hours=self._random.randint(0, 30))
        return self._instant.isoformat()
