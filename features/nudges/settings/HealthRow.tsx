import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, ListRow, Notice, Switch, TextButton } from '@/components/ui';
import { useServices } from '@/lib/runtime';

import { useHealthSetting } from './useHealthSetting';

const TITLE = 'Use my step count';

export function HealthRow(): ReactElement {
  const { systemSettings } = useServices();
  const { isAvailable, isEnabled, setEnabled } = useHealthSetting();
  const [wasDenied, setWasDenied] = useState(false);

  async function changeSetting(isRequested: boolean): Promise<void> {
    setWasDenied((await setEnabled(isRequested)) !== isRequested);
  }

  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={
          isAvailable
            ? 'For fitness nudges. Stays on this phone'
            : 'This phone has no health data to read'
        }
        leading={<IconBadge icon="walk-outline" tint="pink" />}
        trailingControl={
          isAvailable && <Switch label={TITLE} isOn={isEnabled} onChange={changeSetting} />
        }
      />
      {wasDenied && (
        <View className="pb-3">
          <Notice
            tint="orange"
            icon="lock-closed-outline"
            message="Health access is off, so fitness tasks nudge at their usual time."
            action={
              <TextButton label="Open settings" onPress={() => systemSettings.openAppSettings()} />
            }
          />
        </View>
      )}
    </>
  );
}
