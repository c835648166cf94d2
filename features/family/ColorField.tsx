import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Field } from '@/components/ui';
import { TINTS, type Tint } from '@/constants/theme';

interface ColorFieldProps {
  /** The name whose initial each choice shows. */
  name: string;
  color: Tint;
  onChange(color: Tint): void;
}

export function ColorField({ name, color, onChange }: ColorFieldProps): ReactElement {
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap gap-0.5">
        {TINTS.map((tint) => (
          <Pressable
            key={tint}
            role="radio"
            aria-label={tint}
            aria-checked={tint === color}
            onPress={() => onChange(tint)}
            className={`rounded-full border-2 p-0.5 active:opacity-60 ${tint === color ? 'border-primary' : 'border-transparent'}`}
          >
            <Avatar name={name} color={tint} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
