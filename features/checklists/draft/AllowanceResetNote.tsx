import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { Button, Card, Text } from '@/components/ui';
import { UpgradeSheet } from '@/features/plans/UpgradeSheet';
import { useNow } from '@/lib/runtime';
import { formatMonthDay } from '@/utils/formatDate';

export function AllowanceResetNote({ resetsOn }: { resetsOn: string }): ReactElement {
  const now = useNow();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);
  return (
    <Card>
      <Text color="foreground-muted">
        New assists arrive on {formatMonthDay(parseISO(resetsOn), now)}. Lists that you write or
        paste yourself are always free.
      </Text>
      <Button
        variant="secondary"
        label="Get unlimited assists"
        onPress={() => setIsUpgradeOpen(true)}
      />
      <UpgradeSheet
        reason="assists"
        isOpen={isUpgradeOpen}
        onClose={() => setIsUpgradeOpen(false)}
      />
    </Card>
  );
}
