import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field, FormTextField, OptionCard } from '@/components/ui';

import { MAX_HOUSEHOLD_SEATS } from './circles';
import type { NewCircleForm } from './useNewCircleForm';

export function NewCircleFields({ form }: { form: NewCircleForm }): ReactElement {
  const { control, canBeHousehold, submitForm } = form;
  const {
    field: { value: isHousehold, onChange: setIsHousehold },
  } = useController({ control, name: 'isHousehold' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Circle name"
        placeholder={isHousehold ? 'Home' : 'Soccer families'}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {canBeHousehold && (
        <Field label="Who is it for?">
          <View role="radiogroup" aria-label="Who is it for?" className="gap-2.5">
            <OptionCard
              icon="home-outline"
              title="My household"
              description={`Up to ${MAX_HOUSEHOLD_SEATS} people with accounts, who share your plan`}
              isSelected={isHousehold}
              onPress={() => setIsHousehold(true)}
            />
            <OptionCard
              icon="people-outline"
              title="Another group"
              description="A carpool, a team or relatives. They don’t share your plan"
              isSelected={!isHousehold}
              onPress={() => setIsHousehold(false)}
            />
          </View>
        </Field>
      )}
    </>
  );
}
