import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useUserData } from '@/hooks/useUserData';
import { TAB_CONTENT_PADDING } from './TabScreen';

/** The scrolling content of a tab. Pulling it down syncs records and refreshes content. */
export function TabBody({ children }: { children: ReactNode }): ReactElement {
  const { catchUp } = useUserData();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await catchUp();
    setRefreshing(false);
  }

  return (
    <ScrollView
      contentContainerStyle={[TAB_CONTENT_PADDING, { gap: 20 }]}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
    >
      {children}
    </ScrollView>
  );
}
