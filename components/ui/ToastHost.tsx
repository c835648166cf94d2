import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { expireToast, showErrorToast, TOAST_DURATION_MS, toastStore, undoToast } from '@/lib/toast';

import { footerHeightStore } from './ScreenFooter';
import { useIsScreenReaderEnabled } from './screenReader';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const TAB_BAR_HEIGHT = 54;
/** Covers the padding around the tab bar or a footer. */
const BOTTOM_GAP = 24;
/** Reaching Undo with a screen reader takes longer than a tap. */
const SCREEN_READER_DURATION_MS = 20_000;

export function ToastHost(): ReactElement | null {
  const { toast } = useStore(toastStore);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const controlsHeight = Math.max(useStore(footerHeightStore), TAB_BAR_HEIGHT);
  const durationMs = useIsScreenReaderEnabled() ? SCREEN_READER_DURATION_MS : TOAST_DURATION_MS;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(expireToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  if (!toast) return null;
  return (
    <View
      role="status"
      pointerEvents={toast.onUndo ? 'auto' : 'none'}
      className="absolute inset-x-gutter min-h-[52px] flex-row items-center rounded-field bg-foreground px-4"
      style={{ bottom: Math.max(keyboardHeight, insets.bottom, 8) + controlsHeight + BOTTOM_GAP }}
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
