import type { ReactElement } from 'react';

import { Card, Section, Text, TextButton } from '@/components/ui';

import { useDevQuery } from './useDevQuery';

const MAX_SHOWN_EMAILS = 5;

interface Email {
  id: string;
  to: string;
  subject: string;
  text: string;
}

export function MailboxSection(): ReactElement {
  const emails = useDevQuery<Email>('/mailbox').slice(0, MAX_SHOWN_EMAILS);
  return (
    <Section title="Mailbox">
      {emails.length === 0 && <Text variant="secondary">No emails yet.</Text>}
      {emails.map(({ id, to, subject, text }) => {
        const link = /https?:\/\/\S+/.exec(text)?.[0];
        return (
          <Card key={id}>
            <Text variant="label">To {to}</Text>
            <Text variant="strong">{subject}</Text>
            <Text variant="secondary">{text.replaceAll('\n\n', '\n')}</Text>
            {link && <TextButton label="Open link" onPress={() => location.assign(link)} />}
          </Card>
        );
      })}
    </Section>
  );
}
