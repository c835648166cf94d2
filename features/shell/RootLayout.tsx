import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Slot, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { ToastHost, useColors, useScheme } from '@/components/ui';
import { useRuntime, useSessionState } from '@/lib/runtime';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { FailureScreen } from './FailureScreen';

const FONTS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  PlayfairDisplay_600SemiBold,
  ...Ionicons.font,
};

export function RootLayout(): ReactElement | null {
  const { sessions } = useRuntime();
  const { phase } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { background } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isReady = phase !== 'loading' && (areFontsLoaded || fontError !== null);

  useForegroundEffect(() => void sessions.restore());
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      {phase === 'failed' ? (
        <FailureScreen
          message="Porchlight couldn’t open what’s saved on this phone. Nothing was deleted."
          onRetry={() => sessions.restore()}
        />
      ) : (
        <Slot />
      )}
      <ToastHost />
    </ThemeProvider>
  );
}
