import { format } from 'date-fns';

import { DEFAULT_QUIET_HOURS } from './quietHours';
import { getDefaultSnoozeTime, listSnoozeChoices } from './snoozeChoices';

function listChoices(now: string, dueAt?: string) {
  const choices = listSnoozeChoices(
    new Date(now),
    DEFAULT_QUIET_HOURS,
    dueAt ? new Date(dueAt) : null,
  );
  return choices.map(({ label, until }) => `${label} ${format(until, 'dd HH:mm')}`);
}

describe('listSnoozeChoices', () => {
  it('offers every choice on a weekday morning', () => {
    expect(listChoices('2027-03-09T09:41')).toEqual([
      'In an hour 09 10:41',
      'This evening 09 18:00',
      'Tomorrow 10 09:00',
      'This weekend 13 09:00',
      'Next week 15 09:00',
    ]);
  });

  it('omits times in quiet hours and duplicates on a Friday night', () => {
    expect(listChoices('2027-03-12T20:30')).toEqual(['Tomorrow 13 09:00', 'Next week 15 09:00']);
  });

  it('omits times before the due date', () => {
    expect(listChoices('2027-03-09T09:41', '2027-03-13T12:00')).toEqual(['Next week 15 09:00']);
  });
});

describe('getDefaultSnoozeTime', () => {
  it('waits for the end of quiet hours', () => {
    expect(getDefaultSnoozeTime(new Date('2027-03-09T20:30'), DEFAULT_QUIET_HOURS)).toEqual(
      new Date('2027-03-10T07:00'),
    );
  });
});
