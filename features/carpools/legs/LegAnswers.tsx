import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Divider, IconButton, ListRow, Notice } from '@/components/ui';
import { findPeople } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useNow } from '@/lib/runtime';
import { useProfile } from '@/lib/sync/hooks';
import { formatList } from '@/utils/text';

import { CandidateRow } from './CandidateRow';
import { describeConfirmation } from './legWording';
import { isClaimPending, isDriverNeeded, isUpcoming, type Ride } from '../rides';
import { suggestDriver } from '../turns';
import { useBusyLookup } from '../useBusyLookup';
import { useGroupRides } from '../useRides';

/** Every candidate's answer. Once a leg has a driver, the other answers are collapsed. */
export function LegAnswers({ ride }: { ride: Ride }): ReactElement {
  const { leg } = ride;
  const { id: userId } = useProfile();
  const now = useNow();
  const people = usePeople();
  const seriesRides = useGroupRides(ride.carpool);
  const listBusyTitles = useBusyLookup();
  const [isExpanded, setIsExpanded] = useState(false);

  const driver = leg.driverId ? people.get(leg.driverId) : undefined;
  const personIds = [...new Set([...ride.carpool.candidateIds, ...Object.keys(leg.responses)])];
  const others = findPeople(people, personIds)
    .filter((person) => person !== driver)
    .sort((first, second) => Number(second.isMe) - Number(first.isMe));
  const hasTurns = ride.carpool.seriesId !== null || leg.requestedDriverId !== null;
  const suggestedId =
    hasTurns && isDriverNeeded(ride, now) && !isClaimPending(leg, userId)
      ? suggestDriver(ride, seriesRides, now)
      : null;
  const busyTitles = driver?.isMe && isUpcoming(ride, now) ? listBusyTitles(ride) : [];
  const drivingText = driver?.isMe ? 'You’re driving' : `${driver?.name} is driving`;

  return (
    <View className="-my-2">
      {driver && (
        <ListRow
          title={leg.status === 'done' ? `${driver.isMe ? 'You' : driver.name} drove` : drivingText}
          subtitle={describeConfirmation(ride, now)}
          leading={<Avatar name={driver.name} color={driver.color} />}
          trailingControl={
            others.length > 0 && (
              <View className="-mr-3">
                <IconButton
                  variant="plain"
                  icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                  label={isExpanded ? 'Hide other answers' : 'Show other answers'}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              </View>
            )
          }
        />
      )}
      {(isExpanded || !driver) &&
        others.map((person, index) => (
          <Fragment key={person.id}>
            {(index > 0 || driver) && <Divider />}
            <CandidateRow ride={ride} person={person} isSuggested={person.id === suggestedId} />
          </Fragment>
        ))}
      {busyTitles.length > 0 && (
        <View className="pb-2">
          <Notice
            tint="pink"
            icon="calendar-outline"
            message={`You also have ${formatList(busyTitles)} then.`}
          />
        </View>
      )}
    </View>
  );
}
