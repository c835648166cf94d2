import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactElement, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { IsInSheetContext } from './Sheet';
import { useColors } from './useColors';

/** Android paints the selection in `selectionColor` as given, which would hide the text if opaque. */
const SELECTION_ALPHA = Platform.OS === 'android' ? '55' : '';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** Bare editable text in the app's font. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors['foreground-muted']}
      selectionColor={colors.primary + SELECTION_ALPHA}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[
        { minHeight: 44, fontFamily: 'Outfit_400Regular', fontSize: 17, color: colors.foreground },
        style,
      ]}
      {...props}
    />
  );
}
