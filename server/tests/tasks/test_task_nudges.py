from datetime import datetime
from zoneinfo import ZoneInfo

from tests.circles.support import remove_member
from tests.support.nudges import list_nudges
from tests.support.server import TIME_ZONE

ZONE = ZoneInfo(TIME_ZONE)


def parse_wall_time(text):
    """`text` is a day of March 2027 and a time, such as "09 22:00"."""
    return datetime.fromisoformat(f"2027-03-{text}").replace(tzinfo=ZONE)


def list_fire_times(account):
    instants = [datetime.fromisoformat(nudge["fireAt"]) for nudge in list_nudges(account, "due")]
    return [instant.astimezone(ZONE).strftime("%d %H:%M") for instant in instants]


def create_task(account, due="09 12:00", **values):
    defaults = {"scopeId": account.id, "title": "Sign trip form", "dueAt": parse_wall_time(due)}
    return account.create_row("task", **(defaults | values))


def test_attempts_fall_at_due_then_4_24_48_and_72_hours_later(dana):
    create_task(dana)

    assert list_fire_times(dana) == ["09 12:00", "09 16:00", "10 12:00", "11 12:00", "12 12:00"]


def test_task_due_at_2200_has_exactly_one_nudge_the_next_morning(dana):
    create_task(dana, "09 22:00")

    assert list_fire_times(dana) == ["10 07:00", "11 07:00", "12 07:00", "13 07:00"]


def test_task_without_a_due_date_has_no_nudges(dana):
    create_task(dana, dueAt=None)

    assert list_nudges(dana) == []


def test_completion_cancels_the_series(server, dana):
    task_id = create_task(dana)
    server.advance_clock(hours=3)

    dana.update_row("task", task_id, doneAt=server.clock.get_now())

    assert list_nudges(dana) == []


def test_undoing_a_completion_restores_only_future_attempts(server, dana):
    task_id = create_task(dana)
    server.advance_clock(hours=3)
    dana.update_row("task", task_id, doneAt=server.clock.get_now())

    dana.update_row("task", task_id, doneAt=None)

    assert list_fire_times(dana) == ["09 16:00", "10 12:00", "11 12:00", "12 12:00"]


def test_deletion_cancels_the_series(dana):
    dana.delete_row("task", create_task(dana))

    assert list_nudges(dana) == []


def test_snooze_restarts_the_series(server, dana):
    task_id = create_task(dana)
    server.advance_clock(hours=3)

    dana.update_row("task", task_id, snoozedUntil=parse_wall_time("10 09:00"))

    assert list_fire_times(dana) == ["10 09:00", "10 13:00", "11 09:00", "12 09:00", "13 09:00"]


def test_nudges_go_only_to_the_assignee(dana, sam, circle_id):
    create_task(dana, scopeId=circle_id, assigneeId=sam.id)

    assert (len(list_nudges(dana)), len(list_nudges(sam, "due"))) == (0, 5)


def test_the_assignee_of_an_undated_task_is_told(dana, sam, circle_id):
    create_task(dana, scopeId=circle_id, assigneeId=sam.id, dueAt=None)

    [notice] = list_nudges(sam)
    assert (notice["title"], notice["body"]) == ("Sign trip form", "Dana asked you.")


def test_reassigning_a_task_withdraws_the_request(dana, sam, circle_id):
    task_id = create_task(dana, scopeId=circle_id, assigneeId=sam.id)

    dana.update_row("task", task_id, assigneeId=dana.id)

    assert list_nudges(sam) == []


def test_guardian_gets_a_tracked_persons_nudges(dana, sam, circle_id):
    maya_id = sam.add_tracked_person(circle_id, "Maya")

    create_task(dana, scopeId=circle_id, assigneeId=maya_id)

    assert list_nudges(sam)[0]["body"] == "For Maya · Good moment for this?"


def test_private_task_names_its_tracked_assignee(dana, circle_id):
    maya_id = dana.add_tracked_person(circle_id, "Maya")

    create_task(dana, assigneeId=maya_id)

    assert list_nudges(dana)[0]["body"] == "For Maya · Good moment for this?"


def test_private_task_never_nudges_its_assignee(dana, sam, circle_id):
    create_task(dana, assigneeId=sam.id)

    assert (len(list_nudges(dana)), len(list_nudges(sam))) == (5, 0)


def test_quiet_hours_are_those_of_the_recipients_zone(dana, sam, circle_id):
    create_task(dana, "10 08:00", scopeId=circle_id, assigneeId=sam.id)

    sam.update_row("user", sam.id, timeZone="America/Los_Angeles")

    assert list_fire_times(sam)[0] == "10 10:00"


def test_guardians_quiet_hours_replan_a_tracked_persons_task(dana, sam, circle_id):
    maya_id = sam.add_tracked_person(circle_id, "Maya")
    create_task(dana, "09 22:00", scopeId=circle_id, assigneeId=maya_id)

    sam.update_row("user", sam.id, quietEnd="08:30")

    assert list_fire_times(sam)[0] == "10 08:30"


def test_ending_quiet_hours_sooner_releases_a_waiting_nudge(server, dana):
    create_task(dana, "09 22:00")
    server.clock.set_now(parse_wall_time("10 06:30"))

    dana.update_row("user", dana.id, quietEnd="06:00")

    assert list_fire_times(dana) == ["10 06:30", "11 06:00", "12 06:00", "13 06:00"]


def test_fired_nudge_is_not_repeated_when_quiet_hours_change(server, dana):
    create_task(dana, "09 22:00")
    server.clock.set_now(parse_wall_time("10 07:30"))

    dana.update_row("user", dana.id, quietEnd="08:00")

    assert list_fire_times(dana) == ["10 07:00", "11 08:00", "12 08:00", "13 08:00"]


def test_tone_changes_only_the_wording(dana):
    create_task(dana)
    fire_times = list_fire_times(dana)

    dana.update_row("user", dana.id, tone="firm")

    assert list_nudges(dana)[0]["body"] == "This is due now."
    assert list_fire_times(dana) == fire_times


def test_departing_member_loses_assignments_and_nudges(dana, sam, circle_id):
    task_id = create_task(dana, scopeId=circle_id, assigneeId=sam.id)

    remove_member(dana, circle_id, sam.id)

    assert dana.find_row("task", task_id)["assigneeId"] is None
    assert (len(list_nudges(dana)), len(list_nudges(sam))) == (5, 0)


def test_departing_members_tasks_pass_to_the_circles_owner(dana, sam, circle_id):
    task_id = create_task(sam, scopeId=circle_id)

    remove_member(dana, circle_id, sam.id)

    assert dana.find_row("task", task_id)["ownerId"] == dana.id
    assert len(list_nudges(dana)) == 5
