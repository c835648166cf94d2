import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Button, ChoiceChips, Field, Section } from '@/components/ui';

interface StoreChoiceProps<State, Key extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Key;
  values: State[Key][];
}

/** Chips that set one field of a fake's store. */
function StoreChoice<State, Key extends keyof State>({
  label,
  store,
  field,
  values,
}: StoreChoiceProps<State, Key>): ReactElement {
  return (
    <Field label={label}>
      <ChoiceChips
        label={label}
        options={values.map((value) => ({ value, label: String(value) }))}
        value={useStore(store)[field]}
        onChange={(value) => {
          store.setState((state) => ({ ...state, [field]: value }));
          window.porchlightDev.simulateForeground();
        }}
      />
    </Field>
  );
}

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

export function DeviceSection(): ReactElement {
  const controls = window.porchlightDev;
  const { network, push, deviceCalendar, health, billing, backgroundTask } = controls.services;
  const storeEvents = {
    'Cancel the plan': billing.simulateCancel,
    'Let the plan lapse': billing.simulateLapse,
    'Renew the plan': billing.simulateRenewal,
  };

  return (
    <Section title="Phone">
      <StoreChoice
        label="Connected"
        store={network.store}
        field="isConnected"
        values={[true, false]}
      />
      <StoreChoice
        label="Notifications"
        store={push.store}
        field="permission"
        values={[...PERMISSIONS]}
      />
      <StoreChoice
        label="Calendar access"
        store={deviceCalendar.store}
        field="permission"
        values={[...PERMISSIONS]}
      />
      <StoreChoice
        label="Health access"
        store={health.store}
        field="permission"
        values={[...PERMISSIONS]}
      />
      <StoreChoice
        label="Steps today"
        store={health.store}
        field="steps"
        values={[null, 2350, 6200]}
      />
      <StoreChoice
        label="Next purchase"
        store={billing.store}
        field="purchaseOutcome"
        values={['purchased', 'pending', 'cancelled', 'refused', 'unavailable']}
      />
      {Object.entries(storeEvents).map(([label, simulateEvent]) => (
        <Button
          key={label}
          variant="secondary"
          label={label}
          onPress={() => {
            simulateEvent();
            controls.simulateForeground();
          }}
        />
      ))}
      <Button
        variant="secondary"
        label="Run the background task"
        onPress={() => backgroundTask.runNow()}
      />
    </Section>
  );
}
