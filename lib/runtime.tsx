import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Services } from '@/services/Services';
import { configureDateFormats } from '@/utils/formatDate';

import { createApi, type Api } from './api/createApi';
import { SessionManager, type SessionState } from './session/SessionManager';

/** What lives as long as the app's process, whoever is signed in. */
export interface Runtime {
  services: Services;
  sessions: SessionManager;
  /** Sends no session token. */
  publicApi: Api;
  publicQueryClient: QueryClient;
  now: StoreApi<Date>;
}

export function createRuntime(services: Services): Runtime {
  configureDateFormats(services.localization.getPreferences());
  return {
    services,
    sessions: new SessionManager(services),
    publicApi: createApi(services),
    publicQueryClient: new QueryClient({
      defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
    }),
    now: createStore(() => services.clock.getNow()),
  };
}

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  useEffect(() => {
    const { clock, localization } = runtime.services;
    function readDeviceTime(): void {
      configureDateFormats(localization.getPreferences());
      runtime.now.setState(clock.getNow(), true);
    }
    readDeviceTime();
    return clock.subscribe(readDeviceTime);
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.publicQueryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useSessionState(): SessionState {
  return useStore(useRuntime().sessions.store);
}

/** The time to render with, up to 30 seconds old. Event handlers use `services.clock.getNow()`. */
export function useNow(): Date {
  return useStore(useRuntime().now);
}
