import { z } from 'zod';

const fieldsSchema = z.object({
  scopeId: z.string().min(1, 'Choose the circle that will help.'),
  patientId: z.string().min(1, 'Choose who it’s for.'),
  title: z
    .string()
    .trim()
    .min(1, 'Say what the appointment is.')
    .max(120, 'Use up to 120 characters.'),
  appointmentAt: z.string(),
  pickupAt: z.string(),
  pickupText: z.string().trim().max(200, 'Use up to 200 characters.'),
  candidateIds: z.array(z.string()),
  /** Claims the ride for the user as it is created. */
  isDriving: z.boolean(),
});

export type ShuttleValues = z.infer<typeof fieldsSchema>;

/** `saved` holds the stored times, which stay valid after they have passed. */
export function createShuttleSchema(
  now: Date,
  saved?: Pick<ShuttleValues, 'appointmentAt' | 'pickupAt'>,
): z.ZodType<ShuttleValues, ShuttleValues> {
  const isValidTime = (values: ShuttleValues, field: 'appointmentAt' | 'pickupAt'): boolean =>
    values[field] === saved?.[field] || new Date(values[field]) > now;
  const error = 'Choose a time that’s still ahead.';
  return fieldsSchema
    .refine(({ isDriving, candidateIds }) => isDriving || candidateIds.length > 0, {
      path: ['candidateIds'],
      error: 'Choose someone who could drive.',
    })
    .refine((values) => isValidTime(values, 'appointmentAt'), { path: ['appointmentAt'], error })
    .refine((values) => isValidTime(values, 'pickupAt'), { path: ['pickupAt'], error })
    .refine(({ pickupAt, appointmentAt }) => Date.parse(pickupAt) <= Date.parse(appointmentAt), {
      path: ['pickupAt'],
      error: 'The pickup needs to be before the appointment.',
    });
}
