import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui';
import { buildUpdate } from '@/lib/sync/edits';
import { useProfile, useSync } from '@/lib/sync/hooks';

import { DUE_SENTENCES } from '../wording';

const TONES = [
  { tone: 'gentle', title: 'Gentle', icon: 'leaf-outline' },
  { tone: 'firm', title: 'Firm', icon: 'flag-outline' },
] as const;

export function ToneChoice(): ReactElement {
  const sync = useSync();
  const profile = useProfile();
  return (
    <View role="radiogroup" aria-label="Notification tone" className="gap-2.5">
      {TONES.map(({ tone, title, icon }) => (
        <OptionCard
          key={tone}
          title={title}
          description={`“${DUE_SENTENCES[tone]}”`}
          icon={icon}
          isSelected={profile.tone === tone}
          onPress={() => sync.enqueue(buildUpdate('user', profile.id, { tone }))}
        />
      ))}
    </View>
  );
}
