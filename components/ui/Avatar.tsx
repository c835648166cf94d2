import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/theme';
import { formatList, getInitial } from '@/utils/text';

import { Text } from './Text';
import { getTintForeground, TINT_BACKGROUNDS } from './tints';

const SIZES = {
  small: { className: 'h-7 w-7', variant: 'captionStrong' },
  medium: { className: 'h-9 w-9', variant: 'secondaryStrong' },
  large: { className: 'h-11 w-11', variant: 'cardTitle' },
  huge: { className: 'h-14 w-14', variant: 'cardTitle' },
} as const;

export interface AvatarSubject {
  name: string;
  color: Tint;
}

interface AvatarProps extends AvatarSubject {
  size?: keyof typeof SIZES;
}

/** Decorative: the name must be readable next to it, or in the label of the control around it. */
export function Avatar({ name, color, size = 'medium' }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${SIZES[size].className} ${TINT_BACKGROUNDS[color]}`}
    >
      <Text variant={SIZES[size].variant} color={getTintForeground(color)} allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  people: readonly AvatarSubject[];
  size?: keyof typeof SIZES;
  maxCount?: number;
}

export function AvatarStack({
  people,
  size = 'small',
  maxCount = 3,
}: AvatarStackProps): ReactElement | null {
  if (people.length === 0) return null;
  const hiddenCount = people.length - maxCount;
  return (
    <View
      accessible
      role="img"
      aria-label={formatList(people.map((person) => person.name))}
      className="flex-row items-center pl-2"
    >
      {people.slice(0, maxCount).map((person, index) => (
        <View key={index} className="-ml-2 rounded-full border-2 border-surface">
          <Avatar name={person.name} color={person.color} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" className="ml-1">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}
