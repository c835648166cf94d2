import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './screenReader';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading already says it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, isLabelHidden, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="label" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="tint-pink-foreground" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function getFieldBorderClassName(hasError: boolean, isActive: boolean): string {
  if (hasError) return 'border-tint-pink-foreground';
  return isActive ? 'border-primary' : 'border-border';
}
