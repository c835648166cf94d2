"""Subscriptions sync to their owner. No mutation can write one."""

from typing import Any

from porchlight.billing.models import Subscription
from porchlight.billing.schemas import SubscriptionRow
from porchlight.sync.entity import Entity

ENTITIES: list[Entity[Any]] = [Entity("subscription", Subscription, SubscriptionRow)]
