import { z } from 'zod';

import { getDeparture, getOffsetMinutes, type EventTimes } from './departures';
import { listLegDirections, type Leg } from '../rides';

const MAX_PICKUP_LENGTH = 200;
const MAX_OFFSET_HOURS = 48;

const legSchema = z.object({ departAt: z.date(), pickupText: z.string().trim() });

const rideSchema = z.object({
  scopeId: z.string().min(1, 'Choose the circle that shares this ride.'),
  riderIds: z.array(z.string()).min(1, 'Choose at least one rider.'),
  candidateIds: z.array(z.string()).min(1, 'Choose someone who could drive.'),
  direction: z.enum(['to', 'from', 'both']),
  to: legSchema,
  from: legSchema,
});

/** What the create and edit forms have in common. `scopeId` is empty until a circle is chosen. */
export type RideValues = z.infer<typeof rideSchema>;

export function getDefaultLegValues(times: EventTimes): Pick<RideValues, 'to' | 'from'> {
  return {
    to: { departAt: getDeparture(times, 'to'), pickupText: '' },
    from: { departAt: getDeparture(times, 'from'), pickupText: '' },
  };
}

/** `isPast` tells whether a departure must be refused for having passed. */
export function createRideSchema(
  times: EventTimes,
  isPast: (direction: Leg['direction'], departAt: Date) => boolean,
): typeof rideSchema {
  function findDepartureError(values: RideValues, direction: Leg['direction']): string | null {
    const { departAt } = values[direction];
    if (isPast(direction, departAt)) return 'That time has already passed. Choose a later one.';
    if (Math.abs(getOffsetMinutes(times, direction, departAt)) > MAX_OFFSET_HOURS * 60) {
      return `Choose a time within ${MAX_OFFSET_HOURS} hours of the event.`;
    }
    if (direction === 'to' && departAt > new Date(times.endAt)) {
      return 'That’s after the event ends. Choose an earlier time.';
    }
    if (direction === 'from' && values.direction === 'both' && departAt <= values.to.departAt) {
      return 'The ride home leaves after the ride there.';
    }
    return null;
  }

  return rideSchema.superRefine((values, context) => {
    for (const direction of listLegDirections(values.direction)) {
      const message = findDepartureError(values, direction);
      if (message) context.addIssue({ code: 'custom', path: [direction, 'departAt'], message });
      if (values[direction].pickupText.length > MAX_PICKUP_LENGTH) {
        context.addIssue({
          code: 'custom',
          path: [direction, 'pickupText'],
          message: `Keep it to ${MAX_PICKUP_LENGTH} characters.`,
        });
      }
    }
  });
}
