import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_BUTTON_WIDTH = 128;

/** Lays buttons out at equal widths, and stacks them when the screen is narrow or text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((button, index) => (
        <View key={index} className="grow" style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}>
          {button}
        </View>
      ))}
    </View>
  );
}
