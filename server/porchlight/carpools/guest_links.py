"""Creates, resolves and revokes the personal links of guest drivers."""

from uuid import UUID

from sqlmodel import Session, col

from porchlight.carpools.models import Carpool, CarpoolSeries, GuestLink
from porchlight.carpools.postponed_notices import withdraw_person_notices
from porchlight.carpools.queries import list_guest_links
from porchlight.carpools.schemas import GuestLinkReply
from porchlight.carpools.tokens import build_guest_url, derive_token_hash
from porchlight.carpools.validation import require_organizer
from porchlight.circles.membership import find_member
from porchlight.circles.models import MemberKind
from porchlight.core.crypto import hash_secret
from porchlight.core.errors import InvalidInputError
from porchlight.core.settings import Settings
from porchlight.sync.transaction import Transaction


def create_guest_link(
    transaction: Transaction, carpool_id: UUID, person_id: UUID
) -> GuestLinkReply:
    """Returns the guest's existing link, if they have one for this carpool or its series."""
    carpool = transaction.get_readable_row(Carpool, carpool_id)
    member = find_member(transaction, carpool.scope_id, person_id)
    is_tracked = member is not None and member.kind is MemberKind.TRACKED
    if not is_tracked or person_id not in carpool.candidate_ids:
        raise InvalidInputError(
            "not_a_guest_candidate",
            detail=f"Person {person_id} is not a tracked candidate of carpool {carpool_id}",
            message="A link is for a possible driver who doesn’t have an account.",
            field="personId",
        )
    if not _is_guardian(transaction, carpool.scope_id, person_id):
        require_organizer(transaction, carpool)

    settings, group_id = transaction.context.settings, carpool.get_group_id()
    links = list_guest_links(
        transaction.session,
        col(GuestLink.group_id) == group_id,
        col(GuestLink.person_id) == person_id,
    )
    link = (
        links[0]
        if links
        else GuestLink(
            scope_id=carpool.scope_id,
            group_id=group_id,
            person_id=person_id,
            token_hash="",
            created_at=transaction.now,
        )
    )
    # Rehashing an existing link keeps the returned URL valid after SECRET_KEY has changed.
    link.token_hash = derive_token_hash(settings, link.id)
    link.holder_ids = sorted({*link.holder_ids, transaction.user_id})
    transaction.session.add(link)
    return GuestLinkReply(id=link.id, url=build_guest_url(settings, link.id))


def revoke_guest_link(transaction: Transaction, link_id: UUID) -> None:
    """The guest keeps the legs that they claimed."""
    if transaction.session.get(GuestLink, link_id) is None:
        return
    link = transaction.get_readable_row(GuestLink, link_id)
    if not _is_guardian(transaction, link.scope_id, link.person_id):
        series = transaction.session.get(CarpoolSeries, link.group_id)
        require_organizer(
            transaction, series or transaction.session.get_one(Carpool, link.group_id)
        )
    _delete_link(transaction, link)


def revoke_person_links(transaction: Transaction, circle_id: UUID, person_id: UUID) -> None:
    """Revokes the circle's links whose URL `person_id` has, as their guest or as a member."""
    for link in list_guest_links(transaction.session, col(GuestLink.scope_id) == circle_id):
        if person_id in (link.person_id, *link.holder_ids):
            _delete_link(transaction, link)


def set_guest_email(transaction: Transaction, link: GuestLink, email: str | None) -> None:
    if link.email not in (None, email):
        withdraw_person_notices(transaction, link.scope_id, link.person_id)
    link.email = email
    link.has_email = email is not None


def find_guest_link(settings: Settings, session: Session, token: str) -> GuestLink | None:
    links = list_guest_links(session, col(GuestLink.token_hash) == hash_secret(settings, token))
    return links[0] if links else None


def _delete_link(transaction: Transaction, link: GuestLink) -> None:
    set_guest_email(transaction, link, None)
    transaction.session.delete(link)


def _is_guardian(transaction: Transaction, circle_id: UUID, person_id: UUID) -> bool:
    member = find_member(transaction, circle_id, person_id)
    return member is not None and member.guardian_id == transaction.user_id
