import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field, getFieldBorderClassName, IconButton, TextInput } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';

import { countLines, parseItemLines } from './itemText';

const APPROXIMATE_LINE_LENGTH = 32;
const MAX_VISIBLE_LINE_COUNT = 4;

interface ItemComposerProps {
  text: string;
  onChangeText(text: string): void;
  getItemCount(): number;
  onAdd(texts: string[]): unknown;
  autoFocus?: boolean;
}

/** Return adds the typed item and keeps the keyboard open. Each pasted line becomes an item. */
export function ItemComposer({
  text,
  onChangeText,
  getItemCount,
  onAdd,
  autoFocus,
}: ItemComposerProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const lineCount = Math.max(countLines(text), Math.ceil(text.length / APPROXIMATE_LINE_LENGTH));

  async function addLines(input: string): Promise<void> {
    const parsed = parseItemLines(input, getItemCount());
    onChangeText(parsed.remainder);
    setError(parsed.error);
    try {
      if (parsed.texts.length > 0) await onAdd(parsed.texts);
    } catch (cause) {
      onChangeText(input);
      setError(getUserMessage(cause));
    }
  }

  function changeText(input: string): void {
    if (countLines(input) > countLines(text)) return void addLines(input);
    onChangeText(input);
    setError(null);
  }

  return (
    <Field label="Add an item" isLabelHidden error={error}>
      <View
        className={`flex-row items-center rounded-field border-[1.5px] bg-surface pr-1.5 ${getFieldBorderClassName(error !== null, isFocused)}`}
      >
        {/* A single-line input would turn pasted line breaks into spaces. */}
        <TextInput
          multiline
          numberOfLines={Math.min(lineCount, MAX_VISIBLE_LINE_COUNT)}
          submitBehavior="submit"
          returnKeyType="next"
          aria-label="Add an item"
          placeholder="Add an item"
          autoFocus={autoFocus}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => addLines(text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ flex: 1, maxHeight: 120, paddingLeft: 16, paddingVertical: 14 }}
        />
        <IconButton variant="plain" icon="add" label="Add item" onPress={() => addLines(text)} />
      </View>
    </Field>
  );
}
