import { buildEvent, buildSource } from '@/features/calendars/agenda/testSupport/factories';
import { buildRefill, RUTH } from '@/features/care/testSupport/factories';
import { buildRide } from '@/features/carpools/testSupport/buildRide';
import { buildChecklist, buildItem } from '@/features/checklists/testSupport/factories';
import {
  buildCircle,
  buildInvite,
  buildReceivedInvite,
} from '@/features/people/testSupport/factories';
import { buildPaidProfile } from '@/features/plans/testSupport/factories';
import { buildTask, toInstant } from '@/features/tasks/testSupport/buildTask';
import type { Schemas } from '@/lib/api/types';
import type { Row } from '@/lib/sync/entities';
import { USER_ID } from '@/test-support/factories';

const OWNED = { scopeId: USER_ID, ownerId: USER_ID };

function buildMember(
  personId: string,
  name: string,
  role: 'owner' | 'member',
): Row<'circleMember'> {
  return {
    ...RUTH,
    id: `${personId}-member`,
    personId,
    userId: personId,
    guardianId: null,
    name,
    kind: 'account',
    role,
  };
}

const carpoolFields = { organizerId: USER_ID, riderIds: ['ruth'], candidateIds: [USER_ID, 'sam'] };
const rides = [
  buildRide(6, { id: 'leg' }, { ...carpoolFields, id: 'carpool' }),
  buildRide(
    30,
    {},
    { ...carpoolFields, id: 'shuttle', kind: 'shuttle', title: 'Cardiology', seriesId: null },
  ),
];

/** One row or more for every route that takes an id. */
export const HOUSEHOLD_ROWS: Schemas['SyncRows'] = {
  user: [buildPaidProfile()],
  circle: [buildCircle({ ownerId: USER_ID, isHousehold: true })],
  circleMember: [buildMember(USER_ID, 'Dana', 'owner'), buildMember('sam', 'Sam', 'member'), RUTH],
  invite: [buildInvite()],
  receivedInvite: [buildReceivedInvite({ scopeId: USER_ID, circleId: 'swim-team' })],
  calendarSource: [
    buildSource(),
    buildSource({ id: 'manual', type: 'manual', label: 'Added by me' }),
  ],
  calendarConnection: [
    {
      id: 'school',
      scopeId: USER_ID,
      url: 'https://school.example/calendar.ics',
      installationId: null,
      deviceCalendarId: null,
      deviceCalendarTitle: null,
      deviceAccountName: null,
      feedDigest: null,
      occurrenceDigest: null,
    },
  ],
  event: [
    buildEvent('Assembly', '14:00', '15:00'),
    buildEvent('Dentist', '14:30', '15:30', { id: 'event', sourceId: 'manual' }),
  ],
  task: [buildTask({ ...OWNED, id: 'task', dueAt: toInstant('2027-03-09T09:00') })],
  checklist: [buildChecklist()],
  checklistItem: [buildItem()],
  carpool: rides.map(({ carpool }) => carpool),
  leg: rides.map(({ leg }) => leg),
  careShuttle: [
    {
      id: 'shuttle',
      scopeId: 'circle',
      legId: 'leg-30',
      patientId: 'ruth',
      candidateIds: [USER_ID, 'sam'],
      title: 'Cardiology',
      appointmentAt: toInstant('2027-03-10T16:41'),
      pickupAt: toInstant('2027-03-10T15:41'),
      pickupText: '',
      isCancelled: false,
    },
  ],
  medicationRefill: [buildRefill()],
};
