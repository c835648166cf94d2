import type { Href } from 'expo-router';

/** A claimed or confirmed leg, as the time that it takes from its driver. Times are in milliseconds. */
export interface Drive {
  legId: string;
  carpoolId: string;
  driverId: string;
  startTime: number;
  endTime: number;
  /** The carpool's copy of its event. The driver may have the same event under another id. */
  event: { id: string | null; title: string; startTime: number };
  pickupText: string;
  href: Href;
}
