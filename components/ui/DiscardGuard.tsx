import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  isDirty: boolean;
  /** Read when the screen is about to close, so that a form can leave right after it has saved. */
  hasSaved?(): boolean;
}

/** Asks before a form with unsaved input is left, by any button or gesture. */
export function DiscardGuard({ isDirty, hasSaved }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => {
    if (hasSaved?.()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Leave without saving?"
      message="What you entered here won’t be kept."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
