import { useState, type ReactElement } from 'react';

import { Button, DiscardGuard, StepScreen, Text } from '@/components/ui';
import { suggestLabel, type Source } from '@/features/calendars/sources/sourceAppearance';
import { buildReconnect } from '@/features/calendars/sources/sourceEdits';
import { showToast } from '@/lib/toast';
import { useFormExit } from '@/lib/useFormExit';

import { FeedPreviewCard } from './FeedPreviewCard';
import { LinkStep } from './LinkStep';
import type { FeedPreview } from './previewFeed';
import { useConnectSources } from './useConnectSources';

interface ReconnectLinkProps {
  source: Source;
  currentUrl: string;
}

export function ReconnectLink({ source, currentUrl }: ReconnectLinkProps): ReactElement {
  const connectSources = useConnectSources();
  const { hasSaved, exitForm } = useFormExit();
  const [link, setLink] = useState(currentUrl);
  const [preview, setPreview] = useState<FeedPreview | null>(null);

  async function reconnectSource(url: string): Promise<void> {
    await connectSources(new Map([[source.id, buildReconnect(source.id, { url })]]));
    showToast({ message: `${source.label} reconnected.` });
    exitForm();
  }

  return (
    <>
      {preview ? (
        <StepScreen
          stepIndex={1}
          stepCount={2}
          onStepChange={() => setPreview(null)}
          title={suggestLabel(preview.name ?? source.label)}
          subtitle="This link works. Is it the right calendar?"
          footer={
            <Button size="large" label="Reconnect" onPress={() => reconnectSource(preview.url)} />
          }
        >
          <FeedPreviewCard preview={preview} color={source.color} />
          <Text variant="secondary" className="px-1">
            Events that are still on it keep their carpools, lists and people. Rides to events that
            are gone will be cancelled.
          </Text>
        </StepScreen>
      ) : (
        <LinkStep
          title={`Reconnect ${source.label}`}
          subtitle="Try the same link again, or paste a new one."
          sourceId={source.id}
          link={link}
          onLinkChange={setLink}
          onPreview={setPreview}
        />
      )}
      <DiscardGuard isDirty={link !== currentUrl} hasSaved={hasSaved} />
    </>
  );
}
