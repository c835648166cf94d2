import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar, Icon } from '@/components/ui';
import { getPersonLabel, type Person } from '@/features/people/people';

interface AssigneeButtonProps {
  itemText: string;
  assignee: Person | undefined;
  onPress(): void;
}

export function AssigneeButton({ itemText, assignee, onPress }: AssigneeButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Assign ${itemText}: ${assignee ? getPersonLabel(assignee) : 'Anyone'}`}
      onPress={onPress}
      className="-mr-2 h-11 w-11 items-center justify-center active:opacity-60"
    >
      {assignee ? (
        <Avatar name={assignee.name} color={assignee.color} size="small" />
      ) : (
        <View className="h-7 w-7 items-center justify-center rounded-full border border-dashed border-control-border">
          <Icon name="person-add-outline" size={14} color="foreground-muted" />
        </View>
      )}
    </Pressable>
  );
}
