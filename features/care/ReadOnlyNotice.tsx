import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice, TextButton } from '@/components/ui';

export function ReadOnlyNotice({ message }: { message: string }): ReactElement {
  return (
    <Notice
      tint="pink"
      icon="lock-closed-outline"
      message={message}
      action={<TextButton label="See plans" onPress={() => router.push('/plans')} />}
    />
  );
}
