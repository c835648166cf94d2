import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Field, getFieldBorderClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectButtonProps {
  label: string;
  /** The current choice. Null shows `placeholder`. */
  value: string | null;
  placeholder?: string;
  leading?: ReactNode;
  hasError?: boolean;
  isActive?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. Its accessible name is `label: value`. */
export function SelectButton({
  label,
  value,
  placeholder = 'Choose',
  leading,
  hasError = false,
  isActive = false,
  onPress,
}: SelectButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      className={`min-h-[54px] flex-row items-center gap-2.5 rounded-field border-[1.5px] bg-surface px-4 py-2 active:opacity-70 ${getFieldBorderClassName(hasError, isActive)}`}
    >
      {leading}
      <View className="flex-1">
        <Text color={value === null ? 'foreground-muted' : 'foreground'}>
          {value ?? placeholder}
        </Text>
      </View>
      <Icon name="chevron-down" size={16} color="foreground-muted" />
    </Pressable>
  );
}

type SelectFieldProps = Omit<FieldProps, 'children'> & Omit<SelectButtonProps, 'hasError'>;

export function SelectField({
  isLabelHidden,
  hint,
  error,
  ...buttonProps
}: SelectFieldProps): ReactElement {
  return (
    <Field label={buttonProps.label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <SelectButton {...buttonProps} hasError={Boolean(error)} />
    </Field>
  );
}
