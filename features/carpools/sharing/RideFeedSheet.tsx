import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  type SheetProps,
} from '@/components/ui';
import { useOnlineCommand } from '@/features/people/useOnlineCommand';
import { useServices } from '@/lib/runtime';
import { useRows } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';

const SUBSCRIPTION_STEPS = [
  { app: 'Apple Calendar', steps: 'Calendars, Add Calendar, Add Subscription Calendar' },
  { app: 'Google Calendar', steps: 'On the web: Other calendars, From URL' },
  { app: 'Outlook', steps: 'On the web: Add calendar, Subscribe from web' },
];

/** Creates, copies and revokes the link of the user's "My rides" feed. */
export function RideFeedSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { share } = useServices();
  const runOnlineCommand = useOnlineCommand();
  const hasFeed = useRows('rideFeed').length > 0;
  const [isConfirmingRevocation, setIsConfirmingRevocation] = useState(false);

  async function copyFeedUrl(): Promise<void> {
    const { url } = await runOnlineCommand((api) => api.request('post', '/ride-feed', {}));
    await share.copyText(url);
    showToast({ message: 'Link copied. Paste it into your calendar app.' });
  }

  async function revokeFeed(): Promise<void> {
    await runOnlineCommand((api) => api.request('delete', '/ride-feed', {}));
    showToast({ message: 'The link is turned off.' });
  }

  function askToRevoke(): void {
    onClose();
    setIsConfirmingRevocation(true);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title="My rides"
        subtitle="The rides you drive, in any calendar app. Copy your link and paste it there."
      >
        <RowGroup>
          {SUBSCRIPTION_STEPS.map(({ app, steps }) => (
            <ListRow key={app} title={app} subtitle={steps} />
          ))}
        </RowGroup>
        <Notice
          tint="green"
          icon="lock-closed-outline"
          message="Keep it to yourself: anyone with the link can see your rides."
        />
        <View className="gap-2">
          <Button size="large" icon="copy-outline" label="Copy my link" onPress={copyFeedUrl} />
          {hasFeed && (
            <Button size="large" variant="secondary" label="Turn off link" onPress={askToRevoke} />
          )}
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingRevocation}
        onClose={() => setIsConfirmingRevocation(false)}
        title="Turn off this link?"
        message="Calendars that use it stop getting your rides. You can make a new link any time."
        confirmLabel="Turn it off"
        onConfirm={revokeFeed}
      />
    </>
  );
}
