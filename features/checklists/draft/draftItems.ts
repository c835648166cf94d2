import { addDays, addHours, min, parseISO } from 'date-fns';

import { setClockTime } from '@/features/nudges/quietHours';
import { formatCount } from '@/utils/text';

import { DEFAULT_DUE_CLOCK_TIME } from '../checklist';
import type { Occasion } from './occasion';

export interface DraftItem {
  key: string;
  text: string;
  /** Null for an item without a due date. */
  daysBefore: number | null;
  assigneeId: string | null;
  isTyped: boolean;
}

interface DraftGroup {
  daysBefore: number | null;
  items: DraftItem[];
}

const NUMBER_NAMES = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

/** Counts back from the occasion. Returns null if it has no date, or the result has passed. */
export function computeDueAt(
  { startDate, startAt }: Occasion,
  daysBefore: number | null,
  now: Date,
): Date | null {
  if (startDate === null || daysBefore === null) return null;
  const morning = setClockTime(addDays(parseISO(startDate), -daysBefore), DEFAULT_DUE_CLOCK_TIME);
  const dueAt = startAt ? min([morning, addHours(parseISO(startAt), -1)]) : morning;
  return dueAt > now ? dueAt : null;
}

/** Groups `items` by lead time, earliest first. Those whose time has passed join the undated. */
export function groupDraftItems(items: DraftItem[], occasion: Occasion, now: Date): DraftGroup[] {
  const groups = new Map<number | null, DraftItem[]>();
  for (const item of items) {
    const hasPassed = occasion.startDate !== null && !computeDueAt(occasion, item.daysBefore, now);
    const daysBefore = hasPassed ? null : item.daysBefore;
    groups.set(daysBefore, [...(groups.get(daysBefore) ?? []), item]);
  }
  return [...groups]
    .map(([daysBefore, groupItems]) => ({ daysBefore, items: groupItems }))
    .sort((first, second) => (second.daysBefore ?? Infinity) - (first.daysBefore ?? Infinity));
}

function splitLeadTime(daysBefore: number): [count: number, unit: string] {
  return daysBefore % 7 === 0 ? [daysBefore / 7, 'week'] : [daysBefore, 'day'];
}

/** `Two weeks before`, for a heading. */
export function formatLeadTime(daysBefore: number | null): string {
  if (daysBefore === null) return 'When you can';
  if (daysBefore === 0) return 'On the day';
  if (daysBefore === 1) return 'The day before';
  const [count, unit] = splitLeadTime(daysBefore);
  return `${NUMBER_NAMES[count - 1] ?? count} ${unit}${count === 1 ? '' : 's'} before`;
}

/** `2 weeks`, for a chip. */
export function formatShortLeadTime(daysBefore: number | null): string {
  if (daysBefore === null) return 'No date';
  return daysBefore === 0 ? 'Same day' : formatCount(...splitLeadTime(daysBefore));
}
