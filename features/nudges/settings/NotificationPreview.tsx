import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, IconBadge, Notice, Text } from '@/components/ui';
import { useProfile } from '@/lib/sync/hooks';

import { formatQuietHours } from '../formatQuietHours';
import { hasQuietHours } from '../quietHours';
import { DUE_SENTENCES } from '../wording';

/** A sample notification in the user's tone, shown before the system asks for permission. */
export function NotificationPreview(): ReactElement {
  const profile = useProfile();
  return (
    <View className="gap-2.5">
      <Card tint="blue">
        <Text variant="label" color="tint-blue-foreground">
          A nudge looks like this
        </Text>
        <View className="flex-row items-center gap-3 rounded-field bg-surface p-3">
          <IconBadge icon="home-outline" />
          <View className="flex-1">
            <Text variant="strong">Sign the trip form</Text>
            <Text variant="secondary">{DUE_SENTENCES[profile.tone]}</Text>
          </View>
        </View>
      </Card>
      {hasQuietHours(profile) && (
        <Notice
          tint="purple"
          icon="moon-outline"
          lead={`Quiet ${formatQuietHours(profile)}.`}
          message="Anything due then waits. You can change this later."
        />
      )}
    </View>
  );
}
