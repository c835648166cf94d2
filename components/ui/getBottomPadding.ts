import type { EdgeInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

/** Android's three-button navigation bar fills its whole inset, so controls need a gap above it. */
const GAP_ABOVE_INSET = 8;

/** The padding below controls at the bottom of the screen. */
export function getBottomPadding(insets: EdgeInsets): number {
  return Math.max(insets.bottom + GAP_ABOVE_INSET, GUTTER);
}
