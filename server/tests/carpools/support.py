"""Drives carpools through the API, as a phone does."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlmodel import SQLModel

from tests.support.account import generate_id
from tests.support.nudges import list_nudges
from tests.support.server import TIME_ZONE

ZONE = ZoneInfo(TIME_ZONE)
INSTALLATION_ID = generate_id()
IMPORT_WINDOW = {
    "startAt": "2027-02-23T05:00:00Z",
    "endAt": "2028-03-09T05:00:00Z",
    "startDate": "2027-02-23",
    "endDate": "2028-03-09",
}


def parse_local_time(text):
    """Parses "03-10 16:30" as a wall-clock time of 2027 in the test zone."""
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=ZONE)


def read_departure(leg):
    return datetime.fromisoformat(leg["departAt"])


def advance_clock_to(server, text):
    server.clock.set_now(parse_local_time(text))
    server.advance_clock(seconds=1)


def build_occurrence(start_at, **overrides):
    return {
        "seriesKey": "practice",
        "originalStart": start_at.isoformat(),
        "title": "Soccer practice",
        "location": "Riverside Field",
        "allDay": False,
        "startAt": start_at,
        "endAt": start_at + timedelta(hours=1),
        **overrides,
    }


def build_season(week_count, first_start="03-10 16:30", **overrides):
    start_at = parse_local_time(first_start)
    return [
        build_occurrence(start_at + timedelta(weeks=week), **overrides)
        for week in range(week_count)
    ]


def shift_occurrence(occurrence, **duration):
    shift = timedelta(**duration)
    times = {"startAt": occurrence["startAt"] + shift, "endAt": occurrence["endAt"] + shift}
    return occurrence | times


def send_answer(account, leg, action, **options):
    body = {"action": action, "departAt": leg["departAt"]}
    return account.send_request("PATCH", f"/legs/{leg['id']}", body, **options)


def answer_leg(account, leg, action):
    response = send_answer(account, leg, action)
    assert response.status_code == 204, response.text


def send_answers(account, legs, action):
    seen_legs = [{"id": leg["id"], "departAt": leg["departAt"]} for leg in legs]
    return account.send_request("PATCH", "/legs", {"action": action, "legs": seen_legs})


def list_fire_times(account, kind):
    return [datetime.fromisoformat(nudge["fireAt"]) for nudge in list_nudges(account, kind)]


def list_emails(account, headline):
    emails = account.server.read_emails(account.email)
    return [email for email in emails if email.subject.startswith(headline)]


class Team:
    """A circle whose organizer has a private feed. Maya is Dana's child, and Jonah is Priya's."""

    def __init__(self, dana, sam, priya):
        self.organizer = dana
        self.circle_id = dana.create_circle("Soccer families", members=[sam, priya])
        self.maya_id = dana.add_tracked_person(self.circle_id, "Maya Reyes")
        self.jonah_id = priya.add_tracked_person(self.circle_id, "Jonah Patel")
        self.candidate_ids = [dana.id, sam.id, priya.id]
        self.source_id = dana.create_row(
            "calendarSource",
            scopeId=dana.id,
            type="ics",
            label="Riverside U10",
            color="#5E9C84",
            icon="sports",
            personIds=[dana.id],
            connection={"url": "https://calendar.example/u10.ics"},
        )

    def send_import(self, occurrences, import_version):
        body = {
            "importVersion": import_version,
            "installationId": INSTALLATION_ID,
            "window": IMPORT_WINDOW,
            "occurrences": occurrences,
        }
        return self.organizer.send_request(
            "PUT", f"/calendar-sources/{self.source_id}/events", body
        )

    def get_import_version(self):
        return self.organizer.find_row("calendarSource", self.source_id)["importVersion"]

    def import_feed(self, occurrences):
        response = self.send_import(occurrences, self.get_import_version())
        assert response.status_code == 204, response.text

    def build_carpool_values(self, directions=("to",), **overrides):
        """Returns the values of a carpool for the feed's first event."""
        event = min(self.organizer.list_rows("event"), key=lambda row: row["startAt"])
        departures = {
            "to": datetime.fromisoformat(event["startAt"]) - timedelta(minutes=20),
            "from": event["endAt"],
        }
        legs = [
            {
                "id": generate_id(),
                "direction": each,
                "departAt": departures[each],
                "pickupText": "Gate",
            }
            for each in directions
        ]
        return {
            "scopeId": self.circle_id,
            "eventId": event["id"],
            "seriesId": None,
            "riderIds": [self.maya_id, self.jonah_id],
            "candidateIds": self.candidate_ids,
            "legs": legs,
            **overrides,
        }

    def create_leg(self, start="03-10 16:30", title="Soccer practice", **overrides):
        """Creates a carpool with one leg, which departs 20 minutes before `start`."""
        self.import_feed(build_season(1, start, title=title))
        self.organizer.create_row("carpool", **self.build_carpool_values(**overrides))
        return self.list_legs()[0]

    def create_series(self, occurrences, **overrides):
        self.import_feed(occurrences)
        values = self.build_carpool_values(("to", "from"), seriesId=generate_id(), **overrides)
        self.organizer.create_row("carpool", **values)
        return values["seriesId"]

    def list_legs(self):
        return sorted(self.organizer.list_rows("leg"), key=read_departure)

    def list_carpools(self):
        return sorted(self.organizer.list_rows("carpool"), key=lambda row: row["startAt"])

    def reload_leg(self, leg):
        return self.organizer.find_row("leg", leg["id"])

    def share_out(self, series_id, driver_ids):
        """Assigns `driver_ids` to the legs in rotation."""
        assignments = [
            {"legId": leg["id"], "driverId": driver_ids[index % len(driver_ids)]}
            for index, leg in enumerate(self.list_legs())
        ]
        path = f"/carpool-series/{series_id}/share-out"
        response = self.organizer.send_request("POST", path, {"assignments": assignments})
        assert response.status_code == 204, response.text


class Guest:
    """A browser with no account, holding the link of the tracked person `person_id`."""

    def __init__(self, organizer, carpool_id, person_id):
        body = {"carpoolId": carpool_id, "personId": person_id}
        response = organizer.send_request("POST", "/guest-links", body)
        assert response.status_code == 200, response.text
        self.server = organizer.server
        self.id = person_id
        self.link_id = response.json()["id"]
        self.url = response.json()["url"]
        self.token = self.url.rpartition("/")[2]
        self.email = "rosa@example.com"

    def open_page(self):
        return self.server.http.get(self.url)

    def submit_form(self, **fields):
        return self.server.http.post(self.url, data=fields, follow_redirects=True)

    def submit_answer(self, legs, action):
        return self.submit_form(
            action=action, leg=[f"{leg['id']} {leg['departAt']}" for leg in legs]
        )

    def subscribe_to_emails(self):
        return self.submit_form(action="subscribe", email=self.email)


def dump_database(server):
    with server.context.engine.connect() as connection:
        tables = SQLModel.metadata.tables.values()
        return repr([[tuple(row) for row in connection.execute(each.select())] for each in tables])
