import { useState, type ReactElement } from 'react';

import { ActionCard, Button, Sheet, type SheetProps } from '@/components/ui';
import { useRow } from '@/lib/sync/hooks';

import { AddPersonForm } from './AddPersonForm';
import { formatCircleSize, type Circle } from './circles';
import { InviteCode } from './InviteCode';
import { InviteForm } from './InviteForm';
import type { Invite } from './invites';
import { useScopePeople } from './usePeople';

type Step = { name: 'form' } | { name: 'code'; invite: Invite } | { name: 'trackedPerson' };

interface InviteSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  circleId: string;
}

export function InviteSheet({ circleId, isOpen, onClose }: InviteSheetProps): ReactElement | null {
  const circle = useRow('circle', circleId);
  const people = useScopePeople(circleId);
  if (!circle) return null;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={`Invite to ${circle.name}`}
      subtitle={
        circle.isHousehold
          ? `${formatCircleSize(circle, people)} taken`
          : 'They’ll see what’s shared with this circle, and nothing else'
      }
    >
      <InviteSteps circle={circle} onClose={onClose} />
    </Sheet>
  );
}

function InviteSteps({ circle, onClose }: { circle: Circle; onClose(): void }): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'form' });
  const syncedInvite = useRow('invite', step.name === 'code' ? step.invite.id : null);
  const showForm = (): void => setStep({ name: 'form' });

  switch (step.name) {
    case 'form':
      return (
        <>
          <InviteForm
            circleId={circle.id}
            onCreated={(invite) => setStep({ name: 'code', invite })}
          />
          <ActionCard
            icon="happy-outline"
            tint="yellow"
            title="Add someone by name"
            description={
              circle.isHousehold
                ? 'A child or a parent without an account takes no seat.'
                : 'For a child or a parent without an account.'
            }
            onPress={() => setStep({ name: 'trackedPerson' })}
          />
        </>
      );
    case 'code':
      return (
        <>
          <InviteCode invite={syncedInvite ?? step.invite} circleName={circle.name} />
          <Button variant="ghost" label="Invite someone else" onPress={showForm} />
        </>
      );
    case 'trackedPerson':
      return (
        <>
          <AddPersonForm scopeId={circle.id} onAdded={onClose} />
          <Button variant="ghost" label="Back to the invite" onPress={showForm} />
        </>
      );
  }
}
