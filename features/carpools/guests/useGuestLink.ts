import type { Person } from '@/features/people/people';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { useServices } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';
import { useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { getFirstName } from '@/utils/text';

import { getGroupId, type Carpool } from '../rides';

interface GuestLinkControls {
  link: Row<'guestLink'> | undefined;
  shareLink(): Promise<void>;
  copyLink(): Promise<void>;
  revokeLink(): Promise<void>;
}

/** The actions need a connection. Sharing or copying creates the link if `guest` has none. */
export function useGuestLink(carpool: Carpool, guest: Person): GuestLinkControls {
  const runOnlineCommand = useOnlineCommand();
  const { share } = useServices();
  const link = useRows('guestLink').find(
    ({ groupId, personId }) => groupId === getGroupId(carpool) && personId === guest.id,
  );

  async function fetchUrl(): Promise<string> {
    const body = { carpoolId: carpool.id, personId: guest.id };
    const { url } = await runOnlineCommand((api) => api.request('post', '/guest-links', { body }));
    return url;
  }

  return {
    link,
    async shareLink() {
      // A shuttle's title is medical information, so it stays out of the message.
      const subject = carpool.kind === 'shuttle' ? 'a ride to an appointment' : carpool.title;
      await share.shareText(
        `Hi ${getFirstName(guest.name)}, could you drive for ${subject}? This link is just for you, no app needed: ${await fetchUrl()}`,
      );
    },
    async copyLink() {
      await share.copyText(await fetchUrl());
      showToast({ message: 'Link copied.' });
    },
    async revokeLink() {
      if (!link) return;
      const path = { link_id: link.id };
      await runOnlineCommand((api) => api.request('delete', '/guest-links/{link_id}', { path }));
      showToast({ message: 'The link is turned off.' });
    },
  };
}
