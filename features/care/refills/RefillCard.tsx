import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow, Card, IconBadge, Text } from '@/components/ui';
import { getPersonLabel, type People } from '@/features/people/people';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { joinDetails } from '@/utils/text';

import { getRefillStatus, type Refill } from './refill';
import { markOrdered, markPickedUp } from './refillActions';
import { formatDaysLeft } from './refillLabels';
import { RefillBadge, SupplyBar } from './SupplySummary';

/** Below this width the icon is omitted, so that a long medication name is not split. */
const MIN_WIDTH_FOR_ICON = 360;

interface RefillCardProps {
  refill: Refill;
  people: People;
  now: Date;
  canEdit: boolean;
  showsPerson: boolean;
  onAskSomeone(): void;
}

export function RefillCard(props: RefillCardProps): ReactElement {
  const { refill, people, now, canEdit, showsPerson, onAskSomeone } = props;
  const { sync, userId } = useSession();
  const { clock } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const status = getRefillStatus(refill, now);
  const patient = people.get(refill.personId);
  const assignee = refill.assigneeId ? people.get(refill.assigneeId) : undefined;

  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(`/refills/${refill.id}`)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        {width / fontScale >= MIN_WIDTH_FOR_ICON && <IconBadge icon="medkit-outline" tint="pink" />}
        <View className="flex-1">
          <Text variant="strong">{refill.name}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(
              showsPerson && patient && getPersonLabel(patient),
              formatDaysLeft(refill, now),
              refill.pharmacyNote,
            )}
          </Text>
          {assignee && (
            <Text variant="secondary">
              {assignee.isMe ? 'You look after it' : `${assignee.name} looks after it`}
            </Text>
          )}
        </View>
        <RefillBadge refill={refill} now={now} />
      </Pressable>
      <SupplyBar refill={refill} now={now} />
      {canEdit && status !== 'stocked' && (
        <ButtonRow>
          {status === 'due' && (
            <Button
              label="Ordered"
              accessibilityLabel={`Ordered ${refill.name}`}
              onPress={() => markOrdered(sync, refill, clock.getNow())}
            />
          )}
          <Button
            variant={status === 'due' ? 'secondary' : 'primary'}
            label="Picked up"
            accessibilityLabel={`Picked up ${refill.name}`}
            onPress={() => markPickedUp(sync, refill, clock.getNow())}
          />
          {refill.scopeId !== userId && !assignee && (
            <Button
              variant={status === 'due' ? 'ghost' : 'secondary'}
              label="Ask someone"
              accessibilityLabel={`Ask someone about ${refill.name}`}
              onPress={onAskSomeone}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
