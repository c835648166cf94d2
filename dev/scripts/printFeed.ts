/**
 * Usage: tsx dev/scripts/printFeed.ts FILE WINDOW_START WINDOW_END TIME_ZONE
 *
 * Prints the name and the occurrences that the app reads from a saved feed.
 */
import { readFileSync } from 'node:fs';

import { expandCalendar } from '../../features/calendars/ics/expandCalendar';
import { readCalendarName } from '../../features/calendars/ics/readCalendarName';

async function printFeed([filePath, windowStart, windowEnd, timeZone]: string[]): Promise<void> {
  if (!filePath || !windowStart || !windowEnd || !timeZone) {
    throw new Error('Usage: printFeed.ts FILE WINDOW_START WINDOW_END TIME_ZONE');
  }
  const text = readFileSync(filePath, 'utf8');
  const occurrences = await expandCalendar(text, {
    windowStart: new Date(windowStart),
    windowEnd: new Date(windowEnd),
    timeZone,
  });
  console.log(JSON.stringify({ name: readCalendarName(text), occurrences }, null, 2));
}

printFeed(process.argv.slice(2)).catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
