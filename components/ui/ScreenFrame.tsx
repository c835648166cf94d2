import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';
import { goBack } from '@/lib/navigation';
import { useAsyncPress, type PressHandler } from '@/lib/useAsyncPress';

import { IconButton } from './IconButton';
import { getBottomPadding } from './getBottomPadding';
import { useIsSheetOpen } from './openSheets';
import { ScreenFooter } from './ScreenFooter';
import { useColors } from './useColors';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Keeps the last row clear of a toast. */
const CONTENT_BOTTOM_PADDING = 72;
const MIN_EDGE_INSET = 12;

/** True inside the tab navigator, whose screens have no back button and sit above the tab bar. */
export const IsTabScreenContext = createContext(false);

export interface ScreenFrameProps {
  /** Replaces the back button's default action. Null removes the button. */
  onBack?: PressHandler | null;
  /** Fills the top bar beside the back button, aligned to the right. */
  topBar?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The safe areas, top bar and footer around a screen's scrolling content. */
export function ScreenFrame({
  onBack = goBack,
  topBar,
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isTabScreen = use(IsTabScreenContext);
  const hasTopBar = !isTabScreen && Boolean(onBack ?? topBar);
  const keyboardHeight = useKeyboardHeight();
  // The keyboard belongs to the sheet while one is open.
  const keyboardInset = useIsSheetOpen() ? 0 : keyboardHeight;
  const isAboveBottomInset = isTabScreen || keyboardInset > 0;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: Math.max(insets.top, MIN_EDGE_INSET), paddingBottom: keyboardInset }}
    >
      {hasTopBar && (
        <View className="min-h-14 flex-row items-center gap-3 px-gutter py-1.5">
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          <View className="flex-1 flex-row items-center justify-end gap-2">{topBar}</View>
        </View>
      )}
      {children}
      {footer ? (
        <ScreenFooter
          bottomPadding={isAboveBottomInset ? MIN_EDGE_INSET : getBottomPadding(insets)}
        >
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

/** The props that every screen's scroll view or virtualized list shares. */
export function useScrollProps(onRefresh?: PressHandler): {
  keyboardShouldPersistTaps: 'handled';
  contentContainerStyle: { paddingHorizontal: number; paddingTop: number; paddingBottom: number };
  refreshControl?: ReactElement<RefreshControlProps>;
} {
  const { isBusy, handlePress } = useAsyncPress(onRefresh);
  const { primary, surface } = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = use(IsTabScreenContext) ? 0 : insets.bottom;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingTop: 6,
      paddingBottom: CONTENT_BOTTOM_PADDING + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={handlePress}
        tintColor={primary}
        colors={[primary]}
        progressBackgroundColor={surface}
      />
    ),
  };
}
