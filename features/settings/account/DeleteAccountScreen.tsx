import { useState, type ReactElement } from 'react';

import {
  Button,
  IconBadge,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenTitle,
  Section,
  Sheet,
} from '@/components/ui';
import { useSession } from '@/lib/session/SessionContext';
import { useProfile, useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { formatList } from '@/utils/text';

import { CircleChoiceField } from './CircleChoiceField';
import { DeletionConfirmation } from './DeletionConfirmation';
import { ExportRow } from './ExportRow';
import { describeChoice, listOwnedCircles, type NewOwnerIds } from './ownedCircles';
import { useEndRevokedSession } from './useEndRevokedSession';

export function DeleteAccountScreen(): ReactElement {
  const { api, sync } = useSession();
  const profile = useProfile();
  const endRevokedSession = useEndRevokedSession();
  const circles = listOwnedCircles(profile.id, useRows('circle'), useRows('circleMember'));
  const sharedCircles = circles.filter((circle) => circle.candidates.length > 0);
  const unsharedCircles = circles.filter((circle) => circle.candidates.length === 0);
  const isBilledByStore = useRows('subscription').some(
    ({ source, willRenew }) => source === 'store' && willRenew,
  );

  const [newOwnerIds, setNewOwnerIds] = useState<NewOwnerIds>({});
  const [isErrorShown, setIsErrorShown] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openConfirmation(): void {
    const isComplete = sharedCircles.every((circle) => describeChoice(circle, newOwnerIds));
    setIsErrorShown(!isComplete);
    setIsSheetOpen(isComplete);
  }

  async function deleteAccount(): Promise<void> {
    // Queued edits to circles that carry on are sent first.
    await sync.synchronize();
    await api.request('post', '/account/deletion', { body: { newOwnerIds } });
    await endRevokedSession();
    showToast({ message: 'Your account is deleted.' });
  }

  return (
    <Screen
      footer={
        <Button
          size="large"
          variant="destructive"
          label="Delete my account"
          onPress={openConfirmation}
        />
      }
    >
      <ScreenTitle title="Delete account" subtitle="This can’t be undone." />
      {isBilledByStore && (
        <Notice
          tint="yellow"
          icon="card-outline"
          lead="This doesn’t cancel your plan."
          message="Cancel it in your phone’s subscriptions first, or the store keeps charging you."
        />
      )}
      {sharedCircles.length > 0 && (
        <Section title="Circles you own">
          {sharedCircles.map((circle) => (
            <CircleChoiceField
              key={circle.id}
              circle={circle}
              newOwnerIds={newOwnerIds}
              onChange={setNewOwnerIds}
              isErrorShown={isErrorShown}
            />
          ))}
        </Section>
      )}
      <Section title="What happens">
        <RowGroup>
          <ListRow
            title="Your things are deleted"
            subtitle="Your profile, the calendars you added, your own medications, and everything private."
            leading={<IconBadge icon="trash-outline" tint="pink" />}
          />
          {unsharedCircles.length > 0 && (
            <ListRow
              title={`${formatList(unsharedCircles.map((circle) => circle.name))} will go too`}
              subtitle="Nobody else there has an account."
              leading={<IconBadge icon="people-outline" tint="pink" />}
            />
          )}
          <ListRow
            title="Circles carry on without you"
            subtitle="Shared tasks, lists and refills for others stay. Rides you were driving open up again."
            leading={<IconBadge icon="car-outline" tint="orange" />}
          />
        </RowGroup>
      </Section>
      <RowGroup label="Before you go">
        <ExportRow />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Delete your account?"
      >
        <DeletionConfirmation
          email={profile.email}
          onConfirm={deleteAccount}
          onCancel={() => setIsSheetOpen(false)}
        />
      </Sheet>
    </Screen>
  );
}
