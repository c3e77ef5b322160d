import '../global.css';
import './i18n';
import './stores/language';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AdaptersContext, type Adapters } from './adapters';
import { DataProvider } from './hooks/DataProvider';
import { routes } from './routes';

void preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <DataProvider>
        <ExpoRoot context={routes} />
      </DataProvider>
    </AdaptersContext>
  );
}
