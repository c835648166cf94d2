"""Who may call each endpoint. A row must hold a placeholder in each id field of its endpoint."""

from tests.access.household import DEPART_AT, Id
from tests.access.operations import Audience, Endpoint, NewId, OwnSecret
from tests.calendars.support import INSTALLATION_ID, build_window
from tests.checklists.support import TRIP
from tests.support.server import START_TIME

MEMBERS, OWNER, CALLER = Audience.MEMBERS, Audience.OWNER, Audience.CALLER

CIRCLE = {"circle_id": Id.CIRCLE}
SOURCE = {"source_id": Id.FEED_SOURCE}
LEG = {"leg_id": Id.LEG}
IMPORT_ATTEMPT = {"importVersion": 1, "installationId": INSTALLATION_ID}
NEW_CIRCLE = {"name": "Book club", "isHousehold": False}

ENDPOINTS = [
    # Accounts. The entity table covers what these three return and accept.
    Endpoint("GET /sync", CALLER),
    Endpoint("GET /account/export", CALLER),
    Endpoint("POST /mutations", CALLER, body={"mutations": []}),
    Endpoint("DELETE /auth/session", CALLER),
    Endpoint("DELETE /auth/sessions", CALLER),
    Endpoint("POST /account/deletion", CALLER, body={"newOwnerIds": {Id.CIRCLE: Id.PARTNER}}),
    Endpoint("POST /billing/receipts", CALLER, body={"receipt": OwnSecret(Id.RECEIPT)}),
    # Circles
    Endpoint(
        "POST /circles",
        CALLER,
        body={**NEW_CIRCLE, "id": NewId(Id.CIRCLE), "memberId": NewId(Id.CHILD_MEMBER)},
    ),
    Endpoint(
        "POST /circles",
        CALLER,
        body={**NEW_CIRCLE, "id": NewId(Id.OWNER), "memberId": NewId(Id.RELATIVE_MEMBER)},
    ),
    Endpoint("DELETE /circles/{circle_id}", OWNER, CIRCLE),
    Endpoint("PUT /circles/{circle_id}/owner", OWNER, CIRCLE, {"ownerId": Id.PARTNER}),
    Endpoint(
        "DELETE /circles/{circle_id}/members/{person_id}",
        OWNER,
        {**CIRCLE, "person_id": Id.RELATIVE},
        ignored_fields=("path.person_id",),
    ),
    Endpoint("POST /invites", MEMBERS, body={"circleId": Id.CIRCLE}),
    Endpoint("DELETE /invites/{invite_id}", OWNER, {"invite_id": Id.INVITE}),
    Endpoint("POST /invites/preview", CALLER, body={"code": OwnSecret(Id.RECEIVED_CODE)}),
    Endpoint("POST /invites/redeem", CALLER, body={"code": OwnSecret(Id.RECEIVED_CODE)}),
    # Calendars
    Endpoint(
        "PUT /calendar-sources/{source_id}/events",
        OWNER,
        SOURCE,
        {**IMPORT_ATTEMPT, "window": build_window(START_TIME), "occurrences": []},
    ),
    Endpoint("POST /calendar-sources/{source_id}/confirmations", OWNER, SOURCE, IMPORT_ATTEMPT),
    Endpoint(
        "POST /calendar-sources/{source_id}/failures",
        OWNER,
        SOURCE,
        {**IMPORT_ATTEMPT, "cause": "timeout"},
    ),
    # Checklists
    Endpoint("POST /assists", CALLER),
    Endpoint("POST /assists/checklist", CALLER, body=TRIP),
    Endpoint("GET /holidays", CALLER, query={"region": "US", "today": "2027-03-09"}),
    # Carpools
    Endpoint("PATCH /legs/{leg_id}", MEMBERS, LEG, {"action": "claim", "departAt": DEPART_AT}),
    Endpoint("PATCH /legs", MEMBERS, body={"action": "decline", "legs": [{"id": Id.LEG}]}),
    Endpoint(
        "PUT /legs/{leg_id}/riders/{person_id}",
        OWNER,
        {**LEG, "person_id": Id.CHILD},
        {"isRiding": False},
    ),
    Endpoint("POST /legs/{leg_id}/nudges", OWNER, LEG, {"personId": Id.PARTNER}),
    Endpoint(
        "POST /carpool-series/{series_id}/share-out",
        OWNER,
        {"series_id": Id.SERIES},
        {"assignments": [{"legId": Id.LEG, "driverId": Id.PARTNER}]},
        ignored_fields=("body.assignments.legId", "body.assignments.driverId"),
    ),
    Endpoint("POST /guest-links", OWNER, body={"carpoolId": Id.CARPOOL, "personId": Id.GUEST}),
    Endpoint("DELETE /guest-links/{link_id}", OWNER, {"link_id": Id.GUEST_LINK}),
    Endpoint("POST /ride-feed", CALLER),
    Endpoint("DELETE /ride-feed", CALLER),
]

TOKEN_ROUTES = [
    ("GET /guest/{token}", Id.GUEST_TOKEN, Id.GUEST_LINK),
    ("POST /guest/{token}", Id.GUEST_TOKEN, Id.GUEST_LINK),
    ("GET /ride-feeds/{token}.ics", Id.RIDE_FEED_TOKEN, Id.RIDE_FEED),
]
"""Each takes a token in place of a session. Listed with the token, and the id of its row."""

SOCKET_ROUTE = "/live"

PUBLIC_ROUTES = [
    "GET /health",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /sign-in",
    "GET /join",
    "GET /rides/{leg_id}",
    "POST /auth/email",
    "POST /auth/verify",
    "GET /auth/providers",
    "GET /auth/google/callback",
    "POST /auth/apple/callback",
    "POST /auth/oauth",
    "POST /auth/oauth/verify",
]
"""These need no session, and return no records. `tests/accounts` covers signing in."""
