import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { DateTimeField, FormTextField, Notice, SelectField } from '@/components/ui';
import { getPersonLabel } from '@/features/people/people';
import { SharingField } from '@/features/people/SharingField';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useRow, useRows } from '@/lib/sync/hooks';
import { formatIsoDate } from '@/utils/formatDate';

import { PersonField } from '../PersonField';
import { findMissingTrackedPerson } from './findMissingTrackedPerson';
import { RefillAssigneeSheet } from './RefillAssigneeSheet';
import { describeSupply } from './refillLabels';
import { supplySchema, type RefillInput, type RefillValues } from './refillSchema';

interface FieldsProps {
  control: Control<RefillInput, unknown, RefillValues>;
}

export function MedicationFields({ control }: FieldsProps): ReactElement {
  const scopeId = useWatch({ control, name: 'scopeId' });
  const person = useController({ control, name: 'personId' });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Medication"
        placeholder="Name and strength"
        hint="Reminders name the person, never the medication."
        autoCorrect={false}
        returnKeyType="done"
      />
      <PersonField
        scopeId={scopeId}
        personId={person.field.value}
        onChange={person.field.onChange}
        error={person.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="pharmacyNote"
        label="Pharmacy note"
        placeholder="Optional: name, Rx number"
        returnKeyType="done"
      />
    </>
  );
}

export function SupplyFields({ control }: FieldsProps): ReactElement {
  const now = useNow();
  const lastFilled = useController({ control, name: 'lastFilledAt' });
  const supply = supplySchema.safeParse(useWatch({ control }));
  return (
    <>
      <DateTimeField
        mode="date"
        label="Last filled"
        value={parseISO(lastFilled.field.value)}
        onChange={(date) => lastFilled.field.onChange(formatIsoDate(date))}
        error={lastFilled.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="supplyDays"
        label="Days of supply"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="leadDays"
        label="Days of notice"
        hint="How long before it runs out you’d like the reminder."
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
      {supply.success && (
        <Notice
          tint="green"
          icon="notifications-outline"
          message={describeSupply(supply.data, now)}
        />
      )}
    </>
  );
}

export function SharingFields({
  control,
  canMove,
}: FieldsProps & { canMove: boolean }): ReactElement {
  const scope = useController({ control, name: 'scopeId' });
  const { field: assigneeField } = useController({ control, name: 'assigneeId' });
  const assignee = usePeople().get(assigneeField.value ?? '');
  const circle = useRow('circle', scope.field.value);
  const members = useRows('circleMember');
  const personId = useWatch({ control, name: 'personId' });
  const missingPerson = circle && findMissingTrackedPerson(members, circle.id, personId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeScope(scopeId: string): void {
    if (scopeId !== scope.field.value) assigneeField.onChange(null);
    scope.field.onChange(scopeId);
  }

  return (
    <>
      {canMove && (
        <SharingField
          scopeId={scope.field.value}
          onChange={changeScope}
          error={scope.fieldState.error?.message}
        />
      )}
      {missingPerson && (
        <Notice
          tint="blue"
          icon="person-add-outline"
          message={`This also adds ${missingPerson.name} to ${circle.name}.`}
        />
      )}
      {circle && (
        <SelectField
          label="Who looks after it"
          placeholder="No one in particular"
          value={assignee ? getPersonLabel(assignee) : null}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <RefillAssigneeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        scopeId={scope.field.value}
        assigneeId={assigneeField.value}
        onChange={assigneeField.onChange}
      />
    </>
  );
}
