import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { expireToast, showErrorToast, TOAST_DURATION_MS, toastStore, undoToast } from '@/lib/toast';

import { Text } from './Text';

/** Clears the tab bar and a pinned button. */
const BOTTOM_OFFSET = 78;

export function ToastHost(): ReactElement | null {
  const { toast } = useStore(toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(expireToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      pointerEvents={toast.onUndo ? 'auto' : 'none'}
      className="absolute inset-x-gutter min-h-[52px] flex-row items-center rounded-field bg-foreground px-4"
      style={{ bottom: Math.max(insets.bottom, 8) + BOTTOM_OFFSET }}
    >
      <Text color="background" className="flex-1 py-3">
        {toast.message}
      </Text>
      {toast.onUndo && (
        <Pressable
          role="button"
          onPress={() => undoToast().catch(showErrorToast)}
          className="-mr-4 min-h-11 justify-center px-4 active:opacity-60"
        >
          <Text variant="strong" color="primary-inverse">
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}
