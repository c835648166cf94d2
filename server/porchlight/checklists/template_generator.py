"""Drafts items from the template that best fits the occasion's title, length and note."""

from porchlight.checklists.models import ChecklistSource
from porchlight.checklists.phrases import contains_phrase, normalize_text, parse_guest_count
from porchlight.checklists.schemas import MAX_DRAFT_ITEM_COUNT, Draft, DraftItem, DraftRequest
from porchlight.checklists.template_library import TemplateItem, load_template_library

LONG_STAY_NIGHT_COUNT = 5
LOCATION_TOPICS = ("home", "venue", "away")
MULTI_DAY_FALLBACK = "road_trip"
FALLBACK = "general"


class TemplateChecklistGenerator:
    def __init__(self) -> None:
        self._library = load_template_library()

    async def generate_draft(self, request: DraftRequest) -> Draft:
        template = self._library.templates[self.choose_template(request)]
        topics = self._detect_topics(request) | template.topics
        guest_count = parse_guest_count(normalize_text(request.note))
        # The extra items answer the note, so they are the last to be cut.
        candidates = self._library.extra_items + template.items
        kept = [item for item in candidates if item.applies_to(topics)][:MAX_DRAFT_ITEM_COUNT]
        kept.sort(key=lambda item: (-item.days, item not in template.items))
        items = [_create_draft_item(item, guest_count) for item in kept]
        return Draft(source=ChecklistSource.TEMPLATE, items=items)

    def choose_template(self, request: DraftRequest) -> str:
        """Returns the name of the template with the strongest evidence."""
        topics = self._detect_topics(request)
        templates = {
            name: template
            for name, template in self._library.templates.items()
            if template.applies_to(topics)
        }
        keywords = {name: template.keywords for name, template in templates.items()}
        hints = {name: template.hints for name, template in templates.items()}
        title, note = normalize_text(request.title), normalize_text(request.note)
        searches = [(keywords, title), (keywords, note), (hints, title), (hints, note)]
        if "overnight" in topics:
            # For a short event, a location such as "Long Beach" says nothing about its kind.
            searches.insert(2, (keywords, normalize_text(request.location)))

        for phrases_by_name, text in searches:
            for name, phrases in phrases_by_name.items():
                if contains_phrase(phrases, text):
                    return name
        return MULTI_DAY_FALLBACK if "overnight" in topics else FALLBACK

    def _detect_topics(self, request: DraftRequest) -> set[str]:
        text = normalize_text(f"{request.title}; {request.note}")
        topics = {
            name for name, phrases in self._library.topics.items() if contains_phrase(phrases, text)
        }
        location = normalize_text(request.location)
        topics |= {
            name
            for name in LOCATION_TOPICS
            if contains_phrase(self._library.topics[name], location)
        }
        if location:
            topics.add("has_location")
        night_count = request.count_nights()
        if night_count:
            topics.add("overnight")
        if night_count and night_count >= LONG_STAY_NIGHT_COUNT:
            topics.add("long_stay")
        if night_count == 0 and "overnight" not in topics:
            topics.add("single_day")
        return topics


def _create_draft_item(item: TemplateItem, guest_count: int | None) -> DraftItem:
    text = item.text
    if item.counted_text and guest_count:
        text = item.counted_text.format(count=guest_count)
    return DraftItem(text=text, days_before=item.days)
