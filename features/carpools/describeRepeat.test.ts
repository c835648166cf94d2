import { addDays } from 'date-fns';

import { NOW } from '@/test-support/factories';

import { describeRepeat } from './describeRepeat';

// The offsets are days after a Tuesday.
test.each([
  ['weekly', [1, 8, 15, 22], 'every Wednesday'],
  ['twice a week', [2, 6, 9, 13, 16, 20], 'every Monday and Thursday'],
  ['weekly with one moved date', [1, 8, 16, 22, 29, 36], 'every Wednesday'],
  ['weekdays', [0, 1, 2, 3, 6, 7, 8, 9, 10, 13], 'every weekday'],
  ['every two weeks', [1, 15, 29, 43], null],
  ['irregular', [1, 3, 12, 25], null],
  ['a single date', [1], null],
])('%s', (_, dayOffsets, expected) => {
  expect(describeRepeat(dayOffsets.map((offset) => addDays(NOW, offset).getTime()))).toBe(expected);
});
