import { AppProviders } from '@/features/shell/AppProviders';
import { createRuntime, type Runtime } from '@/lib/runtime';
import type { Services } from '@/services/Services';

import { advanceTime, renderRouter } from './renderRouter';

/** Cold-starts the routes of app/ at `initialUrl`, on what `services` has stored. */
export async function renderApp(services: Services, initialUrl = '/'): Promise<Runtime> {
  const runtime = createRuntime(services);
  await renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await advanceTime();
  return runtime;
}
