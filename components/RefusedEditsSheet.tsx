import type { ReactElement } from 'react';

import { useServices } from '@/lib/runtime';
import { useSync, useSyncStatus } from '@/lib/sync/hooks';
import { listTypedTexts } from '@/lib/sync/listTypedTexts';
import { showToast } from '@/lib/toast';

import { Button, ButtonRow, Card, Sheet, Text } from './ui';

/** Says why the server refused queued edits, and offers the typed text back. */
export function RefusedEditsSheet(): ReactElement {
  const sync = useSync();
  const { share } = useServices();
  const entries = useSyncStatus((status) => status.refusedEntries);
  const messages = [...new Set(entries.map((entry) => entry.refusal?.message))];
  const typedText = [...new Set(entries.flatMap(listTypedTexts))].join('\n');

  async function copyTypedText(): Promise<void> {
    await share.copyText(typedText);
    showToast({ message: 'Copied.' });
  }

  return (
    <Sheet
      isOpen={entries.length > 0}
      onClose={() => void sync.dismissRefusals()}
      title={entries.length > 1 ? 'Some changes didn’t go through' : 'That didn’t go through'}
    >
      {messages.map((message) => (
        <Text key={message} role="alert">
          {message}
        </Text>
      ))}
      {typedText !== '' && (
        <Card>
          <Text variant="label">What you typed</Text>
          <Text selectable>{typedText}</Text>
        </Card>
      )}
      <ButtonRow>
        {typedText !== '' && (
          <Button variant="secondary" icon="copy-outline" label="Copy" onPress={copyTypedText} />
        )}
        <Button label="OK" onPress={() => sync.dismissRefusals()} />
      </ButtonRow>
    </Sheet>
  );
}
