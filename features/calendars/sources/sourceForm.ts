import { z } from 'zod';

import { haveSamePeople, type Audience } from '@/features/calendars/audience';
import type { MutationValues } from '@/lib/sync/entities';

import { MAX_LABEL_LENGTH, type Source, type SourceIcon } from './sourceAppearance';

export const sourceSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, 'Give this calendar a name.')
    .refine(
      (label) => [...label].length <= MAX_LABEL_LENGTH,
      `A name can be up to ${MAX_LABEL_LENGTH} characters.`,
    ),
  color: z.string(),
  icon: z.custom<SourceIcon>(),
  audience: z.custom<Audience>(),
});

export type SourceFormValues = z.infer<typeof sourceSchema>;

export function getSourceFormValues(source: Source): SourceFormValues {
  const { label, color, icon, scopeId, personIds } = source;
  return { label, color, icon, audience: { scopeId, personIds } };
}

export function findSourceChanges(
  initial: SourceFormValues,
  { label, color, icon, audience: { scopeId, personIds } }: SourceFormValues,
): MutationValues<'calendarSource', 'update'> {
  return {
    ...(label !== initial.label && { label }),
    ...(color !== initial.color && { color }),
    ...(icon !== initial.icon && { icon }),
    ...(scopeId !== initial.audience.scopeId && { scopeId }),
    ...(!haveSamePeople(personIds, initial.audience.personIds) && { personIds }),
  };
}
