import { useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the field's error or hint. */
const MARGIN_BELOW_INPUT = 40;

type RevealProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
};

/** Props for a scroll view that keeps its focused input visible when the keyboard shrinks it. */
export function useRevealFocusedInput(): RevealProps {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    // The callback is not called for an input outside the scroll view, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const minOffset = Math.min(y, y + height + MARGIN_BELOW_INPUT - layout.height);
      if (offset.current < minOffset) scrollView.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    ref: scrollView,
    innerViewRef: content as RefObject<View>,
    onLayout: revealFocusedInput,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    scrollEventThrottle: 100,
  };
}
