import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormErrorHint } from '@/components/FormErrorHint';
import { Button, DiscardGuard, MissingScreen, Screen, ScreenTitle } from '@/components/ui';
import { useNow, useServices } from '@/lib/runtime';
import type { Row } from '@/lib/sync/entities';
import { useRow, useRows, useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';

import { buildDateUpdates, buildSeriesUpdates, getDateValues, getSeriesValues } from './formEdits';
import { LegFields } from './LegFields';
import { PeopleFields } from './PeopleFields';
import { createRideSchema, type RideValues } from './rideValues';
import { listLegDirections, type Carpool } from '../rides';
import { formatRideDate } from '../wording';

/** Edits one date, or with `?target=series` the series that the date belongs to. */
export function EditCarpoolScreen(): ReactElement {
  const { id, target } = useLocalSearchParams<{ id: string; target?: string }>();
  const carpool = useRow('carpool', id);
  const series = useRow('carpoolSeries', target === 'series' ? carpool?.seriesId : null);
  if (carpool?.kind !== 'carpool') return <MissingScreen noun="carpool" />;
  return <EditForm carpool={carpool} series={series} />;
}

function EditForm({
  carpool,
  series,
}: {
  carpool: Carpool;
  series?: Row<'carpoolSeries'>;
}): ReactElement {
  const sync = useSync();
  const { clock } = useServices();
  const now = useNow();
  const legs = useRows('leg').filter((leg) => leg.carpoolId === carpool.id);
  const upcomingLegs = legs.filter((leg) => new Date(leg.departAt) > now);
  const { hasSaved, exitForm } = useFormExit();
  const [initialValues] = useState(() =>
    series ? getSeriesValues(series, carpool) : getDateValues(carpool, legs),
  );

  const { control, handleSubmit, formState } = useForm<RideValues>({
    defaultValues: initialValues,
    resolver: zodResolver(
      createRideSchema(carpool, (direction, departAt) => {
        const isChanged = departAt.getTime() !== initialValues[direction].departAt.getTime();
        return !series && isChanged && departAt <= clock.getNow();
      }),
    ),
  });
  const directions = listLegDirections(useWatch({ control, name: 'direction' }));
  const addsLeg = !series && directions.some((each) => !legs.some((leg) => leg.direction === each));

  async function saveValues(values: RideValues): Promise<void> {
    const edits = series
      ? buildSeriesUpdates(series.id, carpool, initialValues, values)
      : buildDateUpdates(carpool.id, upcomingLegs, initialValues, values);
    await sync.enqueue(...edits);
    if ((series || addsLeg) && edits.length > 0 && sync.status.getState().isOffline) {
      showToast({ message: 'Saved. The rides update once you’re online.' });
    }
    exitForm();
  }

  const dateTitle = carpool.seriesId ? 'Change this date' : 'Edit carpool';
  return (
    <Screen
      footer={
        <>
          <FormErrorHint errors={formState.errors} />
          <Button size="large" label="Save" onPress={() => handleSubmit(saveValues)()} />
        </>
      }
    >
      <ScreenTitle
        label={carpool.title}
        title={series ? 'Edit every date' : dateTitle}
        subtitle={
          series
            ? 'Dates you changed one by one keep those changes.'
            : formatRideDate(carpool.startAt)
        }
      />
      <PeopleFields control={control} />
      <LegFields
        control={control}
        times={carpool}
        editableDirections={series ? undefined : upcomingLegs.map((leg) => leg.direction)}
        hint={
          addsLeg
            ? 'The added ride gets the usual time. You can change it after saving.'
            : 'If a ride moves by over 30 minutes, its driver is asked again.'
        }
      />
      <DiscardGuard isDirty={formState.isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}
