"""A region's upcoming holidays, from the `holidays` package."""

from datetime import date, timedelta
from functools import lru_cache

import holidays

from porchlight.checklists.schemas import Holiday

LOOKAHEAD = timedelta(days=365)
# Halloween and Easter Sunday are "unofficial"; several regions list feasts as "optional".
CATEGORIES = ("public", "unofficial", "optional")


def list_upcoming_holidays(region: str, today: date) -> list[Holiday]:
    """Returns no holidays for a `region` that the package does not cover."""
    return [
        holiday
        for year in (today.year, today.year + 1)
        for holiday in _list_holidays(region.upper(), year)
        if today <= holiday.date < today + LOOKAHEAD
    ]


@lru_cache(maxsize=512)
def _list_holidays(region: str, year: int) -> tuple[Holiday, ...]:
    try:
        supported_categories = holidays.country_holidays(region).supported_categories
    except NotImplementedError:
        return ()
    calendar = holidays.country_holidays(
        region,
        years=year,
        expand=False,
        observed=False,
        language="en_US",
        categories=[category for category in CATEGORIES if category in supported_categories],
    )
    return tuple(
        Holiday(key=f"{region}/{day}/{index}", name=name, date=day)
        for day in sorted(calendar)
        for index, name in enumerate(calendar.get_list(day))
        # A holiday of several days is listed once, on its first day.
        if name not in calendar.get_list(day - timedelta(days=1))
    )
