import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { PressHandler } from '@/lib/useAsyncPress';

import { ScreenFrame, useScrollProps, type ScreenFrameProps } from './ScreenFrame';
import { useRevealFocusedInput } from './useRevealFocusedInput';

const SECTION_GAP = 22;

export interface ScreenProps extends ScreenFrameProps {
  onRefresh?: PressHandler;
}

/** A scrolling screen whose children are its sections. Long lists use `ListScreen`. */
export function Screen({ onRefresh, children, ...frameProps }: ScreenProps): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  const revealProps = useRevealFocusedInput();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        {...scrollProps}
        {...revealProps}
        contentContainerStyle={[
          contentContainerStyle,
          { flexGrow: 1, gap: SECTION_GAP },
          frameProps.footer ? { paddingBottom: SECTION_GAP } : null,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
