import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, IconBadge, Notice, Sheet, Skeleton, Text } from '@/components/ui';
import { useInviteActions } from '@/features/people/useInviteActions';
import { ApiError, getUserMessage } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useProfile } from '@/lib/sync/hooks';
import { formatCount, joinDetails } from '@/utils/text';

import { clearOpenedInviteCode, useOpenedInviteCode } from './openedInviteCode';

/** Offers the invite whose link was last opened. A link alone never joins a circle. */
export function OpenedInviteSheet(): ReactElement | null {
  const { storage } = useServices();
  const { isOnboarded } = useProfile();
  const code = useOpenedInviteCode();
  const [isDismissed, setIsDismissed] = useState(false);

  function dismissInvite(): void {
    setIsDismissed(true);
    void clearOpenedInviteCode(storage);
  }

  if (code === null || !isOnboarded) return null;
  return (
    <Sheet isOpen={!isDismissed} onClose={dismissInvite} title="Your invite">
      <InvitePreview code={code} onClose={dismissInvite} />
    </Sheet>
  );
}

function InvitePreview({ code, onClose }: { code: string; onClose(): void }): ReactElement {
  const { api } = useSession();
  const { redeemCode } = useInviteActions();
  const { data, error, refetch } = useQuery({
    queryKey: ['invitePreview', code],
    queryFn: () => api.request('post', '/invites/preview', { body: { code } }),
    gcTime: 0,
  });

  async function joinCircle(): Promise<void> {
    await redeemCode(code);
    onClose();
    router.navigate('/family');
  }

  if (error) {
    const canRetry = !(error instanceof ApiError && error.isRefusal);
    // The server's message for an unknown code assumes that it was typed.
    const isUnknown = error instanceof ApiError && error.body.code === 'invite_not_found';
    return (
      <>
        <Notice
          role="alert"
          tint="orange"
          icon="information-circle-outline"
          message={
            isUnknown ? 'This link no longer works. Ask for a new one.' : getUserMessage(error)
          }
        />
        {canRetry && <Button size="large" label="Try again" onPress={() => refetch()} />}
        <Button
          size="large"
          variant="secondary"
          label={canRetry ? 'Not now' : 'OK'}
          onPress={onClose}
        />
      </>
    );
  }
  if (!data) return <Skeleton cardCount={1} />;
  return (
    <>
      <Card tint="purple" className="flex-row items-center">
        <IconBadge icon="mail-open-outline" tint="purple" isOnTint />
        <View className="flex-1">
          <Text variant="cardTitle">{data.circleName}</Text>
          <Text variant="secondary">
            {joinDetails(
              `From ${data.inviterName}`,
              data.isHousehold && 'Household',
              formatCount(data.memberCount, 'person', 'people'),
            )}
          </Text>
        </View>
      </Card>
      <Text color="foreground-muted">
        You’ll see what this circle shares. Your own calendars and tasks stay private until you
        share them.
      </Text>
      <View className="gap-2">
        <Button size="large" label="Join circle" onPress={joinCircle} />
        <Button size="large" variant="secondary" label="Not now" onPress={onClose} />
      </View>
    </>
  );
}
