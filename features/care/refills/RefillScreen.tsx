import { parseISO } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  ActionSheet,
  Card,
  IconBadge,
  ListRow,
  MissingScreen,
  RowGroup,
  Screen,
  ScreenTitle,
  Text,
} from '@/components/ui';
import { SnoozeSheet } from '@/features/nudges/SnoozeSheet';
import { getPersonLabel } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { useIsEntitled } from '@/features/plans/useIsEntitled';
import { goBack } from '@/lib/navigation';
import { useNow, useServices } from '@/lib/runtime';
import { useRow, useSync } from '@/lib/sync/hooks';
import { formatDayAndTime, formatMonthDay } from '@/utils/formatDate';
import { formatCount, joinDetails } from '@/utils/text';

import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { RecordToolbar } from '../RecordToolbar';
import { RefillAssigneeSheet } from './RefillAssigneeSheet';
import { getNextStepDate, getRefillDate, isSnoozed, type Refill } from './refill';
import { assignRefill, clearOrder, deleteRefill, snoozeRefill } from './refillActions';
import { MessageOwnerButton, RefillStepButtons } from './RefillFooter';
import { formatDaysLeft } from './refillLabels';
import { RefillBadge, SupplyBar } from './SupplySummary';

export function RefillScreen(): ReactElement {
  const refill = useRow('medicationRefill', useLocalSearchParams<{ id: string }>().id);
  return refill ? <RefillDetails refill={refill} /> : <MissingScreen noun="refill" />;
}

function RefillDetails({ refill }: { refill: Refill }): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const canEdit = useIsEntitled();
  const people = usePeople();
  const circle = useRow('circle', refill.scopeId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'assignee' | 'snooze' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const person = people.get(refill.personId);
  const responsiblePerson = people.get(refill.assigneeId ?? refill.ownerId);
  const isOrdered = refill.orderedAt !== null;

  function renderFooter(): ReactElement | null {
    if (canEdit) return <RefillStepButtons refill={refill} />;
    const owner = people.get(refill.ownerId);
    if (!responsiblePerson?.isMe || !owner || owner.isMe || !person) return null;
    return <MessageOwnerButton owner={owner} patient={person} />;
  }

  const toolbar = (
    <RecordToolbar
      editHref={`/refills/${refill.id}/edit`}
      onOpenMenu={() => setOpenSheet('actions')}
    />
  );

  return (
    <Screen topBar={canEdit && toolbar} footer={renderFooter()}>
      <ScreenTitle
        label={person ? `Refill for ${person.isMe ? 'you' : person.name}` : 'Refill'}
        title={refill.name}
        subtitle={circle ? `Shared with ${circle.name}` : 'Only you can see this'}
      />
      <OfflineBanner />
      {!canEdit && <ReadOnlyNotice message="Read-only without a plan. Reminders continue." />}
      <Card>
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="cardTitle" className="shrink">
            {formatDaysLeft(refill, now)}
          </Text>
          <RefillBadge refill={refill} now={now} />
        </View>
        <SupplyBar refill={refill} now={now} />
        <Text variant="secondary">
          {joinDetails(
            `${refill.supplyDays}-day supply`,
            `filled ${formatMonthDay(parseISO(refill.lastFilledAt), now)}`,
          )}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="notifications-outline" tint="orange" />}
          {...describeNextStep(refill, now)}
        />
        {refill.pharmacyNote !== '' && (
          <ListRow
            leading={<IconBadge icon="storefront-outline" tint="blue" />}
            title={refill.pharmacyNote}
            subtitle="Pharmacy note"
          />
        )}
        {circle && responsiblePerson && (
          <ListRow
            leading={<IconBadge icon="person-outline" />}
            title={getPersonLabel(responsiblePerson)}
            subtitle="Looking after it"
            hasChevron={canEdit}
            onPress={canEdit ? () => setOpenSheet('assignee') : undefined}
          />
        )}
      </RowGroup>

      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={refill.name}
        actions={[
          getNextStepDate(refill) <= now && {
            icon: 'moon-outline',
            label: 'Snooze',
            onPress: () => setOpenSheet('snooze'),
          },
          isOrdered && {
            icon: 'arrow-undo-outline',
            label: 'Not ordered after all',
            onPress: () => clearOrder(sync, refill),
          },
          {
            icon: 'trash-outline',
            label: 'Delete',
            isDestructive: true,
            onPress: () => deleteRefill(sync, refill).then(goBack),
          },
        ]}
      />
      <RefillAssigneeSheet
        isOpen={openSheet === 'assignee'}
        onClose={closeSheet}
        scopeId={refill.scopeId}
        assigneeId={refill.assigneeId}
        onChange={(assigneeId) => assignRefill(sync, refill, assigneeId)}
      />
      <SnoozeSheet
        isOpen={openSheet === 'snooze'}
        onClose={closeSheet}
        title={refill.name}
        onSnooze={(until) => snoozeRefill(sync, refill, until, clock.getNow())}
      />
    </Screen>
  );
}

function describeNextStep(refill: Refill, now: Date): { title: string; subtitle: string } {
  const { orderedAt, snoozedUntil, leadDays } = refill;
  const title =
    orderedAt === null
      ? `Refill date ${formatMonthDay(getRefillDate(refill), now)}`
      : `Ordered ${formatMonthDay(parseISO(orderedAt), now)}`;
  if (snoozedUntil !== null && isSnoozed(refill, now)) {
    return { title, subtitle: `Snoozed · ${formatDayAndTime(new Date(snoozedUntil), now)}` };
  }
  if (orderedAt !== null) return { title, subtitle: 'Next: pick it up' };
  const lead = leadDays === 0 ? 'The day' : `${formatCount(leadDays, 'day')} before`;
  return { title, subtitle: `${lead} it runs out` };
}
