import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** The height of the focused screen's footer controls, which a toast must not cover. */
export const footerHeightStore = createStore(() => 0);

interface ScreenFooterProps {
  bottomPadding: number;
  children: ReactNode;
}

export function ScreenFooter({ bottomPadding, children }: ScreenFooterProps): ReactElement {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    footerHeightStore.setState(height);
    return () => footerHeightStore.setState(0);
  }, [isFocused, height]);

  return (
    <View className="px-gutter pt-3" style={{ paddingBottom: bottomPadding }}>
      <View className="gap-2" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </View>
  );
}
