import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, Chip, ChoiceChips, Field, FormTextField } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';
import { generateId } from '@/utils/generateId';

import { buildCircleCreation, buildTrackedPersonCreation } from './circleEdits';
import { chooseLeastUsedColor, type Circle } from './circles';
import { nameSchema } from './nameSchema';
import type { Person } from './people';
import { useCircles } from './useCircles';
import { useOwnPerson } from './useOwnPerson';
import { usePeople, useScopePeople } from './usePeople';

const DEFAULT_HOUSEHOLD_NAME = 'Home';

const personSchema = z.object({ name: nameSchema });

interface AddPersonFormProps {
  /** A circle's id. With the user's own id the form asks, and defaults to their household. */
  scopeId: string;
  onAdded(personId: string): unknown;
}

/** Adds a tracked person, by name or from another circle. */
export function AddPersonForm({ scopeId, onAdded }: AddPersonFormProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const guardian = useOwnPerson();
  const circles = useCircles();
  const isPrivate = scopeId === guardian.id;
  const householdId = circles.find((each) => each.isHousehold)?.id ?? null;
  // Null stands for a new household.
  const [selectedCircleId, setSelectedCircleId] = useState(isPrivate ? householdId : scopeId);
  const circle = circles.find(({ id }) => id === selectedCircleId);
  const circleOptions = [
    ...(householdId ? [] : [{ value: null, label: `${DEFAULT_HOUSEHOLD_NAME} (new)` }]),
    ...circles.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const scopePeople = useScopePeople(scopeId);
  const peopleElsewhere = [...usePeople().values()].filter(
    (person) => !person.hasAccount && !scopePeople.some(({ id }) => id === person.id),
  );
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(personSchema),
    defaultValues: { name: '' },
  });

  async function addPerson(person: Pick<Person, 'id' | 'name' | 'color'>): Promise<void> {
    const now = clock.getNow();
    const circleId = circle?.id ?? generateId();
    const household = { id: circleId, name: DEFAULT_HOUSEHOLD_NAME, isHousehold: true };
    await sync.enqueue(
      ...(circle ? [] : [buildCircleCreation(household, guardian, now)]),
      buildTrackedPersonCreation(circleId, person, guardian.id, now),
    );
    await onAdded(person.id);
  }

  const submitForm = handleSubmit(async ({ name }) => {
    if (scopePeople.some((person) => person.name.toLowerCase() === name.toLowerCase())) {
      const message = `${name} is already here. For someone else, add a last initial.`;
      setError('name', { message });
      return;
    }
    await addPerson({ id: generateId(), name, color: chooseLeastUsedColor(scopePeople) }).catch(
      (error) => setError('name', { message: getUserMessage(error) }),
    );
  });

  return (
    <>
      {peopleElsewhere.length > 0 && (
        <Field label="From your other circles">
          <View className="flex-row flex-wrap gap-2">
            {peopleElsewhere.map((person) => (
              <Chip key={person.id} label={person.name} onPress={() => addPerson(person)} />
            ))}
          </View>
        </Field>
      )}
      {isPrivate && circleOptions.length > 1 && (
        <Field label="Add them to">
          <ChoiceChips
            label="Add them to"
            options={circleOptions}
            value={selectedCircleId}
            onChange={setSelectedCircleId}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="name"
        label="Their name"
        hint={`${describeDestination(circle)} They need no account, and their nudges come to you.`}
        autoFocus={peopleElsewhere.length === 0}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => formState.isSubmitting || submitForm()}
      />
      <Button
        size="large"
        label="Add person"
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

function describeDestination(circle: Circle | undefined): string {
  return circle
    ? `Everyone in ${circle.name} will see them.`
    : `This starts your household circle, ${DEFAULT_HOUSEHOLD_NAME}.`;
}
