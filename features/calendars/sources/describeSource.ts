import { findPeople, getPersonLabel, type People } from '@/features/people/people';
import type { Row } from '@/lib/sync/entities';
import { formatPastTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import type { Source } from './sourceAppearance';

export interface SourceContext {
  userId: string;
  people: People;
  /** The circle that the source is shared with. */
  circle: Row<'circle'> | undefined;
  /** True for the user's device source that another installation refreshes. */
  isOnOtherPhone: boolean;
  importProgress: number | undefined;
  now: Date;
}

/** The one line under a source's label. */
export function describeSource(source: Source, context: SourceContext): string {
  const { userId, people, circle } = context;
  const syncText = describeSync(source, context);
  if (source.type === 'manual') {
    if (!circle) return 'Events you add here';
    return `Shared with ${circle.isHousehold ? 'your household' : circle.name}`;
  }
  if (source.ownerId !== userId) {
    return joinDetails(
      `From ${people.get(source.ownerId)?.name ?? 'your circle'}`,
      uncapitalize(syncText),
    );
  }
  if (source.type === 'device') {
    const phoneText = context.isOnOtherPhone ? 'Other phone' : 'On this phone';
    return joinDetails(phoneText, uncapitalize(syncText));
  }
  const sourcePeople = findPeople(people, source.personIds);
  const hasOtherPeople = sourcePeople.some((person) => !person.isMe);
  return joinDetails(syncText, hasOtherPeople && sourcePeople.map(getPersonLabel).join(', '));
}

export function describeSync(
  { status, lastSyncAt }: Source,
  { importProgress, now }: Pick<SourceContext, 'importProgress' | 'now'>,
): string {
  if (status === 'paused') return 'Paused';
  if (importProgress !== undefined) {
    return importProgress > 0 && importProgress < 1
      ? `Syncing ${Math.round(importProgress * 100)}%`
      : 'Syncing';
  }
  if (lastSyncAt === null) return 'Not synced yet';
  const time = formatPastTime(new Date(lastSyncAt), now);
  return status === 'error' ? `Last synced ${time}` : `Synced ${time}`;
}

function uncapitalize(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
