import type { Schemas } from '@/lib/api/types';

export type Tone = Schemas['Tone'];

/** The server words every other nudge. Its first attempt has the same text as this one. */
export const DUE_SENTENCES: Record<Tone, string> = {
  gentle: 'Good moment for this?',
  firm: 'This is due now.',
};

/** These stay true if the step count has changed since the last read. */
export const FITNESS_SENTENCES: Record<Tone, string> = {
  gentle: 'Good moment to move a little?',
  firm: 'Time to move. Do it or snooze it.',
};

export function formatSummaryTitle(nudgeCount: number, tone: Tone): string {
  return tone === 'gentle'
    ? `${nudgeCount} things, when you’re ready`
    : `${nudgeCount} things to check now`;
}
