import { buildUpdate } from '@/lib/sync/edits';
import { useSync } from '@/lib/sync/hooks';
import { enqueueWithUndo, showToast } from '@/lib/toast';

import type { ReceivedInvite } from './invites';
import { useOnlineCommand } from './useOnlineCommand';

interface InviteActions {
  redeemCode(code: string): Promise<void>;
  postponeInvite(invite: ReceivedInvite): Promise<void>;
  declineInvite(invite: ReceivedInvite): Promise<void>;
}

/** The answers that the user can give to someone else's invite. */
export function useInviteActions(): InviteActions {
  const sync = useSync();
  const runOnlineCommand = useOnlineCommand();
  return {
    async redeemCode(code) {
      const { circleName } = await runOnlineCommand((api) =>
        api.request('post', '/invites/redeem', { body: { code } }),
      );
      showToast({ message: `You joined ${circleName}.` });
    },
    postponeInvite: ({ id }) =>
      enqueueWithUndo(
        sync,
        'It will wait on the Family tab.',
        buildUpdate('receivedInvite', id, { status: 'postponed' }),
      ),
    declineInvite: ({ id }) =>
      enqueueWithUndo(
        sync,
        'Invite declined.',
        buildUpdate('receivedInvite', id, { status: 'declined' }),
      ),
  };
}
