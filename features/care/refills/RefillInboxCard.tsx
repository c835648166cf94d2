import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { InboxCard } from '@/components/InboxCard';
import { Button } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';
import { joinDetails } from '@/utils/text';

import type { Refill } from './refill';
import { markOrdered, markPickedUp } from './refillActions';
import { formatDaysLeft } from './refillLabels';

const STEPS = {
  order: { label: 'Refill due', buttonLabel: 'Ordered', complete: markOrdered },
  pickup: { label: 'To pick up', buttonLabel: 'Picked up', complete: markPickedUp },
};

interface RefillInboxCardProps {
  refill: Refill;
  canEdit: boolean;
}

export function RefillInboxCard({ refill, canEdit }: RefillInboxCardProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const person = usePeople().get(refill.personId);
  const step = refill.orderedAt === null ? STEPS.order : STEPS.pickup;
  const openRefill = (): void => router.push(`/refills/${refill.id}`);

  return (
    <InboxCard
      tint="pink"
      label={step.label}
      title={refill.name}
      detail={joinDetails(!person?.isMe && person?.name, formatDaysLeft(refill, now))}
      onPress={openRefill}
    >
      {canEdit ? (
        <Button
          variant="surface"
          icon="checkmark"
          label={step.buttonLabel}
          accessibilityLabel={`${step.buttonLabel} ${refill.name}`}
          onPress={() => step.complete(sync, refill, clock.getNow())}
        />
      ) : (
        <Button
          variant="surface"
          label="Take a look"
          accessibilityLabel={`Take a look at ${refill.name}`}
          onPress={openRefill}
        />
      )}
    </InboxCard>
  );
}
