import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/lib/navigation';

import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

interface StepScreenProps {
  stepIndex: number;
  stepCount: number;
  onStepChange(stepIndex: number): void;
  /** False when the first step has nowhere to go back to. */
  canExit?: boolean;
  title: string;
  subtitle?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One step of a longer form. Back returns to the previous step, and leaves from the first. */
export function StepScreen({
  stepIndex,
  stepCount,
  onStepChange,
  canExit = true,
  title,
  subtitle,
  footer,
  children,
}: StepScreenProps): ReactElement {
  const showPreviousStep = (): void => onStepChange(stepIndex - 1);
  const exitForm = canExit ? goBack : null;
  useHardwareBack(useIsFocused() && stepIndex > 0, showPreviousStep);

  const progress = (
    <>
      <View aria-hidden className="flex-1 flex-row gap-1.5">
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
      <Text variant="secondary">
        {stepIndex + 1} of {stepCount}
      </Text>
    </>
  );

  return (
    <Screen
      key={stepIndex}
      onBack={stepIndex > 0 ? showPreviousStep : exitForm}
      topBar={progress}
      footer={footer}
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
