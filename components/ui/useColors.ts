import { createContext, use } from 'react';

import { PALETTE, type Colors } from '@/constants/theme';

export type Scheme = keyof typeof PALETTE;

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** Raw color values, for props that take no class. */
export function useColors(): Colors {
  return PALETTE[useScheme()];
}
