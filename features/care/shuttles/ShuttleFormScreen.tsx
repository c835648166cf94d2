import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, setHours, startOfDay, subMinutes } from 'date-fns';
import { useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MissingScreen } from '@/components/ui';
import { claimLeg } from '@/features/carpools/legs/answerLeg';
import { findPeople } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useProfile, useRow } from '@/lib/sync/hooks';
import type { SyncEngine } from '@/lib/sync/SyncEngine';
import { generateId } from '@/utils/generateId';

import { CareForm } from '../CareForm';
import { EntitlementGate } from '../EntitlementGate';
import { pickChangedValues } from '../pickChangedValues';
import { getCircleValues } from './getCircleValues';
import { buildShuttleCreate, buildShuttleUpdate, type Shuttle } from './shuttleEdits';
import { AppointmentFields, RideFields } from './ShuttleFields';
import { createShuttleSchema, type ShuttleValues } from './shuttleSchema';

const DEFAULT_APPOINTMENT_HOUR = 10;
const DEFAULT_TRAVEL_MINUTES = 45;

export function NewShuttleScreen(): ReactElement {
  return (
    <EntitlementGate>
      <ShuttleForm />
    </EntitlementGate>
  );
}

export function EditShuttleScreen(): ReactElement {
  const shuttle = useRow('careShuttle', useLocalSearchParams<{ id: string }>().id);
  if (!shuttle) return <MissingScreen noun="shuttle" />;
  return (
    <EntitlementGate>
      <ShuttleForm shuttle={shuttle} />
    </EntitlementGate>
  );
}

/** The person and the circle that the Care tab was showing. */
type ShuttleParams = { personId?: string; circleId?: string };

/** Without `circleId` it preselects only a sole circle, because that decides who reads the record. */
function getDefaultValues(sync: SyncEngine, params: ShuttleParams, now: Date): ShuttleValues {
  const [firstCircle, ...otherCircles] = sync.getRows('circle');
  const scopeId = params.circleId ?? (otherCircles.length === 0 ? firstCircle?.id : '') ?? '';
  const appointmentAt = setHours(startOfDay(addDays(now, 1)), DEFAULT_APPOINTMENT_HOUR);
  return {
    ...getCircleValues(sync.getRows('circleMember'), scopeId, params.personId ?? ''),
    title: '',
    appointmentAt: appointmentAt.toISOString(),
    pickupAt: subMinutes(appointmentAt, DEFAULT_TRAVEL_MINUTES).toISOString(),
    pickupText: '',
    isDriving: false,
  };
}

function ShuttleForm({ shuttle }: { shuttle?: Shuttle }): ReactElement {
  const session = useSession();
  const { sync } = session;
  const profile = useProfile();
  const now = useNow();
  const people = usePeople();
  const params = useLocalSearchParams<ShuttleParams>();
  const [initialValues] = useState<ShuttleValues>(() =>
    shuttle ? { ...shuttle, isDriving: false } : getDefaultValues(sync, params, now),
  );
  const form = useForm({
    resolver: zodResolver(createShuttleSchema(now, shuttle && initialValues)),
    mode: 'onChange',
    defaultValues: initialValues,
  });

  async function createShuttle({ isDriving, ...values }: ShuttleValues): Promise<Href | null> {
    const created = { ...values, id: generateId(), legId: generateId(), isCancelled: false };
    if (isDriving) created.candidateIds = [profile.id];
    await sync.enqueue(buildShuttleCreate(created, profile));
    const leg = sync.getTable('leg').get(created.legId);
    if (isDriving && leg) await claimLeg(session, leg);
    // A guest is asked only once they have the link that the shuttle's screen sends.
    const hasGuest = findPeople(people, created.candidateIds).some((each) => !each.hasAccount);
    return hasGuest ? `/shuttles/${created.id}` : null;
  }

  async function saveShuttle(values: ShuttleValues): Promise<Href | null> {
    if (!shuttle) return createShuttle(values);
    await sync.enqueue(buildShuttleUpdate(shuttle, pickChangedValues(initialValues, values)));
    return null;
  }

  return (
    <CareForm
      form={form}
      singleScreenTitle={shuttle && 'Edit shuttle'}
      submitLabel={shuttle ? 'Save' : 'Add shuttle'}
      onSave={saveShuttle}
      steps={[
        {
          title: 'Which appointment?',
          fieldNames: ['title', 'appointmentAt', 'scopeId', 'patientId'],
          content: <AppointmentFields form={form} isNew={!shuttle} />,
        },
        {
          title: 'And the ride?',
          fieldNames: ['pickupAt', 'pickupText', 'candidateIds'],
          content: <RideFields form={form} isNew={!shuttle} />,
        },
      ]}
    />
  );
}
