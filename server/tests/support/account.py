"""A signed-in API client. Ids are strings, and values have the API's camelCase names."""

from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python

from porchlight.circles.models import CircleMember, MemberColor, MemberKind
from porchlight.circles.service import add_account_member
from porchlight.sync.transaction import run_transaction


def generate_id():
    return str(uuid4())


class Account:
    def __init__(self, server, user_id, email, token):
        self.server = server
        self.id = user_id
        self.email = email
        self.token = token

    def connect_to(self, server):
        return Account(server, self.id, self.email, self.token)

    def send_request(self, method, path, json=None, idempotency_key=None, **options):
        headers = {
            "Authorization": f"Bearer {self.token}",
            "Idempotency-Key": idempotency_key or generate_id(),
        }
        body = to_jsonable_python(json)
        return self.server.http.request(method, path, json=body, headers=headers, **options)

    def pull_changes(self, cursor=""):
        response = self.send_request("GET", "/sync", params={"since": cursor})
        assert response.status_code == 200, response.text
        return response.json()

    def list_rows(self, entity):
        return self.pull_changes()["rows"].get(entity, [])

    def find_row(self, entity, row_id):
        return next((row for row in self.list_rows(entity) if row["id"] == row_id), None)

    def build_mutation(self, entity, action, row_id, values=None, edited_at=None):
        return {
            "id": generate_id(),
            "entity": entity,
            "action": action,
            "rowId": row_id,
            "editedAt": edited_at or self.server.clock.get_now(),
            "values": values or {},
        }

    def push_mutations(self, mutations):
        """Returns each mutation's error, which is None if it was applied."""
        response = self.send_request("POST", "/mutations", {"mutations": mutations})
        assert response.status_code == 200, response.text
        return [result["error"] for result in response.json()["results"]]

    def try_mutation(self, entity, action, row_id, values=None, edited_at=None):
        mutation = self.build_mutation(entity, action, row_id, values, edited_at)
        return self.push_mutations([mutation])[0]

    def create_row(self, entity, **values):
        row_id = generate_id()
        assert self.try_mutation(entity, "create", row_id, values) is None
        return row_id

    def update_row(self, entity, row_id, **values):
        assert self.try_mutation(entity, "update", row_id, values) is None

    def delete_row(self, entity, row_id):
        assert self.try_mutation(entity, "delete", row_id) is None

    def run_transaction(self, operation):
        return run_transaction(self.server.context, operation, user_id=UUID(self.id))

    def create_circle(self, name, members=(), is_household=False):
        circle_id = generate_id()
        body = {"id": circle_id, "memberId": uuid4(), "name": name, "isHousehold": is_household}
        response = self.send_request("POST", "/circles", body)
        assert response.status_code == 204, response.text
        for member in members:
            member.join_circle(circle_id)
        return circle_id

    def join_circle(self, circle_id):
        """Adds this account without an invite."""

        def add_member(transaction):
            transaction.require_scopes([UUID(circle_id)])
            add_account_member(transaction, UUID(circle_id), transaction.user_id, uuid4())

        self.run_transaction(add_member)

    def add_tracked_person(self, circle_id, name):
        """Returns the person id. This account becomes the guardian."""
        person_id = uuid4()

        def add_member(transaction):
            transaction.session.add(
                CircleMember(
                    scope_id=UUID(circle_id),
                    person_id=person_id,
                    guardian_id=transaction.user_id,
                    name=name,
                    kind=MemberKind.TRACKED,
                    color=MemberColor.PINK,
                    created_at=transaction.now,
                )
            )

        self.run_transaction(add_member)
        return str(person_id)
