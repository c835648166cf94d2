import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import {
  Button,
  Card,
  DiscardGuard,
  OptionCard,
  RowGroup,
  StepScreen,
  Text,
  TextButton,
} from '@/components/ui';
import { SharingField } from '@/features/people/SharingField';
import { usePeople } from '@/features/people/usePeople';
import { useNow, useServices } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';
import { useProfile, useRow, useRows, useSync } from '@/lib/sync/hooks';
import { useFormExit } from '@/lib/useFormExit';
import { generateId } from '@/utils/generateId';

import { getEventTimes } from './departures';
import { describeDates, describeSchedule } from './describeSchedule';
import { EventRow } from './EventChoice';
import { buildCarpoolCreation } from './formEdits';
import { LegFields } from './LegFields';
import { listOccurrenceTimes } from './occurrences';
import { PeopleFields } from './PeopleFields';
import { getDefaultPeople } from './rideDefaults';
import { createRideSchema, getDefaultLegValues, type RideValues } from './rideValues';

const STEP_TITLES = ['Where to?', 'Who’s going?', 'When do they leave?'];
export const STEP_COUNT = STEP_TITLES.length;

interface NewCarpoolStepsProps {
  event: Row<'event'>;
  onChangeEvent(): void;
}

export function NewCarpoolSteps({ event, onChangeEvent }: NewCarpoolStepsProps): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const organizer = useProfile();
  const events = useRows('event');
  const circles = useRows('circle');
  const source = useRow('calendarSource', event.sourceId);
  const [stepIndex, setStepIndex] = useState(0);
  const [isSeries, setIsSeries] = useState(false);
  const { hasSaved, exitForm } = useFormExit();

  const times = getEventTimes(event);
  const occurrenceTimes = useMemo(() => listOccurrenceTimes(event, events), [event, events]);
  const getPeople = (circleId: string): ReturnType<typeof getDefaultPeople> =>
    getDefaultPeople(
      circleId,
      event.personIds ?? source?.personIds ?? [],
      sync.getRows('circleMember'),
      organizer.id,
    );
  const defaultCircle =
    circles.length === 1 ? circles[0] : circles.find(({ id }) => id === event.scopeId);
  const defaultLegs = getDefaultLegValues(times);

  const { control, handleSubmit, trigger, setValue, clearErrors, formState } = useForm<RideValues>({
    mode: 'onChange',
    defaultValues: {
      ...getPeople(defaultCircle?.id ?? ''),
      ...defaultLegs,
      direction: defaultLegs.to.departAt > now ? 'both' : 'from',
    },
    resolver: zodResolver(
      createRideSchema(times, (_, departAt) => !isSeries && departAt <= clock.getNow()),
    ),
  });
  const scopeId = useWatch({ control, name: 'scopeId' });

  function selectCircle(circleId: string): void {
    if (circleId === scopeId) return;
    const { riderIds, candidateIds } = getPeople(circleId);
    setValue('scopeId', circleId, { shouldDirty: true });
    setValue('riderIds', riderIds);
    setValue('candidateIds', candidateIds);
    clearErrors();
  }

  async function showNextStep(): Promise<void> {
    if (stepIndex === 0 || (await trigger(['scopeId', 'riderIds', 'candidateIds']))) {
      setStepIndex(stepIndex + 1);
    }
  }

  async function createCarpool(values: RideValues): Promise<void> {
    const carpoolId = generateId();
    const seriesId = isSeries ? generateId() : null;
    await sync.enqueue(
      buildCarpoolCreation(values, { carpoolId, seriesId, event, organizer, generateId }),
    );
    exitForm(() => router.replace(`/carpools/${carpoolId}`));
  }

  return (
    <>
      <StepScreen
        stepIndex={stepIndex}
        stepCount={STEP_COUNT}
        onStepChange={setStepIndex}
        title={STEP_TITLES[stepIndex] ?? ''}
        subtitle={stepIndex === 0 ? 'Rides follow their event when it moves.' : event.title}
        footer={
          stepIndex < STEP_COUNT - 1 ? (
            <Button size="large" label="Next" onPress={showNextStep} />
          ) : (
            <Button
              size="large"
              label="Create carpool"
              onPress={() => handleSubmit(createCarpool)()}
            />
          )
        }
      >
        {stepIndex === 0 && (
          <>
            <RowGroup>
              <EventRow
                event={event}
                trailingControl={
                  <TextButton
                    label="Change"
                    accessibilityLabel="Change the event"
                    onPress={onChangeEvent}
                  />
                }
              />
            </RowGroup>
            {(occurrenceTimes.length > 1 || event.originalStart !== null) && (
              <RepeatChoice
                startTimes={occurrenceTimes}
                isSeries={isSeries}
                onChange={setIsSeries}
              />
            )}
          </>
        )}
        {stepIndex === 1 && (
          <>
            <SharingField
              label="Circle"
              canBePrivate={false}
              scopeId={scopeId || null}
              onChange={selectCircle}
              error={formState.errors.scopeId?.message}
            />
            {scopeId !== '' && <PeopleFields control={control} />}
          </>
        )}
        {stepIndex === 2 && (
          <>
            <SchedulePreview
              control={control}
              startTimes={isSeries ? occurrenceTimes : occurrenceTimes.slice(0, 1)}
            />
            <LegFields control={control} times={times} />
          </>
        )}
      </StepScreen>
      <DiscardGuard isDirty={formState.isDirty} hasSaved={hasSaved} />
    </>
  );
}

interface RepeatChoiceProps {
  startTimes: number[];
  isSeries: boolean;
  onChange(isSeries: boolean): void;
}

function RepeatChoice({ startTimes, isSeries, onChange }: RepeatChoiceProps): ReactElement {
  const now = useNow();
  return (
    <View role="radiogroup" aria-label="How often" className="gap-2.5">
      <OptionCard
        icon="today-outline"
        title="Just this once"
        description={describeDates(startTimes.slice(0, 1), now)}
        isSelected={!isSeries}
        onPress={() => onChange(false)}
      />
      <OptionCard
        icon="repeat-outline"
        title="Every time"
        description={`${describeDates(startTimes, now)}, and any dates added later`}
        isSelected={isSeries}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

function SchedulePreview({
  control,
  startTimes,
}: {
  control: Control<RideValues>;
  startTimes: number[];
}): ReactElement {
  const people = usePeople();
  const now = useNow();
  const values = useWatch({ control, compute: (current: RideValues) => current });
  return (
    <Card tint="green">
      <Text aria-live="polite">{describeSchedule(values, startTimes, people, now)}</Text>
    </Card>
  );
}
