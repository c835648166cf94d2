import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

/** The error boundary of every route. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <FailureScreen
      message="Something went wrong on this screen. Your changes are safe."
      onRetry={retry}
    />
  );
}
