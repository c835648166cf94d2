"""Builds calendar sources and uploads through the API."""

from datetime import timedelta
from uuid import uuid4

from tests.support.server import START_TIME

INSTALLATION_ID = str(uuid4())
FEED_URL = "https://school.example.org/secret-token.ics"
DEVICE_CONNECTION = {
    "installationId": INSTALLATION_ID,
    "deviceCalendarId": "7",
    "deviceCalendarTitle": "Work",
    "deviceAccountName": "iCloud",
}
CONNECTIONS = {"ics": {"url": FEED_URL}, "device": DEVICE_CONNECTION, "manual": None}


def build_source_values(account, source_type="ics", **overrides):
    return {
        "scopeId": account.id,
        "type": source_type,
        "label": "School",
        "color": "#5B8DB8",
        "icon": "school",
        "personIds": [account.id],
        "connection": CONNECTIONS[source_type],
    } | overrides


def create_source(account, source_type="ics", **overrides):
    values = build_source_values(account, source_type, **overrides)
    return account.create_row("calendarSource", **values)


def build_occurrence(title="Practice", day_offset=1, **overrides):
    start_at = START_TIME + timedelta(days=day_offset)
    return {
        "seriesKey": title,
        "title": title,
        "allDay": False,
        "startAt": start_at,
        "endAt": start_at + timedelta(hours=1),
    } | overrides


def build_all_day_occurrence(title, start_date, end_date):
    times = {"allDay": True, "startDate": start_date, "endDate": end_date}
    return {"seriesKey": title, "title": title, **times}


def build_window(now):
    start_at, end_at = now - timedelta(days=14), now + timedelta(days=365)
    return {
        "startAt": start_at,
        "endAt": end_at,
        "startDate": start_at.date(),
        "endDate": end_at.date(),
    }


def build_attempt(account, source_id, **overrides):
    source = account.find_row("calendarSource", source_id)
    import_version = source["importVersion"] if source else 0
    return {"importVersion": import_version, "installationId": INSTALLATION_ID} | overrides


def try_upload(account, source_id, occurrences, **overrides):
    body = build_attempt(account, source_id, **overrides) | {
        "window": build_window(account.server.clock.get_now()),
        "occurrences": occurrences,
    }
    return account.send_request("PUT", f"/calendar-sources/{source_id}/events", body)


def upload_events(account, source_id, occurrences, **overrides):
    response = try_upload(account, source_id, occurrences, **overrides)
    assert response.status_code == 204, response.text


def report_failure(account, source_id, cause, **overrides):
    body = build_attempt(account, source_id, cause=cause, **overrides)
    return account.send_request("POST", f"/calendar-sources/{source_id}/failures", body)


def list_titles(account):
    return sorted(event["title"] for event in account.list_rows("event"))


def get_only_event(account):
    [event] = account.list_rows("event")
    return event
