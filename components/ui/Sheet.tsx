import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  TextInput,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS } from '@/constants/theme';
import { expireToast } from '@/lib/toast';

import { getBottomPadding } from './getBottomPadding';
import { useSheetRegistration } from './openSheets';
import { getCoveredViewProps } from './screenReader';
import { Text } from './Text';
import { useColors } from './useColors';
import { useHardwareBack } from './useHardwareBack';

const MIN_TOP_GAP = 24;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /**
   * Mounted only while the sheet is visible, in a portal. Keep the state of a text field inside
   * these children: state from outside the portal arrives a render late and moves the cursor.
   */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  // Each opening mounts a new modal, which stays until its closing animation has ended.
  const [opening, setOpening] = useState({ count: 0, isOpen: false, isMounted: false });
  if (props.isOpen !== opening.isOpen) {
    setOpening(
      props.isOpen
        ? { count: opening.count + 1, isOpen: true, isMounted: true }
        : { ...opening, isOpen: false },
    );
  }
  useHardwareBack(props.isOpen, props.onClose);

  if (!opening.isMounted) return null;
  return (
    <SheetModal
      key={opening.count}
      {...props}
      onHidden={() =>
        setOpening((latest) =>
          latest.count === opening.count ? { ...latest, isMounted: false } : latest,
        )
      }
    />
  );
}

function SheetModal(props: SheetProps & { onHidden(): void }): ReactElement {
  const { isOpen, title, subtitle } = props;
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const colors = useColors();
  const { isTopmost } = useSheetRegistration(isOpen);

  // The library keeps the first `onDismiss` that it is given.
  const latestProps = useRef<typeof props | null>(props);
  useEffect(() => {
    latestProps.current = props;
    return () => {
      latestProps.current = null;
    };
  });
  function handleDismiss(): void {
    if (latestProps.current?.isOpen) latestProps.current.onClose();
    latestProps.current?.onHidden();
  }

  const heading = useRef<NativeText>(null);
  const hasOpened = useRef(false);
  function focusHeadingOnce(): void {
    if (hasOpened.current || !heading.current) return;
    hasOpened.current = true;
    // A field with `autoFocus` has taken the screen reader's focus already.
    if (TextInput.State.currentlyFocusedInput()) return;
    AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      // A toast is drawn above sheets, where it would cover their controls.
      expireToast();
      modal.current?.present();
    } else {
      modal.current?.dismiss();
    }
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - MIN_TOP_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={{ backgroundColor: colors.background }}
      onChange={focusHeadingOnce}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={props.onClose}
          className="gap-4 px-gutter pt-1"
          style={{ paddingBottom: getBottomPadding(insets) }}
          {...getCoveredViewProps(!isTopmost)}
        >
          <View>
            <Text ref={heading} variant="section">
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          <IsInSheetContext value>{props.children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { scrim } = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint=""
      style={[style, { backgroundColor: scrim }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, { borderTopLeftRadius: 32, borderTopRightRadius: 32 }]} />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-control-border opacity-40" />
    </View>
  );
}
