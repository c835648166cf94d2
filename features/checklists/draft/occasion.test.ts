import { buildEvent } from '../testSupport/factories';
import { convertEvent, isMajorOccasion, listUpcomingOccasions, searchOccasions } from './occasion';

const TODAY = '2027-03-09';

describe('convertEvent', () => {
  it('makes the end date of an all-day event inclusive', () => {
    const dates = { startDate: '2027-03-19', endDate: '2027-03-22' };
    const event = buildEvent({ allDay: true, startAt: null, endAt: null, ...dates });

    expect(convertEvent(event)).toMatchObject({ startDate: '2027-03-19', endDate: '2027-03-21' });
  });

  it('keeps an evening that ends at midnight on one local day', () => {
    const event = buildEvent({ startAt: '2027-03-20T01:00:00Z', endAt: '2027-03-20T04:00:00Z' });

    expect(convertEvent(event)).toMatchObject({ startDate: '2027-03-19', endDate: '2027-03-19' });
  });

  it('truncates a long title to the checklist’s limit', () => {
    expect(convertEvent(buildEvent({ title: '🎈'.repeat(200) })).title).toBe('🎈'.repeat(120));
  });
});

describe('listUpcomingOccasions', () => {
  it('lists only the next occurrence of a series', () => {
    const events = ['2027-03-17', '2027-03-03', '2027-03-10'].map((date) => {
      const startAt = `${date}T20:00:00Z`;
      return buildEvent({ id: date, startAt, endAt: startAt, originalStart: startAt });
    });

    expect(listUpcomingOccasions(events, TODAY)).toMatchObject([{ eventId: '2027-03-10' }]);
  });

  it('lists an event that is in two calendars once', () => {
    const events = [
      buildEvent(),
      buildEvent({ id: 'copy', sourceId: 'other', seriesKey: 'other' }),
    ];

    expect(listUpcomingOccasions(events, TODAY)).toHaveLength(1);
  });
});

describe('isMajorOccasion', () => {
  it.each([
    [{ title: 'Maya’s birthday' }, true],
    [{ title: 'Chicago', endAt: '2027-03-21T20:00:00Z' }, true],
    [{ title: 'Triple jump practice' }, false],
  ])('classifies %j as %s', (overrides, expected) => {
    expect(isMajorOccasion(convertEvent(buildEvent(overrides)))).toBe(expected);
  });
});

describe('searchOccasions', () => {
  it('ignores case, accents and the kind of apostrophe', () => {
    const occasions = ["Zoé's party", 'Dentist'].map((title) =>
      convertEvent(buildEvent({ title })),
    );

    expect(searchOccasions(occasions, ' zoe’s ')).toMatchObject([{ title: "Zoé's party" }]);
  });
});
