import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Screen } from '@/components/ui';
import type { PressHandler } from '@/lib/useAsyncPress';

interface FailureScreenProps {
  message: string;
  onRetry: PressHandler;
  /** Another way on, below the retry button. */
  children?: ReactNode;
}

export function FailureScreen({ message, onRetry, children }: FailureScreenProps): ReactElement {
  return (
    <Screen onBack={null}>
      <View className="grow justify-center">
        <EmptyState icon="bulb-outline" tint="yellow" title="That didn’t load" message={message}>
          <View className="gap-2">
            <Button label="Try again" onPress={onRetry} />
            {children}
          </View>
        </EmptyState>
      </View>
    </Screen>
  );
}
