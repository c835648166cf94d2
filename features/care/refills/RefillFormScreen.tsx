import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { MissingScreen } from '@/components/ui';
import { buildTrackedPersonCreation } from '@/features/people/circleEdits';
import { useNow } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { buildCreate, buildUpdate, type Edit } from '@/lib/sync/edits';
import { useRow, useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { formatIsoDate } from '@/utils/formatDate';
import { generateId } from '@/utils/generateId';

import { CareForm } from '../CareForm';
import { EntitlementGate } from '../EntitlementGate';
import { pickChangedValues } from '../pickChangedValues';
import { findMissingTrackedPerson } from './findMissingTrackedPerson';
import type { Refill } from './refill';
import { MedicationFields, SharingFields, SupplyFields } from './RefillFields';
import { createRefillSchema, type RefillValues } from './refillSchema';

const DEFAULT_SUPPLY_DAYS = 30;
const DEFAULT_LEAD_DAYS = 7;

export function NewRefillScreen(): ReactElement {
  return (
    <EntitlementGate>
      <RefillForm />
    </EntitlementGate>
  );
}

export function EditRefillScreen(): ReactElement {
  const refill = useRow('medicationRefill', useLocalSearchParams<{ id: string }>().id);
  if (!refill) return <MissingScreen noun="refill" />;
  return (
    <EntitlementGate>
      <RefillForm refill={refill} />
    </EntitlementGate>
  );
}

function RefillForm({ refill }: { refill?: Refill }): ReactElement {
  const { sync, userId } = useSession();
  const now = useNow();
  const params = useLocalSearchParams<{ personId?: string }>();
  const members = useRows('circleMember');
  const [initialValues] = useState<RefillValues>({
    name: refill?.name ?? '',
    personId: refill?.personId ?? params.personId ?? '',
    pharmacyNote: refill?.pharmacyNote ?? '',
    lastFilledAt: refill?.lastFilledAt ?? formatIsoDate(now),
    supplyDays: refill?.supplyDays ?? DEFAULT_SUPPLY_DAYS,
    leadDays: refill?.leadDays ?? DEFAULT_LEAD_DAYS,
    scopeId: refill?.scopeId ?? userId,
    assigneeId: refill?.assigneeId ?? null,
  });
  const form = useForm({
    resolver: zodResolver(createRefillSchema({ userId, members, now })),
    mode: 'onChange',
    defaultValues: {
      ...initialValues,
      supplyDays: String(initialValues.supplyDays),
      leadDays: String(initialValues.leadDays),
    },
  });

  function buildMemberEdits({ scopeId, personId }: RefillValues): Edit[] {
    const member = scopeId !== userId && findMissingTrackedPerson(members, scopeId, personId);
    if (!member) return [];
    return [buildTrackedPersonCreation(scopeId, { ...member, id: personId }, userId, now)];
  }

  function buildRefillEdit(values: RefillValues): Edit {
    if (!refill) {
      const serverFields = { ownerId: userId, orderedAt: null, snoozedUntil: null };
      return buildCreate('medicationRefill', generateId(), values, serverFields);
    }
    const changes = pickChangedValues(initialValues, values);
    // A new fill date completes the order that was open.
    const completion =
      changes.lastFilledAt && changes.lastFilledAt > refill.lastFilledAt
        ? { orderedAt: null, snoozedUntil: null }
        : {};
    return buildUpdate('medicationRefill', refill.id, { ...changes, ...completion });
  }

  async function saveRefill(values: RefillValues): Promise<null> {
    await sync.enqueue(...buildMemberEdits(values), buildRefillEdit(values));
    if (!refill) showToast({ message: 'Added to Care.' });
    return null;
  }

  return (
    <CareForm
      form={form}
      singleScreenTitle={refill && 'Edit refill'}
      submitLabel={refill ? 'Save' : 'Add refill'}
      onSave={saveRefill}
      steps={[
        {
          title: 'Which medication?',
          fieldNames: ['name', 'personId', 'pharmacyNote'],
          content: <MedicationFields control={form.control} />,
        },
        {
          title: 'How long does it last?',
          subtitle: 'It’s usually on the label.',
          fieldNames: ['lastFilledAt', 'supplyDays', 'leadDays'],
          content: <SupplyFields control={form.control} />,
        },
        {
          title: 'Who’s helping?',
          subtitle: 'Share it, and others can help.',
          fieldNames: ['scopeId', 'assigneeId'],
          content: (
            <SharingFields control={form.control} canMove={!refill || refill.ownerId === userId} />
          ),
        },
      ]}
    />
  );
}
