import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Field } from '@/components/ui';
import { TINTS, type Tint } from '@/constants/theme';
import type { Person } from '@/features/people/people';
import { showErrorToast } from '@/lib/toast';

interface ColorFieldProps {
  person: Person;
  onChange(color: Tint): Promise<void>;
}

export function ColorField({ person, onChange }: ColorFieldProps): ReactElement {
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" className="flex-row flex-wrap gap-0.5">
        {TINTS.map((tint) => (
          <Pressable
            key={tint}
            role="radio"
            aria-label={tint}
            aria-checked={tint === person.color}
            onPress={() => onChange(tint).catch(showErrorToast)}
            className={`rounded-full border-2 p-0.5 active:opacity-60 ${tint === person.color ? 'border-primary' : 'border-transparent'}`}
          >
            <Avatar name={person.name} color={tint} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
