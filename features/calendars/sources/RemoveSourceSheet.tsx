import type { ReactElement } from 'react';

import { ConfirmSheet, type SheetProps } from '@/components/ui';
import { addPreviews, buildDelete, previewRemove } from '@/lib/sync/edits';
import { useRow, useSync } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast';

import type { Source } from './sourceAppearance';

interface RemoveSourceSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  source: Source;
  onRemoved?(): void;
}

export function RemoveSourceSheet({
  source,
  onRemoved,
  ...sheetProps
}: RemoveSourceSheetProps): ReactElement {
  const sync = useSync();
  const circle = useRow('circle', source.scopeId);
  const audience = circle ? ` for everyone in ${circle.name}` : '';
  const consequence =
    source.type === 'manual'
      ? `Its events will be deleted${audience}, and can’t be brought back.`
      : `Its events will leave Porchlight${audience}. The original calendar isn’t changed.`;

  async function removeSource(): Promise<void> {
    const eventRemovals = sync
      .getRows('event')
      .filter((event) => event.sourceId === source.id)
      .map((event) => previewRemove('event', event.id));
    await sync.enqueue(addPreviews(buildDelete('calendarSource', source.id), eventRemovals));
    showToast({ message: `${source.label} removed.` });
    onRemoved?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Remove ${source.label}?`}
      message={`${consequence} Carpools and lists stay.`}
      confirmLabel="Remove calendar"
      cancelLabel="Keep it"
      onConfirm={removeSource}
    />
  );
}
