import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSheetOpen } from './openSheets';
import { getCoveredViewProps } from './screenReader';

/** Draws the sheets of `children` above them, and keeps screen readers inside an open sheet. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetModalProvider>
      <CoveredContent>{children}</CoveredContent>
    </BottomSheetModalProvider>
  );
}

function CoveredContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" {...getCoveredViewProps(useIsSheetOpen())}>
      {children}
    </View>
  );
}
