import { SOURCE_COLORS } from '@/constants/theme';
import type { Row } from '@/lib/sync/entities';

export type Source = Row<'calendarSource'>;
export type SourceIcon = Source['icon'];

export const SOURCE_ICONS = {
  calendar: { name: 'calendar-outline', label: 'Calendar' },
  school: { name: 'school-outline', label: 'School' },
  sports: { name: 'football-outline', label: 'Sports' },
  home: { name: 'home-outline', label: 'Home' },
  work: { name: 'briefcase-outline', label: 'Work' },
  phone: { name: 'phone-portrait-outline', label: 'Phone' },
} as const satisfies Record<SourceIcon, { name: string; label: string }>;

/** In the order of `SOURCE_COLORS`. */
export const SOURCE_COLOR_LABELS = [
  'Blue',
  'Green',
  'Purple',
  'Pink',
  'Orange',
  'Teal',
  'Brown',
  'Gray',
];

export const MAX_LABEL_LENGTH = 40;

const ICON_PATTERNS: [SourceIcon, RegExp][] = [
  ['sports', /\b(soccer|\w+ball|hockey|swim\w*|tennis|league|team|fc|u\d+)\b/i],
  ['school', /\b(\w*school|academy|elementary|college|class|pta)\b/i],
  ['work', /\b(work|office|shifts?)\b/i],
  ['home', /\b(home|family)\b/i],
];

export function suggestIcon(label: string): SourceIcon {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'calendar';
}

/** Returns the first of the colors that occur least often in `usedColors`. */
export function suggestColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((used) => used === color).length;
  return SOURCE_COLORS.reduce<string>(
    (best, color) => (countUses(color) < countUses(best) ? color : best),
    SOURCE_COLORS[0],
  );
}

/** Shortens a calendar's own name to a valid label. */
export function suggestLabel(name: string | null): string {
  return [...(name ?? '').trim()].slice(0, MAX_LABEL_LENGTH).join('').trim() || 'Calendar';
}
