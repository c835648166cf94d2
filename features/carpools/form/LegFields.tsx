import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceChips, DateTimeField, Field, FormTextField } from '@/components/ui';
import { formatTime } from '@/utils/formatDate';

import { getAnchor, moveNearAnchor, type EventTimes } from './departures';
import type { RideValues } from './rideValues';
import { listLegDirections, type Leg } from '../rides';

const DIRECTION_OPTIONS = [
  { value: 'both', label: 'Both ways' },
  { value: 'to', label: 'There' },
  { value: 'from', label: 'Home' },
] as const;

const LEG_TEXTS = {
  to: { time: 'Leave', pickup: 'Pickup spot', anchor: 'starts' },
  from: {
    time: 'Head home',
    pickup: 'Pickup spot going home',

    anchor: 'ends',
  },
};

interface LegFieldsProps {
  control: Control<RideValues>;
  times: EventTimes;
  /** The legs whose time and pickup text can be set. Defaults to both. */
  editableDirections?: Leg['direction'][];
  hint?: string;
}

export function LegFields({
  control,
  times,
  editableDirections = ['to', 'from'],
  hint,
}: LegFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'direction' });
  return (
    <>
      <Field label="Which way" hint={hint}>
        <ChoiceChips
          label="Which way"
          options={DIRECTION_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {listLegDirections(field.value)
        .filter((direction) => editableDirections.includes(direction))
        .map((direction) => (
          <DepartureFields key={direction} control={control} times={times} direction={direction} />
        ))}
    </>
  );
}

function DepartureFields({
  control,
  times,
  direction,
}: Pick<LegFieldsProps, 'control' | 'times'> & { direction: Leg['direction'] }): ReactElement {
  const { field, fieldState } = useController({ control, name: `${direction}.departAt` });
  const texts = LEG_TEXTS[direction];
  const anchor = getAnchor(times, direction);
  return (
    <View className="gap-3">
      <DateTimeField
        label={texts.time}
        mode={times.allDay ? 'datetime' : 'time'}
        value={field.value}
        onChange={(value) => field.onChange(times.allDay ? value : moveNearAnchor(value, anchor))}
        hint={times.allDay ? undefined : `It ${texts.anchor} at ${formatTime(anchor)}.`}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name={`${direction}.pickupText`}
        label={texts.pickup}
        placeholder="Optional"
        returnKeyType="done"
      />
    </View>
  );
}
