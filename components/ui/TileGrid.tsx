import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

export const MIN_TILE_WIDTH = 150;

/** Two columns, or one when the screen is narrow or text is large. Give each tile `grow`. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children).map((tile, index) => (
        <View
          key={isValidElement(tile) ? tile.key : index}
          className="grow basis-[40%]"
          style={{ minWidth: Math.min(MIN_TILE_WIDTH * fontScale, 280) }}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}
