def list_holidays(account, region):
    parameters = {"region": region, "today": "2027-03-09"}
    return account.send_request("GET", "/holidays", params=parameters).json()


def test_holidays_cover_the_next_year_in_date_order(dana):
    dates = [holiday["date"] for holiday in list_holidays(dana, "US")]

    assert dates == sorted(dates)
    assert "2027-03-09" <= dates[0] < "2028-01-01" < dates[-1] < "2028-03-09"


def test_holidays_include_those_that_are_not_days_off(dana):
    dates_by_name = {holiday["name"]: holiday["date"] for holiday in list_holidays(dana, "us")}

    assert dates_by_name["Halloween"] == "2027-10-31"


def test_a_holiday_on_a_weekend_is_listed_once(dana):
    holidays = list_holidays(dana, "US")

    assert [each["date"] for each in holidays if "Christmas Day" in each["name"]] == ["2027-12-25"]


def test_holidays_follow_the_region(dana):
    assert "German Unity Day" in [holiday["name"] for holiday in list_holidays(dana, "DE")]


def test_an_unknown_region_has_no_holidays(dana):
    assert list_holidays(dana, "ZZ") == []
