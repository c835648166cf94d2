import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { PALETTE, type Colors } from '@/constants/theme';

import { SchemeContext } from './useColors';

function defineVariables(colors: Colors): Record<string, string> {
  return vars(Object.fromEntries(Object.entries(colors).map(([key, hex]) => [`--${key}`, hex])));
}

const VARIABLES = { light: defineVariables(PALETTE.light), dark: defineVariables(PALETTE.dark) };

/** Gives the color classes of its descendants their light or dark values. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View className="flex-1 bg-background" style={VARIABLES[scheme]}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </View>
  );
}
