import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, DiscardGuard, StepScreen } from '@/components/ui';
import {
  suggestColor,
  suggestIcon,
  suggestLabel,
} from '@/features/calendars/sources/sourceAppearance';
import { buildSourceCreate } from '@/features/calendars/sources/sourceEdits';
import { SourceFields } from '@/features/calendars/sources/SourceFields';
import { sourceSchema, type SourceFormValues } from '@/features/calendars/sources/sourceForm';
import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';
import { generateId } from '@/utils/generateId';
import { formatCount } from '@/utils/text';

import { FeedPreviewCard } from './FeedPreviewCard';
import { LinkStep } from './LinkStep';
import type { FeedPreview } from './previewFeed';
import { useConnectSources } from './useConnectSources';

export function AddLinkScreen(): ReactElement {
  const { clock } = useServices();
  const { sync, userId } = useSession();
  const connectSources = useConnectSources();
  const { hasSaved, exitForm } = useFormExit();
  const [link, setLink] = useState('');
  const [preview, setPreview] = useState<FeedPreview | null>(null);
  const [defaultValues] = useState<SourceFormValues>(() => ({
    label: '',
    color: suggestColor(sync.getRows('calendarSource').map((source) => source.color)),
    icon: 'calendar',
    audience: { scopeId: userId, personIds: [userId] },
  }));
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(sourceSchema),
    defaultValues,
  });
  const color = useWatch({ control, name: 'color' });

  function showPreview(newPreview: FeedPreview): void {
    const label = suggestLabel(newPreview.name);
    reset({ ...defaultValues, label, icon: suggestIcon(label) });
    setPreview(newPreview);
  }

  const addSource = handleSubmit(async ({ audience, ...appearance }) => {
    const sourceId = generateId();
    const connection = { url: preview?.url };
    const values = { ...appearance, ...audience, type: 'ics' as const, connection };
    const edit = buildSourceCreate(sourceId, values, userId, clock.getNow());
    await connectSources(new Map([[sourceId, edit]]));
    showToast({ message: `${values.label} added.` });
    exitForm();
  });

  return (
    <>
      {preview ? (
        <StepScreen
          stepIndex={1}
          stepCount={2}
          onStepChange={() => setPreview(null)}
          title={suggestLabel(preview.name)}
          subtitle={`${formatCount(preview.upcomingOccurrences.length, 'event')} in the next 12 months`}
          footer={<Button size="large" label="Add calendar" onPress={addSource} />}
        >
          <FeedPreviewCard preview={preview} color={color} />
          <SourceFields control={control} />
        </StepScreen>
      ) : (
        <LinkStep
          title="Add a link"
          subtitle="Paste it once, and it stays up to date."
          link={link}
          onLinkChange={setLink}
          onPreview={showPreview}
        />
      )}
      <DiscardGuard isDirty={link.trim() !== ''} hasSaved={hasSaved} />
    </>
  );
}
