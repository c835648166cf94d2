import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, TextButton } from '@/components/ui';
import { useRows } from '@/lib/sync/hooks';

/** One line for all the sources in error, or nothing. */
export function SourceErrorLine(): ReactElement | null {
  const [firstSource, ...otherSources] = useRows('calendarSource').filter(
    ({ status }) => status === 'error',
  );
  if (!firstSource) return null;
  return (
    <Notice
      tint="orange"
      icon="link-outline"
      message={
        otherSources.length === 0
          ? `${firstSource.label} isn’t syncing.`
          : `${otherSources.length + 1} calendars aren’t syncing.`
      }
      action={<TextButton label="See why" onPress={() => router.push('/calendars')} />}
    />
  );
}
