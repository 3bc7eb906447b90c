import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type IconTab, IconTabs } from '../../components/icon-tabs';

/** Each value is a route name. */
const TABS: readonly IconTab<string>[] = [
  { value: 'index', label: 'Designs', icon: House },
  { value: 'palettes', label: 'Palettes', icon: SwatchBook },
  { value: 'textures', label: 'Textures', icon: BrickWall },
  { value: 'settings', label: 'Settings', icon: Settings },
];

function renderTabBar({ state: { routes, index }, navigateToTab }: BottomTabBarProps): ReactElement {
  function openTab(routeName: string): void {
    const route = routes.find(({ name }) => name === routeName);
    if (route) navigateToTab(route.key);
  }
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']}>
      <IconTabs label="Sections" tabs={TABS} value={routes[index].name} onChange={openTab} />
    </SafeAreaView>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ value }) => (
        <Tabs.Screen key={value} name={value} />
      ))}
    </Tabs>
  );
}
