/** Builders for the small feeds of this directory's tests. */
import { expandCalendar, type ExpandOptions, type Occurrence } from './expandCalendar';

/** The year 2027 in New York, where DST begins on 14 March and ends on 7 November. */
export const DEFAULT_OPTIONS: ExpandOptions = {
  windowStart: new Date('2027-01-01T05:00:00Z'),
  windowEnd: new Date('2028-01-01T05:00:00Z'),
  timeZone: 'America/New_York',
};

export function buildComponent(name: string, ...lines: string[]): string {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

/** Builds an event with the UID `swim`, unless `lines` has another. */
export function buildEvent(...lines: string[]): string {
  const hasUid = lines.some((line) => line.startsWith('UID'));
  return buildComponent('VEVENT', ...(hasUid ? lines : ['UID:swim', ...lines]));
}

export function buildFeed(...components: string[]): string {
  return `${buildComponent('VCALENDAR', 'VERSION:2.0', ...components)}\r\n`;
}

export function expandComponents(
  components: string[],
  options?: Partial<ExpandOptions>,
): Promise<Occurrence[]> {
  return expandCalendar(buildFeed(...components), { ...DEFAULT_OPTIONS, ...options });
}

export async function listStarts(
  components: string[],
  options?: Partial<ExpandOptions>,
): Promise<string[]> {
  return (await expandComponents(components, options)).map(({ start }) => start);
}
