import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button, ButtonRow, Card, Text } from '@/components/ui';
import { usePeople } from '@/features/people/usePeople';

import type { Source } from './sourceAppearance';
import { SOURCE_ERROR_MESSAGES } from './sourceErrors';

interface SourceErrorCardProps {
  source: Source;
  onRemove(): void;
  /** Shown above the cause. */
  children?: ReactNode;
}

export function SourceErrorCard({
  source,
  onRemove,
  children,
}: SourceErrorCardProps): ReactElement {
  const owner = usePeople().get(source.ownerId);
  const sentences = [
    SOURCE_ERROR_MESSAGES[source.errorCause ?? 'unknown'],
    source.lastSyncAt && 'The events we already had are still here.',
    owner && !owner.isMe && `${owner.name} can reconnect it.`,
  ];
  return (
    <Card tint="orange">
      {children}
      <Text variant="secondary" color="foreground">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {owner?.isMe && (
        <ButtonRow>
          <Button
            label="Reconnect"
            accessibilityLabel={`Reconnect ${source.label}`}
            onPress={() => router.push(`/calendars/${source.id}/reconnect`)}
          />
          <Button
            variant="surface"
            label="Remove"
            accessibilityLabel={`Remove ${source.label}`}
            onPress={onRemove}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
