import { array, assert, constantFrom, integer, property, record } from 'fast-check';

import type { Row } from '@/lib/sync/entities';
import { NOW } from '@/test-support/factories';

import { buildAgenda, getDayRange, listBusyTitles, type AgendaInput } from './agenda';
import {
  buildAgendaInput,
  buildAllDayEvent,
  buildDrive,
  buildEvent,
} from './testSupport/factories';

const chess = buildEvent('Chess', '15:15', '16:15');
const dentist = buildEvent('Dentist', '15:30', '16:30');

function listOverlaps(events: Row<'event'>[], overrides: Partial<AgendaInput> = {}) {
  return buildAgenda(buildAgendaInput(events, overrides), getDayRange(NOW)).overlaps;
}

test('two timed events of one person overlap', () => {
  const [overlap] = listOverlaps([dentist, chess]);

  expect(overlap?.entries.map(({ title }) => title)).toEqual(['Chess', 'Dentist']);
});

test.each([
  ['is another person’s', { ...dentist, sourceId: 'team' }],
  ['is overridden to another person', { ...dentist, personIds: ['leo'] }],
  ['merely touches it', buildEvent('Piano', '16:15', '17:00')],
  ['lasts all day', buildAllDayEvent('Picture day', '2027-03-09', '2027-03-10')],
  ['is its duplicate', { ...chess, id: 'copy' }],
])('an event does not overlap one that %s', (_, otherEvent) => {
  expect(listOverlaps([chess, otherEvent])).toEqual([]);
});

test('a drive overlaps its driver’s other event', () => {
  expect(listOverlaps([chess], { drives: [buildDrive('16:10', '16:30')] })).toHaveLength(1);
});

test.each([
  ['the same id', 'Soccer'],
  ['another calendar’s copy', 'copy'],
])('a drive does not overlap its own event under %s', (_, id) => {
  const soccer = buildEvent('Soccer', '16:30', '17:30', { id });

  expect(listOverlaps([soccer], { drives: [buildDrive('17:20', '17:40')] })).toEqual([]);
});

describe('a dismissed overlap', () => {
  const dismissedKeys = new Set(listOverlaps([chess, dentist]).map(({ key }) => key));

  test('is left out', () => {
    expect(listOverlaps([dentist, chess], { dismissedKeys })).toEqual([]);
  });

  test('comes back when a time changes', () => {
    const movedDentist = buildEvent('Dentist', '15:45', '16:45');

    expect(listOverlaps([chess, movedDentist], { dismissedKeys })).toHaveLength(1);
  });
});

test('a proposed drive lists what the driver is busy with', () => {
  const input = buildAgendaInput([chess, buildEvent('Lunch', '12:00', '13:00')]);

  expect(listBusyTitles(input, buildDrive('16:10', '16:30'))).toEqual(['Chess']);
});

test('the sweep finds exactly the pairs that a comparison of every pair finds', () => {
  const slot = record({
    hour: integer({ min: 10, max: 18 }),
    length: integer({ min: 1, max: 4 }),
    personId: constantFrom('maya', 'leo'),
  });
  assert(
    property(array(slot, { maxLength: 12 }), (slots) => {
      const events = slots.map(({ hour, length, personId }, index) =>
        buildEvent(`E${index}`, `${hour}:00`, `${hour + length}:00`, { personIds: [personId] }),
      );
      const expectedPairs = slots.flatMap((first, i) =>
        slots.flatMap((second, j) => {
          const intersects =
            first.hour < second.hour + second.length && second.hour < first.hour + first.length;
          const isOverlap = i < j && intersects && first.personId === second.personId;
          return isOverlap ? [[`E${i}`, `E${j}`].sort().join()] : [];
        }),
      );

      const pairs = listOverlaps(events).map(({ entries }) =>
        entries
          .map(({ id }) => id)
          .sort()
          .join(),
      );

      expect(pairs.sort()).toEqual(expectedPairs.sort());
    }),
    { seed: 1 },
  );
});
