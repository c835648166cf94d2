import type { Edit } from '@/lib/sync/edits';
import type { Row } from '@/lib/sync/entities';
import { NOW, USER_ID } from '@/test-support/factories';

import {
  buildEventCreates,
  buildEventUpdates,
  buildRepeatEndEdits,
  listRemainingSeries,
  type EditContext,
} from './eventEdits';
import { createEventFormValues, type EventFormValues } from './eventForm';
import { moveStart } from './timeDraft';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const WEEKLY_VALUES: EventFormValues = {
  ...createEventFormValues(new Date('2027-03-10T00:00'), NOW, USER_ID),
  title: 'Judo',
  repeatUntil: new Date('2027-03-24T00:00'),
};

function createContext(sources: Partial<Row<'calendarSource'>>[] = []): EditContext {
  const getRows = (entity: string) => (entity === 'calendarSource' ? sources : []);
  return { sync: { getRows } as EditContext['sync'], userId: USER_ID, now: NOW };
}

function listValues(edits: Edit[]) {
  return edits.map((edit) => edit.kind === 'mutation' && edit.values);
}

function createSeries() {
  return buildEventCreates(createContext(), WEEKLY_VALUES)
    .edits.flatMap(({ previews }) => previews)
    .flatMap((preview) =>
      preview.entity === 'event' && preview.type === 'insert' ? preview.values : [],
    ) as Row<'event'>[];
}

it('creates the manual source with the first event', () => {
  const { edits } = buildEventCreates(createContext(), { ...WEEKLY_VALUES, repeatUntil: null });

  expect(listValues(edits)).toMatchObject([
    { type: 'manual', label: 'My events', scopeId: USER_ID },
    { title: 'Judo', originalStart: null },
  ]);
});

it('adds a shared event to the manual source that another member made', () => {
  const context = createContext([
    { id: 'shared', type: 'manual', scopeId: 'home', ownerId: 'sam' },
  ]);
  const audience = { scopeId: 'home', personIds: [USER_ID] };

  const { edits } = buildEventCreates(context, { ...WEEKLY_VALUES, repeatUntil: null, audience });

  expect(listValues(edits)).toMatchObject([{ sourceId: 'shared' }]);
});

it('lists an occurrence and the later ones of its series only', () => {
  const series = createSeries();

  expect(listRemainingSeries(series[1]!, [...series, ...createSeries()])).toEqual(series.slice(1));
});

it('sends only the fields that changed', () => {
  const values = { ...WEEKLY_VALUES, title: 'Karate' };

  const edits = buildEventUpdates(createContext(), [createSeries()[0]!], WEEKLY_VALUES, values);

  expect(listValues(edits)).toEqual([{ title: 'Karate' }]);
});

it('moves later dates to the new weekday and wall-clock time', () => {
  const times = moveStart(WEEKLY_VALUES.times, new Date('2027-03-11T18:00'));

  const edits = buildEventUpdates(createContext(), createSeries(), WEEKLY_VALUES, {
    ...WEEKLY_VALUES,
    times,
  });

  expect(listValues(edits)).toMatchObject([
    { startAt: '2027-03-11T23:00:00.000Z' },
    { startAt: '2027-03-18T22:00:00.000Z' },
    { startAt: '2027-03-25T22:00:00.000Z' },
  ]);
});

it('extends a series by repeating its last date', () => {
  const series = createSeries();

  const edits = buildRepeatEndEdits(series, new Date('2027-04-08T00:00'));

  const { seriesKey } = series[0]!;
  expect(listValues(edits)).toMatchObject([
    { seriesKey, title: 'Judo', startAt: '2027-03-31T13:00:00.000Z' },
    { seriesKey, title: 'Judo', startAt: '2027-04-07T13:00:00.000Z' },
  ]);
});

it('shortens a series by deleting the dates after its new last day', () => {
  const series = createSeries();

  const edits = buildRepeatEndEdits(series, new Date('2027-03-17T00:00'));

  expect(edits).toMatchObject([{ action: 'delete', rowId: series[2]!.id }]);
});
