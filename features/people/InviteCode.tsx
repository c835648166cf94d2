import type { ReactElement } from 'react';

import { Button, ButtonRow, Card, Notice, Text } from '@/components/ui';
import { useNow, useServices } from '@/lib/runtime';
import { showToast } from '@/lib/toast';
import { formatMonthDay } from '@/utils/formatDate';

import { composeInviteMessage, formatInviteCode, type Invite } from './invites';
import { usePeople } from './usePeople';

interface InviteCodeProps {
  invite: Invite;
  circleName: string;
}

/** An invite's code with the ways to pass it on, or who used it. */
export function InviteCode({ invite, circleName }: InviteCodeProps): ReactElement {
  const { apiUrl, share } = useServices();
  const people = usePeople();
  const expiryDate = formatMonthDay(new Date(invite.expiresAt), useNow());
  const code = formatInviteCode(invite.code);

  async function copyCode(): Promise<void> {
    await share.copyText(code);
    showToast({ message: 'Code copied.' });
  }

  if (invite.usedBy) {
    const name = people.get(invite.usedBy)?.name ?? 'Someone';
    return <Notice tint="green" icon="checkmark-circle-outline" message={`${name} has joined.`} />;
  }
  return (
    <>
      {invite.email && (
        <Notice tint="green" icon="mail-outline" message={`Emailed to ${invite.email}.`} />
      )}
      <Card tint="purple" className="items-center">
        <Text variant="label" color="tint-purple-foreground">
          Invite code
        </Text>
        <Text
          selectable
          variant="cardTitle"
          maxFontSizeMultiplier={1.1}
          style={{ fontSize: 30, lineHeight: 36, letterSpacing: 2 }}
        >
          {code}
        </Text>
        <Text variant="secondary" className="text-center">
          Works for one person, until {expiryDate}
        </Text>
      </Card>
      <ButtonRow>
        <Button
          icon="share-outline"
          label="Share link"
          onPress={() => share.shareText(composeInviteMessage(apiUrl, circleName, invite.code))}
        />
        <Button variant="secondary" icon="copy-outline" label="Copy code" onPress={copyCode} />
      </ButtonRow>
    </>
  );
}
