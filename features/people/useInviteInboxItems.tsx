import { InboxCard, type InboxItem } from '@/components/InboxCard';
import { Button } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { listUnansweredInvites } from './invites';
import { useInviteActions } from './useInviteActions';

/** The invites for Today's inbox. A postponed one appears on the Family tab only. */
export function useInviteInboxItems(): InboxItem[] {
  const invites = listUnansweredInvites(useRows('receivedInvite'), useNow());
  const { redeemCode, postponeInvite } = useInviteActions();

  return invites
    .filter((invite) => invite.status === 'waiting')
    .map((invite) => ({
      key: invite.id,
      sortTime: Date.parse(invite.expiresAt),
      layout: 'wide',
      card: (
        <InboxCard
          tint="purple"
          icon="mail-open-outline"
          label="Invite"
          title={invite.circleName}
          detail={`${invite.inviterName} invited you`}
        >
          <Button
            label="Join"
            accessibilityLabel={`Join ${invite.circleName}`}
            onPress={() => redeemCode(invite.code)}
          />
          <Button
            variant="surface"
            label="Not now"
            accessibilityLabel={`Not now, ${invite.circleName}`}
            onPress={() => postponeInvite(invite)}
          />
        </InboxCard>
      ),
    }));
}
