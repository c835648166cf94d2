import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  ActionCard,
  Avatar,
  ChoiceChips,
  EmptyState,
  ListScreen,
  ScreenTitle,
  Section,
  TextButton,
} from '@/components/ui';
import { useRides } from '@/features/carpools/useRides';
import { findPeople, getPersonLabel } from '@/features/people/people';
import { usePeople } from '@/features/people/usePeople';
import { UpgradeSheet } from '@/features/plans/UpgradeSheet';
import { useIsEntitled } from '@/features/plans/useIsEntitled';
import { useNow } from '@/lib/runtime';
import { useRow, useRows, useSync } from '@/lib/sync/hooks';

import { listCareItems, type CareItem, type RecordType } from './listCareItems';
import { RefillAssigneeSheet } from './refills/RefillAssigneeSheet';
import type { Refill } from './refills/refill';
import { assignRefill } from './refills/refillActions';
import { RefillCard } from './refills/RefillCard';
import { ShuttleCard } from './shuttles/ShuttleCard';
import { UpgradePanel } from './UpgradePanel';

const EMPTY_SECTION_CARDS = {
  refill: {
    icon: 'medkit-outline',
    tint: 'pink',
    title: 'Track a medication',
    description: 'Get a nudge before it runs out.',
  },
  shuttle: {
    icon: 'car-outline',
    tint: 'blue',
    title: 'Arrange a ride',
    description: 'Find a driver for an appointment.',
  },
} as const;

export function CareScreen(): ReactElement {
  const sync = useSync();
  const now = useNow();
  const canEdit = useIsEntitled();
  const people = usePeople();
  const allRefills = useRows('medicationRefill');
  const allRides = useRides().filter(({ carpool }) => carpool.kind === 'shuttle');
  const [filterId, setFilterId] = useState<string | null>(null);
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  const [request, setRequest] = useState<{ refill: Refill; isOpen: boolean } | null>(null);

  const patientIds = new Set([
    ...allRefills.map(({ personId }) => personId),
    ...allRides.flatMap(({ carpool }) => carpool.riderIds),
  ]);
  const patients = findPeople(people, [...patientIds]).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const filteredPatient = patients.find(({ id }) => id === filterId);
  const shownPatient = patients.length === 1 ? patients[0] : filteredPatient;
  const isShown = (personId?: string): boolean => !filteredPatient || personId === filterId;
  const refills = allRefills.filter(({ personId }) => isShown(personId));
  const rides = allRides.filter(({ carpool }) => isShown(carpool.riderIds[0]));
  const scopeIds = [
    ...new Set([...refills, ...rides.map(({ leg }) => leg)].map((row) => row.scopeId)),
  ];
  const circle = useRow('circle', scopeIds.length === 1 ? scopeIds[0] : null);
  const hasRecords = patientIds.size > 0;

  function addRecord(type: RecordType): void {
    if (!canEdit) return setIsUpgradeOpen(true);
    const personId = shownPatient?.id;
    if (type === 'refill') router.push({ pathname: '/refills/new', params: { personId } });
    else router.push({ pathname: '/shuttles/new', params: { personId, circleId: circle?.id } });
  }

  function renderItem(item: CareItem): ReactElement {
    const cardProps = { people, now, showsPerson: !shownPatient };
    switch (item.type) {
      case 'heading': {
        const { addedType } = item;
        const addButton = addedType && (
          <TextButton
            label="Add"
            accessibilityLabel={`Add a ${addedType}`}
            onPress={() => addRecord(addedType)}
          />
        );
        return <Section title={item.title} accessory={addButton} />;
      }
      case 'empty':
        return (
          <ActionCard
            {...EMPTY_SECTION_CARDS[item.addedType]}
            onPress={() => addRecord(item.addedType)}
          />
        );
      case 'refill':
        return (
          <RefillCard
            {...cardProps}
            refill={item.refill}
            canEdit={canEdit}
            onAskSomeone={() => setRequest({ refill: item.refill, isOpen: true })}
          />
        );
      case 'shuttle':
        return <ShuttleCard {...cardProps} ride={item.ride} />;
    }
  }

  const header = (
    <View className="gap-3 pb-1">
      <ScreenTitle
        overline={circle?.name ?? 'Refills and shuttles'}
        title="Care"
        accessory={
          shownPatient && (
            <Avatar size="large" name={shownPatient.name} color={shownPatient.color} />
          )
        }
      />
      <OfflineBanner />
      {!hasRecords && (
        <EmptyState
          icon="heart-outline"
          tint="pink"
          title="Looking after someone?"
          message="Keep their refills and rides where the whole family can see them."
        />
      )}
      {!canEdit && <UpgradePanel hasRecords={hasRecords} />}
      {patients.length > 1 && (
        <ChoiceChips
          label="Show care for"
          layout="scroll"
          options={[
            { value: null, label: 'Everyone' },
            ...patients.map((patient) => ({ value: patient.id, label: getPersonLabel(patient) })),
          ]}
          value={filteredPatient?.id ?? null}
          onChange={setFilterId}
        />
      )}
    </View>
  );

  return (
    <>
      <ListScreen
        data={canEdit || hasRecords ? listCareItems(refills, rides, now) : []}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <View key={item.key} className={item.type === 'heading' ? 'pb-2.5 pt-3' : 'pb-2.5'}>
            {renderItem(item)}
          </View>
        )}
        onRefresh={() => sync.synchronize()}
      />
      <UpgradeSheet reason="care" isOpen={isUpgradeOpen} onClose={() => setIsUpgradeOpen(false)} />
      {request && (
        <RefillAssigneeSheet
          isOpen={request.isOpen}
          onClose={() => setRequest({ ...request, isOpen: false })}
          scopeId={request.refill.scopeId}
          assigneeId={request.refill.assigneeId}
          onChange={(assigneeId) => assignRefill(sync, request.refill, assigneeId)}
        />
      )}
    </>
  );
}
