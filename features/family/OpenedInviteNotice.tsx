import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

import { useOpenedInviteCode } from './openedInviteCode';

/** Tells a signed-out user that the invite link that they opened is kept. */
export function OpenedInviteNotice(): ReactElement | null {
  if (useOpenedInviteCode() === null) return null;
  return (
    <Notice
      tint="purple"
      icon="mail-open-outline"
      message="Sign in first. Your invite will be waiting."
    />
  );
}
