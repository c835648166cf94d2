import type { Need } from '@/features/people/needs';

import { sortNeeds, summarizeCircleNeeds, summarizePersonNeeds } from './needSummaries';

const NOW = new Date(2027, 2, 9, 9, 41);

function buildNeed(overrides: Partial<Need> = {}): Need {
  return {
    key: 'need',
    kind: 'todo',
    personId: 'maya',
    scopeId: 'circle',
    title: 'Sign trip form',
    detail: '',
    dueTime: null,
    href: '/',
    ...overrides,
  };
}

test('undated needs sort last', () => {
  const needs = [null, 2, 1].map((dueTime) => buildNeed({ dueTime }));

  expect(sortNeeds(needs).map(({ dueTime }) => dueTime)).toEqual([1, 2, null]);
});

test('a person’s summary counts their own needs, rides first', () => {
  const needs = [
    buildNeed(),
    buildNeed(),
    buildNeed({ kind: 'ride' }),
    buildNeed({ kind: 'overlap', personId: 'leo' }),
  ];

  expect(summarizePersonNeeds(needs, 'maya')).toEqual(['Needs a ride', '2 to do']);
});

test('a ride with two riders counts once for the circle', () => {
  const needs = ['maya', 'jonah'].map((personId) => buildNeed({ kind: 'ride', personId }));

  expect(summarizeCircleNeeds(needs, 'circle', NOW)).toBe('1 ride needs a driver');
});

test.each([
  [8, 'A refill is due'],
  [10, 'Refill tomorrow'],
  [12, 'Refill on Friday'],
])('a refill on March %i reads "%s"', (day, expected) => {
  const need = buildNeed({ kind: 'refill', dueTime: new Date(2027, 2, day).getTime() });

  expect(summarizeCircleNeeds([need], 'circle', NOW)).toBe(expected);
});

test('a circle’s summary ignores other scopes', () => {
  expect(summarizeCircleNeeds([buildNeed({ scopeId: 'other' })], 'circle', NOW)).toBeNull();
});
