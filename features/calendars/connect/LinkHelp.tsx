import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ChoiceChips, Section, Text } from '@/components/ui';

import { LINK_PROVIDERS } from './linkProviders';

const SCHOOL_OR_TEAM = {
  name: 'School or team',
  steps: [
    'Open the calendar on the school’s or team’s site or app.',
    'Look for Subscribe, Sync, iCal or ICS.',
    'Press and hold that link, then copy it.',
  ],
};
const PROVIDERS = [SCHOOL_OR_TEAM, ...LINK_PROVIDERS];

export function LinkHelp(): ReactElement {
  const [providerIndex, setProviderIndex] = useState(0);
  return (
    <Section title="Where to find it">
      <ChoiceChips
        label="Calendar service"
        layout="scroll"
        options={PROVIDERS.map(({ name }, index) => ({ value: index, label: name }))}
        value={providerIndex}
        onChange={setProviderIndex}
      />
      <Card>
        {PROVIDERS[providerIndex]?.steps.map((step, index) => (
          <View key={step} className="flex-row items-start gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-tint-blue">
              <Text variant="captionStrong" color="tint-blue-foreground">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
