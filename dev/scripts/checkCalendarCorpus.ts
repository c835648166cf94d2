/**
 * Usage: tsx dev/scripts/checkCalendarCorpus.ts DIRECTORY
 *
 * Expands each NAME.ics under DIRECTORY and compares the result with NAME.expected.json.
 */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expandCalendar } from '../../features/calendars/ics/expandCalendar';
import { FeedError } from '../../features/calendars/ics/FeedError';

type Expectation =
  | { error: string }
  | { windowStart: string; windowEnd: string; timeZone: string; occurrences: unknown[] };

async function checkFeed(feedPath: string): Promise<void> {
  const text = readFileSync(feedPath, 'utf8');
  const expectationPath = feedPath.replace(/\.ics$/, '.expected.json');
  const expectation: Expectation = JSON.parse(readFileSync(expectationPath, 'utf8'));

  if ('error' in expectation) {
    const options = { windowStart: new Date(0), windowEnd: new Date(0), timeZone: 'UTC' };
    await assert.rejects(expandCalendar(text, options), FeedError);
    return;
  }

  const occurrences = await expandCalendar(text, {
    windowStart: new Date(expectation.windowStart),
    windowEnd: new Date(expectation.windowEnd),
    timeZone: expectation.timeZone,
  });
  assert.deepEqual(
    occurrences.map(({ uid, title, start, end, allDay }) => ({ uid, title, start, end, allDay })),
    expectation.occurrences,
  );
}

async function checkCorpus(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('Usage: checkCalendarCorpus.ts DIRECTORY');
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ics'))
    .sort();
  if (fileNames.length === 0) throw new Error(`No .ics file in directory ${directory}`);

  let failureCount = 0;
  for (const fileName of fileNames) {
    try {
      await checkFeed(path.join(directory, fileName));
    } catch (error) {
      failureCount++;
      console.error(`FAIL ${fileName}: ${error}`);
    }
  }
  console.log(`${fileNames.length - failureCount} passed, ${failureCount} failed`);
  if (failureCount > 0) process.exitCode = 1;
}

checkCorpus(process.argv[2]).catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
