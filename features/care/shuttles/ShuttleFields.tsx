import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { DateTimeField, FormTextField, OptionCard, SelectField } from '@/components/ui';
import { formatPeople } from '@/features/people/circles';
import { PersonPickerSheet } from '@/features/people/PersonPickerSheet';
import { SharingField } from '@/features/people/SharingField';
import { useCirclePeople } from '@/features/people/useCircles';
import { useSync } from '@/lib/sync/hooks';

import { PersonField } from '../PersonField';
import { getCircleValues } from './getCircleValues';
import type { ShuttleValues } from './shuttleSchema';

interface FieldsProps {
  form: UseFormReturn<ShuttleValues, unknown, ShuttleValues>;
  isNew: boolean;
}

export function AppointmentFields({ form, isNew }: FieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const sync = useSync();
  const scope = useController({ control, name: 'scopeId' });
  const patient = useController({ control, name: 'patientId' });
  const appointment = useController({ control, name: 'appointmentAt' });

  function changeCircle(circleId: string): void {
    if (circleId === scope.field.value) return;
    scope.field.onChange(circleId);
    const values = getCircleValues(sync.getRows('circleMember'), circleId, patient.field.value);
    setValue('patientId', values.patientId);
    setValue('candidateIds', values.candidateIds);
  }

  function changePatient(patientId: string): void {
    patient.field.onChange(patientId);
    const candidateIds = getValues('candidateIds').filter((id) => id !== patientId);
    setValue('candidateIds', candidateIds);
  }

  function moveAppointment(appointmentAt: Date): void {
    const travelTimeMs = Date.parse(appointment.field.value) - Date.parse(getValues('pickupAt'));
    setValue('pickupAt', new Date(appointmentAt.getTime() - travelTimeMs).toISOString());
    appointment.field.onChange(appointmentAt.toISOString());
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Appointment"
        placeholder="Cardiology, dentist, physio"
        returnKeyType="done"
      />
      <DateTimeField
        mode="datetime"
        label="Starts"
        value={new Date(appointment.field.value)}
        onChange={moveAppointment}
        error={appointment.fieldState.error?.message}
      />
      {isNew && (
        <SharingField
          label="Who helps"
          canBePrivate={false}
          scopeId={scope.field.value || null}
          onChange={changeCircle}
          error={scope.fieldState.error?.message}
        />
      )}
      {scope.field.value !== '' && (
        <PersonField
          scopeId={scope.field.value}
          personId={patient.field.value}
          onChange={changePatient}
          error={patient.fieldState.error?.message}
        />
      )}
    </>
  );
}

export function RideFields({ form: { control }, isNew }: FieldsProps): ReactElement {
  const scopeId = useWatch({ control, name: 'scopeId' });
  const patientId = useWatch({ control, name: 'patientId' });
  const pickup = useController({ control, name: 'pickupAt' });
  const { field: isDriving } = useController({ control, name: 'isDriving' });
  const candidates = useController({ control, name: 'candidateIds' });
  const candidatePeople = useCirclePeople(scopeId).filter(({ id }) =>
    candidates.field.value.includes(id),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <DateTimeField
        mode="datetime"
        label="Pickup"
        value={new Date(pickup.field.value)}
        onChange={(pickupAt) => pickup.field.onChange(pickupAt.toISOString())}
        error={pickup.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="pickupText"
        label="Pickup place"
        placeholder="Optional: front door, lobby"
        hint="Drivers see this, so add the destination too."
        returnKeyType="done"
      />
      {isNew && (
        <View role="radiogroup" aria-label="Driver" className="gap-2.5">
          <OptionCard
            icon="people-outline"
            title="Ask for a driver"
            description="The first to say yes drives."
            isSelected={!isDriving.value}
            onPress={() => isDriving.onChange(false)}
          />
          <OptionCard
            icon="car-outline"
            title="I’ll drive"
            description="Nobody else is asked."
            isSelected={isDriving.value}
            onPress={() => isDriving.onChange(true)}
          />
        </View>
      )}
      {!isDriving.value && (
        <SelectField
          label="Who could drive"
          value={candidatePeople.length > 0 ? formatPeople(candidatePeople) : null}
          error={candidates.fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PersonPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Who could drive?"
        subtitle="Add a neighbor or a friend, and they can answer from a link."
        mode="multiple"
        isEligible={({ id }) => id !== patientId}
        scopeId={scopeId}
        selectedIds={candidates.field.value}
        onChange={candidates.field.onChange}
      />
    </>
  );
}
