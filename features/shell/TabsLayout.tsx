import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';

import { IsTabScreenContext } from '@/components/ui';
import { AddSheet } from '@/features/today/AddSheet';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  return (
    <IsTabScreenContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onAddPress={() => setIsAddSheetOpen(true)} />}
      />
      <AddSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </IsTabScreenContext>
  );
}
