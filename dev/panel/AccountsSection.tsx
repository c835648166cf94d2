import type { ReactElement } from 'react';

import { Button, ListRow, RowGroup, Section } from '@/components/ui';
import { useSessionState } from '@/lib/runtime';

import { useDevQuery } from './useDevQuery';

interface SampleAccount {
  id: string;
  name: string;
  email: string;
  description: string;
}

export function AccountsSection(): ReactElement {
  const { session } = useSessionState();
  return (
    <Section title="Accounts">
      <RowGroup>
        {useDevQuery<SampleAccount>('/accounts').map(({ id, name, email, description }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={description}
            selection={{ role: 'radio', isSelected: session?.userId === id }}
            onPress={async () => {
              await window.porchlightDev.signIn(email);
              await window.porchlightDev.adoptDeviceCalendars();
            }}
          />
        ))}
      </RowGroup>
      <Button
        variant="destructive"
        label="Erase the dev database and seed it again"
        onPress={() => window.porchlightDev.resetEverything()}
      />
    </Section>
  );
}
