import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

const MIN_TILE_WIDTH = 150;
const NARROWEST_CONTENT_WIDTH = 280;

/** Sizes a tile in a wrapping row: two per row, or one when the screen is narrow or text is large. */
export function useTileStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.min(MIN_TILE_WIDTH * fontScale, NARROWEST_CONTENT_WIDTH);
  return { flexGrow: 1, flexBasis: '40%', minWidth };
}

/** Give each tile the class `grow`, so that neighbors have the same height. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const tileStyle = useTileStyle();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.toArray(children).map((tile, index) => (
        <View key={isValidElement(tile) ? tile.key : index} style={tileStyle}>
          {tile}
        </View>
      ))}
    </View>
  );
}
