import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { StepScreen } from '@/components/ui';
import { useRow } from '@/lib/sync/hooks';

import { EventChoice } from './EventChoice';
import { NewCarpoolSteps, STEP_COUNT } from './NewCarpoolSteps';

export function NewCarpoolScreen(): ReactElement {
  const params = useLocalSearchParams<{ eventId?: string }>();
  const [eventId, setEventId] = useState(params.eventId ?? null);
  const event = useRow('event', eventId);
  if (event) {
    return <NewCarpoolSteps key={event.id} event={event} onChangeEvent={() => setEventId(null)} />;
  }

  return (
    <StepScreen
      stepIndex={0}
      stepCount={STEP_COUNT}
      onStepChange={() => undefined}
      title="Where to?"
      subtitle="Rides follow their event when it moves."
      footer={null}
    >
      <EventChoice onSelect={setEventId} />
    </StepScreen>
  );
}
