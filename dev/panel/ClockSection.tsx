import { add, type Duration } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chip, DateTimeField, Section, Text } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import { formatDate, formatTime } from '@/utils/formatDate';

const STEPS: Record<string, Duration> = {
  '+15 min': { minutes: 15 },
  '+1 h': { hours: 1 },
  '+6 h': { hours: 6 },
  '+1 day': { days: 1 },
  '+1 week': { weeks: 1 },
};

export function ClockSection(): ReactElement {
  const controls = window.porchlightDev;
  const now = useNow();
  const [chosenTime, setChosenTime] = useState(now);

  return (
    <Section title="Clock">
      <Text>
        {formatDate(now, { dateStyle: 'full' })}, {formatTime(now)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(STEPS).map(([label, duration]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => controls.setClock(add(controls.services.clock.getNow(), duration))}
          />
        ))}
        <Chip label="Real time" onPress={() => controls.setClock(new Date())} />
      </View>
      <DateTimeField mode="datetime" label="Jump to" value={chosenTime} onChange={setChosenTime} />
      <Button variant="secondary" label="Set clock" onPress={() => controls.setClock(chosenTime)} />
    </Section>
  );
}
