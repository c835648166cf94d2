import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

/** The error boundary of every route. expo-router hides the splash screen before it renders this. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  // Without the navigation, a link that started the app would reopen its failing screen forever.
  function restartAtToday(): Promise<void> {
    router.replace('/');
    return retry();
  }

  return (
    <FailureScreen
      message="Something went wrong on this screen. Your changes are safe."
      onRetry={restartAtToday}
    />
  );
}
