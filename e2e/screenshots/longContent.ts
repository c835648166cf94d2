import { addMinutes } from 'date-fns';

import type { ApiAccount } from '../support/ApiAccount';
import { START_TIME } from '../support/time';

const ROW_COUNT = 200;
const LONG_LABEL = 'Saint Bartholomew’s Elementary, Grade 4B';
const LONG_TITLE =
  'Parent–teacher conference about the spring exhibition and the overnight trip to the coast';

/** Adds a calendar with a long name and 200 events today, each overlapping the next. */
export async function addLongEvents(account: ApiAccount): Promise<void> {
  const sourceId = await account.mutate('calendarSource', 'create', {
    scopeId: account.userId,
    type: 'manual',
    label: LONG_LABEL,
    color: '#D9963F',
    icon: 'school',
    personIds: [account.userId],
  });
  for (let index = 0; index < ROW_COUNT; index++) {
    await account.mutate('event', 'create', {
      sourceId,
      seriesKey: String(index),
      title: `${LONG_TITLE}, part ${index + 1}`,
      location: 'Multipurpose room, second floor of the north annex, 1200 Longmeadow Boulevard',
      allDay: false,
      startAt: addMinutes(START_TIME, 4 * index - 20).toISOString(),
      endAt: addMinutes(START_TIME, 4 * index - 15).toISOString(),
    });
  }
}

/** Adds 200 tasks with long titles, due ten minutes apart from an hour after `START_TIME`. */
export async function addLongTasks(account: ApiAccount): Promise<void> {
  for (let index = 0; index < ROW_COUNT; index++) {
    await account.mutate('task', 'create', {
      scopeId: account.userId,
      title: `${LONG_TITLE}, ${index + 1}`,
      dueAt: addMinutes(START_TIME, 60 + 10 * index).toISOString(),
    });
  }
}
