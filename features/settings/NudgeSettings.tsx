import { useState, type ReactElement } from 'react';

import { Button, IconBadge, ListRow, RowGroup, Sheet, Switch } from '@/components/ui';
import { HealthRow } from '@/features/nudges/settings/HealthRow';
import { NotificationRows } from '@/features/nudges/settings/NotificationRows';
import { QuietHoursRow } from '@/features/nudges/settings/QuietHoursRow';
import { ToneChoice } from '@/features/nudges/settings/ToneChoice';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';

const TONE_LABELS = { gentle: 'Gentle', firm: 'Firm' };

export function NudgeSettings(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  const [isToneSheetOpen, setIsToneSheetOpen] = useState(false);

  return (
    <>
      <RowGroup label="Nudges">
        <NotificationRows />
        <ListRow
          title="Tone"
          subtitle={TONE_LABELS[profile.tone]}
          leading={<IconBadge icon="chatbubble-outline" tint="blue" />}
          hasChevron
          onPress={() => setIsToneSheetOpen(true)}
        />
        <QuietHoursRow />
        <ListRow
          title="Ride emails"
          subtitle="Requests and changes, even when the app is closed"
          leading={<IconBadge icon="mail-outline" tint="orange" />}
          trailingControl={
            <Switch
              label="Ride emails"
              isOn={profile.rideEmailsEnabled}
              onChange={(rideEmailsEnabled) =>
                sync.enqueue(buildUpdate('user', profile.id, { rideEmailsEnabled }))
              }
            />
          }
        />
        <HealthRow />
      </RowGroup>
      <Sheet
        isOpen={isToneSheetOpen}
        onClose={() => setIsToneSheetOpen(false)}
        title="How should nudges sound?"
        subtitle="Only the words change. Neither one ever scolds."
      >
        <ToneChoice />
        <Button size="large" label="Done" onPress={() => setIsToneSheetOpen(false)} />
      </Sheet>
    </>
  );
}
