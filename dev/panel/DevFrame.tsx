import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Button, Icon, ScreenTitle } from '@/components/ui';

import { AccountsSection } from './AccountsSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { MailboxSection } from './MailboxSection';
import { NotificationsSection } from './NotificationsSection';

const SIDE_BY_SIDE_WIDTH = 860;

/** Holds the app at a phone's width, with the dev panel behind a handle at the right edge. */
export function DevFrame({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const isHandleHidden = localStorage.getItem('porchlight-dev.isHandleHidden') === 'true';

  return (
    <View className="flex-1 flex-row justify-center bg-surface-inset">
      <View className="max-w-[430px] flex-1 overflow-hidden bg-background">{children}</View>
      {isOpen && (
        <ScrollView
          role="complementary"
          aria-label="Dev panel"
          className={`bg-surface-inset ${isWide ? 'max-w-[430px] flex-1' : 'absolute inset-0'}`}
          contentContainerClassName="gap-section p-gutter"
        >
          <ScreenTitle
            title="Dev panel"
            accessory={
              <Button variant="secondary" label="Close" onPress={() => setIsOpen(false)} />
            }
          />
          <MailboxSection />
          <AccountsSection />
          <ClockSection />
          <NotificationsSection />
          <DeviceSection />
        </ScrollView>
      )}
      {!isOpen && !isHandleHidden && (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          onPress={() => setIsOpen(true)}
          className="absolute right-0 top-1/2 h-12 w-5 items-center justify-center rounded-l-badge bg-foreground opacity-70"
        >
          <Icon name="construct" size={12} color="background" />
        </Pressable>
      )}
    </View>
  );
}
