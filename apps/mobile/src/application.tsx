import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import '../global.css';
import { AppProviders } from './features/shell/app-providers';
import type { Services } from './services/services';

void preventAutoHideAsync();

const routeContext = require.context('../app');

export function App({ createServices }: { createServices: () => Services }): ReactNode {
  const [services] = useState(createServices);
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
