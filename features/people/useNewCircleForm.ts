import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { getUserMessage } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';
import { generateId } from '@/utils/generateId';

import { buildCircleCreation } from './circleEdits';
import { hasOwnHousehold } from './circles';
import { nameSchema } from './nameSchema';
import { useCircles } from './useCircles';
import { useOwnPerson } from './useOwnPerson';

const newCircleSchema = z.object({ name: nameSchema, isHousehold: z.boolean() });

export interface NewCircleForm {
  control: Control<z.infer<typeof newCircleSchema>>;
  canBeHousehold: boolean;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm(): Promise<void>;
}

export function useNewCircleForm(onCreated: (circleId: string) => unknown): NewCircleForm {
  const sync = useSync();
  const { clock } = useServices();
  const owner = useOwnPerson();
  const circles = useCircles();
  const canBeHousehold = !hasOwnHousehold(circles, owner.id);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(newCircleSchema),
    defaultValues: { name: '', isHousehold: !circles.some((circle) => circle.isHousehold) },
  });
  const { isDirty, isSubmitting } = formState;

  const createCircle = handleSubmit(async ({ name, isHousehold }) => {
    const circle = { id: generateId(), name, isHousehold: isHousehold && canBeHousehold };
    try {
      await sync.enqueue(buildCircleCreation(circle, owner, clock.getNow()));
      await onCreated(circle.id);
    } catch (error) {
      setError('name', { message: getUserMessage(error) });
    }
  });

  async function submitForm(): Promise<void> {
    if (!isSubmitting) await createCircle();
  }

  return { control, canBeHousehold, isDirty, isSubmitting, submitForm };
}
