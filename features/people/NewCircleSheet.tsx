import type { ReactElement } from 'react';

import { Button, Sheet, type SheetProps } from '@/components/ui';

import { NewCircleFields } from './NewCircleFields';
import { useNewCircleForm } from './useNewCircleForm';

interface NewCircleSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onCreated(circleId: string): unknown;
}

/** Creates a circle without leaving the form that needs one. */
export function NewCircleSheet({ isOpen, onClose, onCreated }: NewCircleSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="New circle">
      <NewCircleSheetContent
        onCreated={(circleId) => {
          onClose();
          return onCreated(circleId);
        }}
      />
    </Sheet>
  );
}

function NewCircleSheetContent({
  onCreated,
}: Pick<NewCircleSheetProps, 'onCreated'>): ReactElement {
  const form = useNewCircleForm(onCreated);
  return (
    <>
      <NewCircleFields form={form} />
      <Button
        size="large"
        label="Create circle"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
