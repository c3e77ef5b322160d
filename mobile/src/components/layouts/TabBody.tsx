import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { TAB_CONTENT_PADDING } from './TabScreen';

/** The scrolling content of a tab. */
export function TabBody({ children }: { children: ReactNode }): ReactElement {
  const refresh = usePullToRefresh();
  return (
    <ScrollView
      contentContainerStyle={[TAB_CONTENT_PADDING, { gap: 20 }]}
      refreshControl={<RefreshControl {...refresh} />}
    >
      {children}
    </ScrollView>
  );
}
