import { useState, type ReactElement } from 'react';

import { Button, IconBadge, ListRow, RowGroup, Section, Sheet } from '@/components/ui';
import type { Circle } from '@/features/people/circles';
import { InviteCode } from '@/features/people/InviteCode';
import { formatInviteCode, listOpenInvites, type Invite } from '@/features/people/invites';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { useNow } from '@/lib/runtime';
import { useRow, useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { formatMonthDay } from '@/utils/formatDate';

/** The user's own unused invites to `circle`. */
export function OpenInvitesSection({ circle }: { circle: Circle }): ReactElement {
  const now = useNow();
  const runOnlineCommand = useOnlineCommand();
  const invites = listOpenInvites(useRows('invite'), circle.id, now);
  const [selection, setSelection] = useState({ inviteId: '', isOpen: false });
  const selectedInvite = useRow('invite', selection.inviteId);
  const closeSheet = (): void => setSelection({ ...selection, isOpen: false });

  async function revokeInvite({ id }: Invite): Promise<void> {
    await runOnlineCommand((api) =>
      api.request('delete', '/invites/{invite_id}', { path: { invite_id: id } }),
    );
    closeSheet();
    showToast({ message: 'That code no longer works.' });
  }

  return (
    <>
      {invites.length > 0 && (
        <Section title="Your open invites">
          <RowGroup>
            {invites.map((invite) => (
              <ListRow
                key={invite.id}
                title={invite.email ?? formatInviteCode(invite.code)}
                subtitle={`Open until ${formatMonthDay(new Date(invite.expiresAt), now)}`}
                leading={
                  <IconBadge icon={invite.email ? 'mail-outline' : 'key-outline'} tint="purple" />
                }
                hasChevron
                onPress={() => setSelection({ inviteId: invite.id, isOpen: true })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedInvite && (
        <Sheet isOpen={selection.isOpen} onClose={closeSheet} title={`Invite to ${circle.name}`}>
          <InviteCode invite={selectedInvite} circleName={circle.name} />
          {!selectedInvite.usedBy && (
            <Button
              variant="destructive"
              label="Cancel invite"
              onPress={() => revokeInvite(selectedInvite)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
