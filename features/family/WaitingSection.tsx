import { Fragment, useState, type ReactElement } from 'react';

import { Section, TextButton, TileGrid } from '@/components/ui';
import { useUpcomingAgenda } from '@/features/calendars/agenda/useAgenda';
import { useDrives } from '@/features/carpools/useDrives';
import { listUnansweredInvites } from '@/features/people/invites';
import { useNow } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';

import { ReceivedInviteCard } from './ReceivedInviteCard';
import { useInbox } from './useInbox';

const PAGE_SIZE = 12;

/** Collapsed to the invites, or else to one decision, so that the circles stay in view. */
export function WaitingSection(): ReactElement | null {
  // Unlike the inbox's invites, these include the postponed ones.
  const invites = listUnansweredInvites(useRows('receivedInvite'), useNow());
  const { rides, overlaps, dueItems } = useInbox(useUpcomingAgenda(useDrives()).overlaps);
  const items = [...rides, ...overlaps, ...dueItems];
  const [pageCount, setPageCount] = useState(0);
  if (invites.length + items.length === 0) return null;

  const collapsedCount = invites.length > 0 ? 0 : 1;
  const visibleItems = items.slice(0, collapsedCount + pageCount * PAGE_SIZE);
  const hiddenCount = items.length - visibleItems.length;
  const tiles = visibleItems.filter((item) => item.layout === 'tile');

  return (
    <Section
      title="Waiting on you"
      accessory={
        items.length > collapsedCount && (
          <TextButton
            label={hiddenCount > 0 ? `${hiddenCount} more` : 'Show less'}
            onPress={() => setPageCount(hiddenCount > 0 ? pageCount + 1 : 0)}
          />
        )
      }
    >
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.id} invite={invite} />
      ))}
      {visibleItems
        .filter((item) => item.layout === 'wide')
        .map(({ key, card }) => (
          <Fragment key={key}>{card}</Fragment>
        ))}
      {tiles.length > 0 && (
        <TileGrid>
          {tiles.map(({ key, card }) => (
            <Fragment key={key}>{card}</Fragment>
          ))}
        </TileGrid>
      )}
    </Section>
  );
}
