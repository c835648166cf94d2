"""The health check for load balancers."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from porchlight.core.context import CurrentContext
from porchlight.core.database import connect_autocommit
from porchlight.core.schemas import ApiModel

router = APIRouter()


class HealthReply(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(context: CurrentContext) -> HealthReply:
    """Replies 200 while the database answers, and 503 otherwise."""
    with connect_autocommit(context.engine) as connection:
        connection.execute(text("SELECT 1"))
    return HealthReply(status="ok")
