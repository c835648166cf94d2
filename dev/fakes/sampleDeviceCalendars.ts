import { addDays, addMinutes, format, set } from 'date-fns';

import type {
  DeviceCalendar,
  DeviceOccurrence,
} from '@/services/deviceCalendar/DeviceCalendarService';

export interface FakeDeviceCalendar extends DeviceCalendar {
  occurrences: DeviceOccurrence[];
}

interface TimedSample {
  title: string;
  dayOffset: number;
  hours: number;
  minutes?: number;
  durationMinutes: number;
  location?: string;
}

const WORK_SAMPLES: TimedSample[] = [
  { title: 'Design review', dayOffset: 0, hours: 11, durationMinutes: 60, location: 'Room 4B' },
  { title: 'Team planning', dayOffset: 1, hours: 9, durationMinutes: 60 },
  { title: 'Lunch with Priya', dayOffset: 3, hours: 12, minutes: 30, durationMinutes: 60 },
  { title: 'Quarterly review', dayOffset: 9, hours: 14, durationMinutes: 120 },
];

const PERSONAL_SAMPLES: TimedSample[] = [
  { title: 'Haircut', dayOffset: 2, hours: 17, minutes: 30, durationMinutes: 45 },
  { title: 'Book club', dayOffset: 5, hours: 19, durationMinutes: 90, location: 'Maple Library' },
];

function createTimedOccurrence(today: Date, sample: TimedSample): DeviceOccurrence {
  const { title, dayOffset, hours, minutes = 0, durationMinutes, location = null } = sample;
  const start = set(addDays(today, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 });
  return {
    seriesKey: title,
    originalStart: null,
    title,
    location,
    start: start.toISOString(),
    end: addMinutes(start, durationMinutes).toISOString(),
    allDay: false,
  };
}

export function createSampleDeviceCalendars(today: Date): FakeDeviceCalendar[] {
  const trip: DeviceOccurrence = {
    seriesKey: 'Camping trip',
    originalStart: null,
    title: 'Camping trip',
    location: 'Pine Lake',
    start: format(addDays(today, 19), 'yyyy-MM-dd'),
    end: format(addDays(today, 22), 'yyyy-MM-dd'),
    allDay: true,
  };
  return [
    {
      id: 'work',
      title: 'Work',
      accountName: 'Exchange',
      occurrences: WORK_SAMPLES.map((sample) => createTimedOccurrence(today, sample)),
    },
    {
      id: 'personal',
      title: 'Personal',
      accountName: 'iCloud',
      occurrences: [
        ...PERSONAL_SAMPLES.map((sample) => createTimedOccurrence(today, sample)),
        trip,
      ],
    },
  ];
}
