import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './features/shell/app-providers';
import type { Platform } from './platform/types';

const routes = require.context('./app');

export function registerApp(platform: Platform): void {
  function App(): ReactElement {
    return (
      <AppProviders platform={platform}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
