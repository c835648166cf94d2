import { isUpcoming, type Ride } from '@/features/carpools/rides';
import { describeAnswers } from '@/features/carpools/wording';
import type { People } from '@/features/people/people';

export function describeDriver(ride: Ride, people: People, userId: string, now: Date): string {
  const { status, driverId } = ride.leg;
  if (status === 'cancelled') return 'No ride needed';
  const driver = people.get(driverId ?? '');
  if (!driver) {
    if (!isUpcoming(ride, now)) return 'No driver';
    return describeAnswers(ride, people, userId) ?? 'No driver yet';
  }
  if (status === 'done') return `${driver.isMe ? 'You' : driver.name} drove`;
  return driver.isMe ? 'You’re driving' : `${driver.name} is driving`;
}
