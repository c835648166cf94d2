import type { ReactElement } from 'react';

import { IconBadge, ListRow, RowGroup, Screen, ScreenTitle, type IconName } from '@/components/ui';
import type { Tint } from '@/constants/theme';

interface FactGroup {
  label: string;
  tint: Tint;
  facts: { icon: IconName; title: string; text: string }[];
}

const FACT_GROUPS: FactGroup[] = [
  {
    label: 'Never leaves this phone',
    tint: 'green',
    facts: [
      {
        icon: 'walk-outline',
        title: 'Steps and workouts',
        text: 'We can’t see them, or even whether you turned this on.',
      },
      {
        icon: 'document-text-outline',
        title: 'Event notes and guests',
        text: 'The same goes for every calendar that you haven’t added.',
      },
    ],
  },
  {
    label: 'Stored with your account',
    tint: 'blue',
    facts: [
      {
        icon: 'person-outline',
        title: 'Your profile',
        text: 'Name, email, time zone, nudge settings and plan.',
      },
      {
        icon: 'calendar-outline',
        title: 'Calendars you add',
        text: 'Each event’s title, times and place, and the calendar’s link.',
      },
      {
        icon: 'checkbox-outline',
        title: 'What you create',
        text: 'Tasks, lists, rides, refills and the people in your circles.',
      },
    ],
  },
  {
    label: 'Who else sees what',
    tint: 'purple',
    facts: [
      {
        icon: 'people-outline',
        title: 'Your circles',
        text: 'Your name and what you share with them. Never your calendar links.',
      },
      {
        icon: 'car-outline',
        title: 'Anyone with a ride link',
        text: 'The rides on that link, until it’s turned off.',
      },
      {
        icon: 'sparkles-outline',
        title: 'List drafts',
        text: 'When you ask for one, the event’s title, dates, place and your note may go to an AI service.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle
        title="Privacy"
        subtitle="No ads and no tracking. What you add is private until you share it."
      />
      {FACT_GROUPS.map(({ label, tint, facts }) => (
        <RowGroup key={label} label={label}>
          {facts.map(({ icon, title, text }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={text}
              leading={<IconBadge icon={icon} tint={tint} />}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
