import { useColorScheme } from 'react-native';

import { PALETTE, type Colors } from '@/constants/theme';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Raw color values, for props that take no class. */
export function useColors(): Colors {
  return PALETTE[useScheme()];
}
