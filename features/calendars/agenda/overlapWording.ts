import { findPeople, getPersonLabel, type People } from '@/features/people/people';
import { formatList } from '@/utils/text';

import type { Overlap } from './overlaps';

/** `Leo has two things` */
export function formatOverlapTitle({ personIds }: Overlap, people: People): string {
  const affectedPeople = findPeople(people, personIds);
  const [firstPerson] = affectedPeople;
  if (!firstPerson) return 'Two things at once';
  const verb = affectedPeople.length === 1 && !firstPerson.isMe ? 'has' : 'have';
  const ownFirst = affectedPeople.sort((first, second) => Number(second.isMe) - Number(first.isMe));
  return `${formatList(ownFirst.map(getPersonLabel))} ${verb} two things`;
}
