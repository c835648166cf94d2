import type { ReactElement } from 'react';

import { ConfirmSheet, Notice } from '@/components/ui';
import { useRuntime } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { useSyncStatus } from '@/lib/sync/hooks';
import { formatCount } from '@/utils/text';

import { useEndRevokedSession } from './useEndRevokedSession';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose(): void;
  isEverywhere?: boolean;
}

export function SignOutSheet({ isEverywhere, ...sheetProps }: SignOutSheetProps): ReactElement {
  const { sessions } = useRuntime();
  const { api, sync } = useSession();
  const endRevokedSession = useEndRevokedSession();
  const queuedCount = useSyncStatus((status) => status.pendingEntries.length);

  async function signOutEverywhere(): Promise<void> {
    await sync.synchronize();
    await api.request('delete', '/auth/sessions', {});
    await endRevokedSession();
  }

  const content = isEverywhere
    ? {
        title: 'Sign out everywhere?',
        message:
          'Every phone and tablet is signed out, this one too. Your account stays as it is, and your calendars pick up again when you sign back in.',
        confirmLabel: 'Sign out everywhere',
        onConfirm: signOutEverywhere,
      }
    : {
        title: 'Sign out?',
        message:
          'Your things and nudges are cleared from this phone. They stay in your account, and your calendars pick up again when you sign back in.',
        confirmLabel: queuedCount > 0 ? 'Sign out anyway' : 'Sign out',
        onConfirm: () => sessions.signOut(),
      };

  return (
    <ConfirmSheet {...sheetProps} {...content} isDestructive={queuedCount > 0}>
      {queuedCount > 0 && (
        <Notice
          tint="yellow"
          icon="cloud-offline-outline"
          lead={`${formatCount(queuedCount, 'change hasn’t', 'changes haven’t')} synced yet.`}
          message={`Signing out now loses ${queuedCount === 1 ? 'it' : 'them'}.`}
        />
      )}
    </ConfirmSheet>
  );
}
