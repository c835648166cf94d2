import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeRoot } from '@/components/ui';
import { RuntimeProvider, type Runtime } from '@/lib/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <RuntimeProvider runtime={runtime}>
        <ThemeRoot>{children}</ThemeRoot>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
