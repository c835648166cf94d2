import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, HouseIllustration, Notice, Screen, Text } from '@/components/ui';
import { useSessionState } from '@/lib/runtime';

import { OAuthButtons } from './oauth/OAuthButtons';

const MAX_ILLUSTRATION_WIDTH = 300;
/** On a short screen the picture shrinks, so that the name and the buttons stay in view. */
const ILLUSTRATION_WIDTH_PER_SCREEN_HEIGHT = 0.36;

export function WelcomeScreen({ notice }: { notice?: ReactNode }): ReactElement {
  const { wasExpired } = useSessionState();
  const { height } = useWindowDimensions();
  const illustrationWidth = Math.min(
    MAX_ILLUSTRATION_WIDTH,
    height * ILLUSTRATION_WIDTH_PER_SCREEN_HEIGHT,
  );
  return (
    <Screen
      onBack={null}
      footer={
        <>
          <Button
            size="large"
            icon="mail-outline"
            label="Continue with email"
            onPress={() => router.push('/sign-in')}
          />
          <OAuthButtons />
          <Text variant="secondary" className="pt-2 text-center">
            No password to remember.
          </Text>
        </>
      }
    >
      {wasExpired && (
        <Notice
          tint="yellow"
          icon="key-outline"
          message="Please sign in again. Any changes waiting on this phone will sync once you do."
        />
      )}
      {notice}
      <View className="grow justify-center gap-1">
        <HouseIllustration width={illustrationWidth} />
        <Text variant="display" className="pt-5 text-center">
          Porchlight
        </Text>
        <Text color="foreground-muted" className="text-center" style={{ lineHeight: 26 }}>
          Every calendar, ride and to-do.{'\n'}Only what needs you,
          when&nbsp;it&nbsp;needs&nbsp;you.
        </Text>
      </View>
    </Screen>
  );
}
