import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from './features/shell/app-providers';
import type { Platform } from './platform/types';

const routes = require.context('./app');

export function registerApp(platform: Platform): void {
  // The first screen hides the splash screen, once the fonts and the library have loaded.
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <AppProviders platform={platform}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
