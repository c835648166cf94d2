import type { ReactElement } from 'react';

import { Button, ButtonRow, Text } from '@/components/ui';
import type { Person } from '@/features/people/people';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import type { Refill } from './refill';
import { markOrdered, markPickedUp } from './refillActions';

export function RefillStepButtons({ refill }: { refill: Refill }): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  return (
    <ButtonRow>
      {refill.orderedAt === null && (
        <Button
          size="large"
          variant="secondary"
          label="Ordered"
          onPress={() => markOrdered(sync, refill, clock.getNow())}
        />
      )}
      <Button
        size="large"
        label="Picked up"
        onPress={() => markPickedUp(sync, refill, clock.getNow())}
      />
    </ButtonRow>
  );
}

interface MessageOwnerButtonProps {
  owner: Person;
  patient: Person;
}

/** For an assignee without a plan. Like a notification, the message omits the medication. */
export function MessageOwnerButton({ owner, patient }: MessageOwnerButtonProps): ReactElement {
  const { share } = useServices();
  const subject = patient.isMe ? 'my refill' : `${patient.name}’s refill`;
  return (
    <>
      <Text variant="secondary" className="text-center">
        Taken care of it? {owner.name} can mark it for you.
      </Text>
      <Button
        size="large"
        icon="share-outline"
        label={`Tell ${owner.name}`}
        onPress={() =>
          share.shareText(`I’ve taken care of ${subject}. Could you mark it in Porchlight?`)
        }
      />
    </>
  );
}
