import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  DateTimeField,
  DiscardGuard,
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  ScreenTitle,
  Switch,
  Text,
} from '@/components/ui';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';

import { formatClockTime, formatQuietHours, parseClockTime } from './formatQuietHours';
import { DEFAULT_QUIET_HOURS, getClockTime, hasQuietHours, type QuietHours } from './quietHours';

const NO_QUIET_HOURS: QuietHours = { quietStart: '00:00', quietEnd: '00:00' };

function describeQuietHours(quietHours: QuietHours): string {
  if (!hasQuietHours(quietHours)) return 'Nudges arrive when they’re due, day or night.';
  const [start, end] = [quietHours.quietStart, quietHours.quietEnd].map(formatClockTime);
  return `No nudges from ${start} until ${end}. Anything due in between waits, and arrives together at ${end}.`;
}

export function QuietHoursScreen(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const [isEnabled, setIsEnabled] = useState(hasQuietHours(profile));
  const [{ quietStart, quietEnd }, setBounds] = useState<QuietHours>(
    isEnabled ? profile : DEFAULT_QUIET_HOURS,
  );
  const { hasSaved, exitForm } = useFormExit();

  const quietHours = isEnabled ? { quietStart, quietEnd } : NO_QUIET_HOURS;
  const isDirty = formatQuietHours(quietHours) !== formatQuietHours(profile);
  const error =
    isEnabled && quietStart === quietEnd ? 'Choose an end that differs from the start.' : null;

  async function saveQuietHours(): Promise<void> {
    if (error) return;
    if (isDirty) {
      await sync.enqueue(buildUpdate('user', profile.id, quietHours));
      showToast({ message: `Quiet hours: ${formatQuietHours(quietHours)}.` });
    }
    exitForm();
  }

  return (
    <Screen footer={<Button size="large" label="Save" onPress={saveQuietHours} />}>
      <ScreenTitle title="Quiet hours" subtitle="Time that’s yours, with no nudges." />
      <Card tint="purple" className="flex-row items-center">
        <IconBadge icon="moon-outline" tint="purple" isOnTint />
        <Text aria-live="polite" className="flex-1">
          {describeQuietHours(quietHours)}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          title="Keep quiet hours"
          subtitle="Every day, in this phone’s time zone"
          trailingControl={
            <Switch label="Keep quiet hours" isOn={isEnabled} onChange={setIsEnabled} />
          }
        />
      </RowGroup>
      {isEnabled && (
        <View className="gap-4">
          <DateTimeField
            mode="time"
            label="From"
            value={parseClockTime(quietStart)}
            onChange={(time) => setBounds({ quietStart: getClockTime(time), quietEnd })}
          />
          <DateTimeField
            mode="time"
            label="Until"
            value={parseClockTime(quietEnd)}
            error={error}
            onChange={(time) => setBounds({ quietStart, quietEnd: getClockTime(time) })}
          />
        </View>
      )}
      <DiscardGuard isDirty={isDirty} hasSaved={hasSaved} />
    </Screen>
  );
}
