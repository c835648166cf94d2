import { useState, type ReactElement } from 'react';

import { Button, ProgressBar, StepScreen, TextField } from '@/components/ui';
import { getUserMessage } from '@/lib/api/errors';
import { useServices } from '@/lib/runtime';
import { useSync } from '@/lib/sync/hooks';

import { LinkHelp } from './LinkHelp';
import { previewFeed, type FeedPreview } from './previewFeed';

interface LinkStepProps {
  title: string;
  subtitle: string;
  /** The source being reconnected, whose own link is not a duplicate. */
  sourceId?: string;
  link: string;
  onLinkChange(link: string): void;
  onPreview(preview: FeedPreview): void;
}

/** The first of two steps. It continues only with a link that yields a calendar. */
export function LinkStep(props: LinkStepProps): ReactElement {
  const { title, subtitle, sourceId, link, onLinkChange, onPreview } = props;
  const services = useServices();
  const sync = useSync();
  const [error, setError] = useState<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const isChecking = progress !== null;

  function findDuplicateLabel(url: string): string | undefined {
    const connection = sync
      .getRows('calendarConnection')
      .find((candidate) => candidate.url === url && candidate.id !== sourceId);
    return connection && sync.getTable('calendarSource').get(connection.id)?.label;
  }

  async function checkLink(): Promise<void> {
    if (isChecking) return;
    if (link.trim() === '') return setError('Paste the calendar’s link here.');
    setError(null);
    setProgress(0);
    try {
      const preview = await previewFeed(services, link, setProgress);
      const duplicateLabel = findDuplicateLabel(preview.url);
      if (duplicateLabel) setError(`You’ve already added this link, as ${duplicateLabel}.`);
      else onPreview(preview);
    } catch (previewError) {
      setError(getUserMessage(previewError));
    }
    setProgress(null);
  }

  return (
    <StepScreen
      stepIndex={0}
      stepCount={2}
      onStepChange={() => undefined}
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {progress ? <ProgressBar label="Reading the calendar" fraction={progress} /> : null}
          <Button size="large" label="Check link" isBusy={isChecking} onPress={checkLink} />
        </>
      }
    >
      <TextField
        label="Calendar link"
        placeholder="https://… or webcal://…"
        hint="The link stays private, even if you share."
        error={error}
        value={link}
        onChangeText={onLinkChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={checkLink}
      />
      <LinkHelp />
    </StepScreen>
  );
}
