import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ActionSheet, Button, Card, IconBadge, Text } from '@/components/ui';
import type { ReceivedInvite } from '@/features/people/invites';
import { useInviteActions } from '@/features/people/useInviteActions';
import { useNow } from '@/lib/runtime';
import { formatMonthDay } from '@/utils/formatDate';

export function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }): ReactElement {
  const { redeemCode, declineInvite } = useInviteActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const expiryDate = formatMonthDay(new Date(invite.expiresAt), useNow());

  return (
    <Card tint="purple" className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => setIsMenuOpen(true)}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <IconBadge icon="mail-open-outline" tint="purple" isOnTint />
        <View className="flex-1">
          <Text variant="strong">{invite.inviterName} invited you</Text>
          <Text variant="secondary">{invite.circleName}</Text>
        </View>
      </Pressable>
      <Button
        label="Join"
        accessibilityLabel={`Join ${invite.circleName}`}
        onPress={() => redeemCode(invite.code)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={invite.circleName}
        subtitle={`From ${invite.inviterName}, open until ${expiryDate}`}
        actions={[
          {
            icon: 'checkmark-outline',
            label: 'Join circle',
            onPress: () => redeemCode(invite.code),
          },
          {
            icon: 'close-outline',
            label: 'Decline',
            description: `${invite.inviterName} won’t be told`,
            isDestructive: true,
            onPress: () => declineInvite(invite),
          },
        ]}
      />
    </Card>
  );
}
