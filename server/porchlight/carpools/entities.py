"""The synced tables of carpools."""

from typing import Any

from porchlight.carpools import mutations
from porchlight.carpools.models import Carpool, CarpoolSeries, GuestLink, Leg, RideFeed
from porchlight.carpools.schemas import (
    CarpoolFields,
    CarpoolRow,
    CarpoolSeriesRow,
    GuestLinkRow,
    LegFields,
    LegRow,
    NewCarpool,
    RideFeedRow,
    SeriesFields,
)
from porchlight.sync.entity import CreateHandler, Entity, UpdateHandler

ENTITIES: list[Entity[Any]] = [
    Entity(
        "carpool",
        Carpool,
        CarpoolRow,
        create=CreateHandler(NewCarpool, mutations.create_carpool),
        update=UpdateHandler(CarpoolFields, mutations.update_carpool),
        delete=mutations.delete_carpool,
    ),
    Entity("leg", Leg, LegRow, update=UpdateHandler(LegFields, mutations.update_leg)),
    Entity(
        "carpoolSeries",
        CarpoolSeries,
        CarpoolSeriesRow,
        update=UpdateHandler(SeriesFields, mutations.update_series),
        delete=mutations.delete_series,
    ),
    Entity("guestLink", GuestLink, GuestLinkRow),
    Entity("rideFeed", RideFeed, RideFeedRow),
]
