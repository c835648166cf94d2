import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, ButtonRow, Card, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { useNow } from '@/lib/runtime';
import type { LocalNudge, NudgeAction } from '@/services/push/PushService';
import { formatDayAndTime } from '@/utils/formatDate';

const MAX_SHOWN_NUDGES = 8;
const ACTIONS: Record<LocalNudge['category'], NudgeAction[]> = {
  none: ['open'],
  done_or_snooze: ['open', 'done', 'snooze'],
  drive: ['open', 'drive'],
};

export function NotificationsSection(): ReactElement {
  const { push } = window.porchlightDev.services;
  const { delivered, scheduled } = useStore(push.store);
  const now = useNow();
  const shownNudges = delivered.filter((nudge) => !nudge.isDismissed).slice(-MAX_SHOWN_NUDGES);

  return (
    <Section title="Notifications">
      <Text variant="secondary">
        {delivered.length} delivered, {scheduled.length} waiting
      </Text>
      {shownNudges.reverse().map(({ id, title, body, category, deliveredAt }) => (
        <Card key={id + deliveredAt}>
          <Text variant="label">{formatDayAndTime(new Date(deliveredAt), now)}</Text>
          <Text variant="strong">{title}</Text>
          <Text>{body}</Text>
          <ButtonRow>
            {ACTIONS[category].map((action) => (
              <Button
                key={action}
                variant="secondary"
                label={action}
                onPress={() => push.respond(id, action)}
              />
            ))}
          </ButtonRow>
        </Card>
      ))}
      {scheduled.length > 0 && (
        <RowGroup label="Waiting">
          {scheduled.slice(0, MAX_SHOWN_NUDGES).map(({ id, body, fireAt }) => (
            <ListRow key={id} title={formatDayAndTime(new Date(fireAt), now)} subtitle={body} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
