import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createOfflineSession } from '@/test-support/createOfflineSession';
import { loadNativeStyles } from '@/test-support/loadNativeStyles';
import { renderApp } from '@/test-support/renderApp';

import { HOUSEHOLD_ROWS } from './testSupport/householdRows';

loadNativeStyles();

const ROW_IDS: Record<string, string> = {
  calendars: 'school',
  carpools: 'carpool',
  circles: 'circle',
  events: 'event',
  legs: 'leg',
  lists: 'checklist',
  people: 'ruth',
  refills: 'refill',
  shuttles: 'shuttle',
  tasks: 'task',
};
const REDIRECTS: Record<string, string> = { '/legs/leg': '/carpools/carpool' };
const FAILURE_HEADING = /That didn’t load|isn’t here/;

function convertFileToPath(fileName: string): string {
  return (
    `/${fileName}`
      .replace(/\/\(\w+\)|\.tsx$/g, '')
      .replace(/\/index$/, '')
      .replace(/(\w+)\/\[id\]/, (_, directory) => `${directory}/${ROW_IDS[directory]}`) || '/'
  );
}

const SIGNED_IN_PATHS = readdirSync('app/(app)', { encoding: 'utf8', recursive: true })
  .filter((fileName) => /(?<!_layout|onboarding)\.tsx$/.test(fileName))
  .map(convertFileToPath);

test.each([...SIGNED_IN_PATHS, '/organize?pane=lists', '/organize?pane=carpools'])(
  'a cold start at %s renders its screen from cached rows',
  async (path) => {
    const { services } = await createOfflineSession(HOUSEHOLD_ROWS);

    await renderApp(services, path);

    expect(screen).toHavePathname(REDIRECTS[path] ?? path.replace(/\?.*/, ''));
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryAllByRole('heading', { name: FAILURE_HEADING })).toHaveLength(0);
  },
);
