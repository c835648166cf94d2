import { router, type Href } from 'expo-router';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { Button, DiscardGuard, Screen, ScreenTitle, StepScreen } from '@/components/ui';
import { goBack } from '@/lib/navigation';

interface FormStep<Input extends FieldValues> {
  title: string;
  subtitle?: string;
  /** The fields that must be valid before the next step. */
  fieldNames: FieldPath<Input>[];
  content: ReactElement;
}

interface CareFormProps<Input extends FieldValues, Values> {
  form: UseFormReturn<Input, unknown, Values>;
  steps: [FormStep<Input>, ...FormStep<Input>[]];
  /** Shows every step on one screen with this title, for editing. */
  singleScreenTitle?: string;
  submitLabel: string;
  /** Resolves to the screen that replaces the form, or to null to go back. */
  onSave(values: Values): Promise<Href | null>;
}

/** The frame of the refill and shuttle forms. It leaves the screen once `onSave` has succeeded. */
export function CareForm<Input extends FieldValues, Values>({
  form,
  steps,
  singleScreenTitle,
  submitLabel,
  onSave,
}: CareFormProps<Input, Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const hasSaved = useRef(false);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex] ?? steps[0];

  function findInvalidStepIndex(): number {
    return steps.findIndex(({ fieldNames }) =>
      fieldNames.some((name) => form.getFieldState(name).invalid),
    );
  }

  function submitForm(): Promise<unknown> {
    return form.handleSubmit(
      async (values) => {
        const nextHref = await onSave(values);
        hasSaved.current = true;
        if (nextHref) router.replace(nextHref);
        else goBack();
      },
      () => setStepIndex(findInvalidStepIndex()),
    )();
  }

  async function showNextStep(): Promise<void> {
    if (await form.trigger(step.fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  const submitButton = <Button size="large" label={submitLabel} onPress={submitForm} />;
  const nextButton = <Button size="large" label="Next" onPress={showNextStep} />;
  return (
    <>
      {singleScreenTitle ? (
        <Screen footer={submitButton}>
          <ScreenTitle title={singleScreenTitle} />
          {steps.map(({ title, content }) => (
            <Fragment key={title}>{content}</Fragment>
          ))}
        </Screen>
      ) : (
        <StepScreen
          stepIndex={stepIndex}
          stepCount={steps.length}
          onStepChange={setStepIndex}
          title={step.title}
          subtitle={step.subtitle}
          footer={stepIndex === steps.length - 1 ? submitButton : nextButton}
        >
          {step.content}
        </StepScreen>
      )}
      <DiscardGuard isDirty={isDirty} hasSaved={() => hasSaved.current} />
    </>
  );
}
