import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { AppProviders } from '@/features/shell/AppProviders';
import { runBackgroundRefresh } from '@/features/shell/runBackgroundRefresh';
import { createRuntime, type Runtime } from '@/lib/runtime';
import type { Services } from '@/services/Services';

import { routeContext } from './routeContext';

/** Starts the app on `services`. An entry point can draw its own `Frame` around it. */
export function registerApp(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): Runtime {
  const runtime = createRuntime(services);
  void SplashScreen.preventAutoHideAsync();
  services.backgroundTask.register(() => runBackgroundRefresh(runtime));

  function App(): ReactElement {
    return (
      <AppProviders runtime={runtime}>
        <Frame>
          <ExpoRoot context={routeContext} />
        </Frame>
      </AppProviders>
    );
  }
  registerRootComponent(App);
  return runtime;
}
