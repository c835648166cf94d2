import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useRevealFocusedInput } from './useRevealFocusedInput';

const INPUT_HEIGHT = 50;

/** Shrinks a scroll view at offset 0 to 300 points, and returns its `scrollTo` mock. */
function shrinkViewport({ inputTop }: { inputTop: number }) {
  const measureLayout = (_: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, inputTop, 350, INPUT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  const scrollTo = jest.fn();
  const props = renderHook(useRevealFocusedInput).result.current;
  Object.assign(props.ref, { current: { scrollTo } });
  Object.assign(props.innerViewRef, { current: {} });

  props.onLayout?.({ nativeEvent: { layout: { height: 300 } } } as never);
  return scrollTo;
}

test('a covered input is scrolled into view, with room for its error', () => {
  expect(shrinkViewport({ inputTop: 500 })).toHaveBeenCalledWith({ y: 290 });
});

test('a visible input causes no scrolling', () => {
  expect(shrinkViewport({ inputTop: 100 })).not.toHaveBeenCalled();
});
