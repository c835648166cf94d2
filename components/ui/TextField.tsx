import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field, getFieldBorderClassName, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<FieldProps, 'children'>, TextInputProps {
  /** Shown inside the border, below the text. */
  children?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  children,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = getFieldBorderClassName(Boolean(error), isFocused);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className={`rounded-field border-[1.5px] bg-surface ${borderClassName}`}>
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[{ minHeight: 51, paddingHorizontal: 16, paddingVertical: 12 }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {children}
      </View>
    </Field>
  );
}
