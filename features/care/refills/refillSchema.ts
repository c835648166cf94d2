import { z } from 'zod';

import type { Row } from '@/lib/sync/entities';
import { formatIsoDate } from '@/utils/formatDate';

const MAX_SUPPLY_DAYS = 365;

function defineDayCount(minimum: number): z.ZodType<number, string> {
  const message = `Enter a whole number of days, from ${minimum} to ${MAX_SUPPLY_DAYS}.`;
  return z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .pipe(z.string().regex(/^\d+$/, message))
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(MAX_SUPPLY_DAYS, message));
}

export const supplySchema = z
  .object({ supplyDays: defineDayCount(1), leadDays: defineDayCount(0), lastFilledAt: z.string() })
  .refine(({ leadDays, supplyDays }) => leadDays < supplyDays, {
    when: ({ issues }) => issues.length === 0,
    path: ['leadDays'],
    error: 'This needs to be fewer days than the supply.',
  });

const medicationSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter the medication’s name.')
    .max(120, 'Use up to 120 characters.'),
  personId: z.string().min(1, 'Choose who it’s for.'),
  pharmacyNote: z.string().trim().max(200, 'Use up to 200 characters.'),
});

const sharingSchema = z.object({ scopeId: z.string(), assigneeId: z.string().nullable() });

const refillSchema = medicationSchema.and(supplySchema).and(sharingSchema);

export type RefillInput = z.input<typeof refillSchema>;
export type RefillValues = z.output<typeof refillSchema>;

interface RefillContext {
  userId: string;
  members: readonly Row<'circleMember'>[];
  now: Date;
}

/** Adds the rules that depend on the clock and on the user's circles. */
export function createRefillSchema({
  userId,
  members,
  now,
}: RefillContext): z.ZodType<RefillValues, RefillInput> {
  // Saving adds a tracked person to the circle. An account holder has to be invited.
  const canNamePerson = ({ scopeId, personId }: RefillValues): boolean =>
    scopeId === userId ||
    members.some(
      (member) =>
        member.personId === personId && (member.scopeId === scopeId || member.kind === 'tracked'),
    );
  return refillSchema
    .refine(({ lastFilledAt }) => lastFilledAt <= formatIsoDate(now), {
      path: ['lastFilledAt'],
      error: 'Choose today or an earlier day.',
    })
    .refine(canNamePerson, {
      path: ['scopeId'],
      error: 'The person it’s for isn’t in this circle. Invite them, or choose another.',
    });
}
