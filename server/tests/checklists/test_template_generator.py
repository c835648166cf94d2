import asyncio
from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from porchlight.checklists.schemas import MIN_DRAFT_ITEM_COUNT, DraftRequest
from porchlight.checklists.template_generator import TemplateChecklistGenerator
from porchlight.checklists.template_library import load_template_library

GENERATOR = TemplateChecklistGenerator()
LIBRARY = load_template_library()
START_DATE = date(2027, 4, 10)
DERIVED_TOPICS = {"has_location", "single_day", "overnight", "long_stay"}


def build_request(title, night_count=0, **values):
    end_date = START_DATE + timedelta(days=night_count)
    return DraftRequest(title=title, start_date=START_DATE, end_date=end_date, **values)


def list_texts(title, night_count=0, **values):
    draft = asyncio.run(GENERATOR.generate_draft(build_request(title, night_count, **values)))
    return [item.text for item in draft.items]


@pytest.mark.parametrize(
    ("title", "night_count", "expected_template"),
    [
        ("Maya’s birthday party", 0, "child_party"),
        ("LEO BDAY @ Sky Zone", 0, "child_party"),
        ("Maya turns seven", 0, "child_party"),
        ("Leo🎂", 0, "child_party"),
        ("Grandma's 80th", 0, "adult_party"),
        ("Dad's birthday dinner", 0, "adult_party"),
        ("Sam turns forty", 0, "adult_party"),
        ("Emma's party (RSVP by Friday)", 0, "party_guest"),
        ("Birthday sleepover", 1, "sleepover"),
        ("Maya sleepover at Emma's", 1, "sleepover_guest"),
        ("Lake weekend", 2, "lake"),
        ("Trip to Salt Lake City", 3, "road_trip"),
        ("Chicago", 3, "road_trip"),
        ("Visit Grandma", 2, "road_trip"),
        ("Grandma visiting", 4, "guests"),
        ("In-laws in town", 3, "guests"),
        ("Flight to Denver (UA 1432)", 0, "flight"),
        ("Disney World!!", 6, "flight"),
        ("Cancún", 7, "beach"),
        ("Beach day", 0, "beach"),
        ("Camping at Lake George", 2, "camping"),
        ("Soccer camp", 4, "summer_camp"),
        ("Ski trip", 3, "ski"),
        ("U10 soccer tourney - Virginia Beach", 1, "tournament"),
        ("Swim meet", 0, "tournament"),
        ("Meet with the plumber", 0, "general"),
        ("Meet the teacher", 0, "general"),
        ("Parent-teacher conference", 0, "general"),
        ("Sales conference", 2, "work_trip"),
        ("First day of 3rd grade", 0, "first_day_of_school"),
        ("Back-to-school night", 0, "general"),
        ("4th grade field trip", 0, "field_trip"),
        ("Moving day", 0, "moving"),
        ("Moving up ceremony", 0, "performance"),
        ("Mom's knee surgery", 2, "hospital_stay"),
        ("Leo tonsillectomy", 0, "hospital_stay"),
        ("Ruth cardiology appt", 0, "appointment"),
        ("Christmas concert", 0, "performance"),
        ("Xmas at Nana's", 3, "christmas"),
        ("Halloween party", 0, "halloween"),
        ("Thanksgiving Day", 0, "thanksgiving"),
        ("Easter Sunday", 0, "easter"),
        ("Chanukah", 7, "hanukkah"),
        ("Pesach", 0, "passover"),
        ("Eid al-Fitr", 0, "eid"),
        ("Diwali", 0, "diwali"),
        ("Chinese New Year", 0, "lunar_new_year"),
        ("New Year's Eve", 0, "new_year"),
        ("Independence Day", 0, "cookout"),
        ("Mother's Day", 0, "parents_day"),
        ("Washington's Birthday", 0, "day_off"),
        ("No school - teacher workday", 0, "day_off"),
        ("Science museum trip", 0, "day_out"),
        ("Jo & Ali's wedding", 1, "wedding"),
        ("Baby shower", 0, "adult_party"),
        ("運動会", 0, "general"),
    ],
)
def test_the_title_and_length_choose_the_template(title, night_count, expected_template):
    assert GENERATOR.choose_template(build_request(title, night_count)) == expected_template


@pytest.mark.parametrize(
    ("title", "note", "expected_template"),
    [
        ("Spring break", "we’re camping this time", "camping"),
        ("Spring break", "not camping this time", "road_trip"),
        ("Jo's birthday", "adults only, wine bar", "adult_party"),
        ("Emma's birthday", "Maya is invited", "party_guest"),
        ("Maya's birthday", "grandparents are attending", "child_party"),
    ],
)
def test_the_note_settles_a_vague_title(title, note, expected_template):
    assert GENERATOR.choose_template(build_request(title, note=note)) == expected_template


def test_the_location_chooses_the_template_of_a_stay():
    request = build_request("Family weekend", 2, location="Pine Hollow Campground")

    assert GENERATOR.choose_template(request) == "camping"


def test_the_location_of_a_short_event_is_ignored():
    assert GENERATOR.choose_template(build_request("Book club", location="Long Beach")) == "general"


def test_a_guest_count_in_the_note_fills_in_quantities():
    assert "Fill 10 party bags" in list_texts("Birthday", note="ten seven-year-olds, at home")


def test_a_party_at_home_needs_no_place():
    assert "Pick a place and a time" in list_texts("Birthday")
    assert "Pick a place and a time" not in list_texts("Birthday", note="at home")


def test_the_location_tells_a_venue_from_home():
    waiver_item = "Confirm numbers and send parents the waiver"

    assert waiver_item in list_texts("Birthday", location="Sky Zone Trampoline Park")
    assert waiver_item not in list_texts("Birthday", location="Home")


def test_a_pet_in_the_note_adds_items_unless_negated():
    pet_item = "Set out pet food, leash and the vet’s number"

    assert pet_item in list_texts("Road trip", 2, note="with the dog")
    assert pet_item not in list_texts("Road trip", 2, note="no dog")


def test_only_a_stay_needs_a_booking():
    assert "Book where you’re staying" in list_texts("Beach", 3)
    assert "Book where you’re staying" not in list_texts("Beach", 0)


def test_a_long_trip_holds_the_mail():
    assert "Hold the mail, and ask a neighbor to water the plants" in list_texts("Road trip", 7)


def test_a_holiday_away_from_home_has_no_cooking():
    texts = list_texts("Thanksgiving at Grandma's")

    assert "Ask the host what to bring" in texts
    assert "Order the turkey" not in texts


@pytest.mark.parametrize("name", LIBRARY.templates)
def test_no_combination_of_topics_leaves_a_template_too_short(name):
    items = LIBRARY.templates[name].items
    topic_sets = [set()]
    for topic in {topic for item in items for topic in item.when | item.unless}:
        topic_sets += [topics | {topic} for topics in topic_sets]

    item_counts = [sum(item.applies_to(topics) for item in items) for topics in topic_sets]

    assert min(item_counts) >= MIN_DRAFT_ITEM_COUNT


def test_every_condition_names_a_defined_topic():
    templates = list(LIBRARY.templates.values())
    conditionals = templates + LIBRARY.extra_items + [i for each in templates for i in each.items]
    defined_topics = DERIVED_TOPICS.union(LIBRARY.topics, *(each.topics for each in templates))

    assert set().union(*(each.when | each.unless for each in conditionals)) <= defined_topics


WORDS = st.sampled_from(
    ["birthday", "flight", "beach", "christmas", "at Nana's", "dog", "baby", "allergy", "pool",
     "abroad", "120 kids", "no", "hiking", "autistic", "meds", "outside", "wheelchair"]
)  # fmt: skip
TEXTS = st.lists(WORDS | st.text(max_size=5), max_size=9).map(lambda words: " ".join(["a", *words]))


@given(title=TEXTS, note=TEXTS, night_count=st.integers(0, 30))
def test_any_request_gives_8_to_25_distinct_items(title, note, night_count):
    texts = list_texts(title, night_count, note=note)

    assert 8 <= len(set(texts)) == len(texts) <= 25
