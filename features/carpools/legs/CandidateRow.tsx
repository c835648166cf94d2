import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar, Badge, ListRow, TextButton } from '@/components/ui';
import { getPersonLabel, type Person } from '@/features/people/people';
import { useNow, useServices } from '@/lib/runtime';
import { useRows, useSync, useSyncStatus } from '@/lib/sync/hooks';
import { formatPastTime } from '@/utils/formatDate';
import { joinDetails } from '@/utils/text';

import { formatActionName } from '../wording';
import { buildNudge } from './legEdits';
import { describeOwnAvailability, describePendingClaim } from './legWording';
import { useGuestLink } from '../guests/useGuestLink';
import { isDriverNeeded, type Ride } from '../rides';
import { useBusyLookup } from '../useBusyLookup';
import { useCarpoolPermissions } from '../useCarpoolPermissions';

const NUDGE_INTERVAL_MS = 60 * 60_000;
/** On a narrower screen, the subtitle alone marks the suggestion. */
const MIN_WIDTH_FOR_BADGE = 360;

interface CandidateRowProps {
  ride: Ride;
  person: Person;
  isSuggested: boolean;
}

/** One person's answer to a leg that they are not the driver of. */
export function CandidateRow(props: CandidateRowProps): ReactElement {
  return props.person.isMe ? <OwnAnswerRow {...props} /> : <OtherAnswerRow {...props} />;
}

function OwnAnswerRow({ ride, person, isSuggested }: CandidateRowProps): ReactElement {
  const now = useNow();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const hasCalendar = useRows('calendarSource').length > 0;
  const listBusyTitles = useBusyLookup();
  const { width, fontScale } = useWindowDimensions();
  const response = ride.leg.responses[person.id];

  function describeResponse(): string {
    if (response === 'declined') return 'Can’t this time';
    if (response === 'accepted') return describePendingClaim(isOffline);
    if (!isDriverNeeded(ride, now)) return 'No answer needed';
    return describeOwnAvailability(isSuggested, hasCalendar ? listBusyTitles(ride) : null);
  }

  return (
    <ListRow
      title={getPersonLabel(person)}
      subtitle={describeResponse()}
      leading={<Avatar name={person.name} color={person.color} />}
      trailing={
        isSuggested &&
        width / fontScale >= MIN_WIDTH_FOR_BADGE && (
          <Badge label="Suggested" tint="green" icon="sparkles-outline" />
        )
      }
    />
  );
}

function OtherAnswerRow({ ride, person, isSuggested }: CandidateRowProps): ReactElement {
  const { carpool, leg } = ride;
  const now = useNow();
  const sync = useSync();
  const { clock } = useServices();
  const { canOrganize } = useCarpoolPermissions(carpool);
  const { link, shareLink } = useGuestLink(carpool, person);
  const isWaiting = isDriverNeeded(ride, now) && leg.responses[person.id] === 'unanswered';
  const nudgedAt = new Date(leg.nudgeTimes[person.id] ?? 0);
  const isRecentlyNudged = now.getTime() - nudgedAt.getTime() < NUDGE_INTERVAL_MS;

  function describeResponse(): string {
    if (leg.responses[person.id] === 'declined') return 'Can’t this time';
    if (!isWaiting) return 'No answer needed';
    return joinDetails(
      leg.requestedDriverId === person.id ? 'Asked' : isSuggested && 'Suggested',
      'Hasn’t answered yet',
      isRecentlyNudged && `nudged ${formatPastTime(nudgedAt, now)}`,
    );
  }

  const control =
    person.hasAccount || link?.hasEmail ? (
      <TextButton
        label="Nudge"
        accessibilityLabel={formatActionName(`Nudge ${person.name}`, ride, now)}
        onPress={() => sync.enqueue(buildNudge(leg, person.id, clock.getNow()))}
      />
    ) : (
      <TextButton
        label="Send link"
        accessibilityLabel={formatActionName(`Send link to ${person.name}`, ride, now)}
        onPress={shareLink}
      />
    );

  return (
    <ListRow
      title={person.name}
      subtitle={describeResponse()}
      leading={<Avatar name={person.name} color={person.color} />}
      trailingControl={canOrganize && isWaiting && !isRecentlyNudged && control}
    />
  );
}
