import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Field, FormTextField, Icon } from '@/components/ui';
import { SOURCE_COLORS } from '@/constants/theme';
import { AudienceFields } from '@/features/calendars/AudienceFields';

import { SOURCE_COLOR_LABELS, SOURCE_ICONS, type SourceIcon } from './sourceAppearance';
import type { SourceFormValues } from './sourceForm';

export function SourceFields({ control }: { control: Control<SourceFormValues> }): ReactElement {
  const { field: audience } = useController({ control, name: 'audience' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: icon } = useController({ control, name: 'icon' });

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <AudienceFields
        peopleLabel="Whose events"
        peopleHint="We’ll look for overlaps for each person. Any event can have its own people."
        value={audience.value}
        onChange={audience.onChange}
      />
      <SwatchGroup label="Color">
        {SOURCE_COLORS.map((value, index) => (
          <Swatch
            key={value}
            label={SOURCE_COLOR_LABELS[index] ?? value}
            color={value}
            isSelected={value === color.value}
            onPress={() => color.onChange(value)}
          >
            {value === color.value && <Icon name="checkmark" color="on-source" />}
          </Swatch>
        ))}
      </SwatchGroup>
      <SwatchGroup label="Icon">
        {(Object.keys(SOURCE_ICONS) as SourceIcon[]).map((value) => (
          <Swatch
            key={value}
            label={`${SOURCE_ICONS[value].label} icon`}
            color={value === icon.value ? color.value : undefined}
            isSelected={value === icon.value}
            onPress={() => icon.onChange(value)}
          >
            <Icon
              name={SOURCE_ICONS[value].name}
              color={value === icon.value ? 'on-source' : 'foreground-muted'}
            />
          </Swatch>
        ))}
      </SwatchGroup>
    </>
  );
}

function SwatchGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {children}
      </View>
    </Field>
  );
}

interface SwatchProps {
  label: string;
  color: string | undefined;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

function Swatch({ label, color, isSelected, onPress, children }: SwatchProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      <View
        className="h-[38px] w-[38px] items-center justify-center rounded-badge bg-surface-inset"
        style={color ? { backgroundColor: color } : undefined}
      >
        {children}
      </View>
    </Pressable>
  );
}
