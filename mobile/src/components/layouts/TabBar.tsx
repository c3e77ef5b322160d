import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabButton } from './TabButton';

const TABS = [
  { route: 'index', label: 'common.tabs.home', icon: House, tone: 'blue' },
  { route: 'library', label: 'common.tabs.library', icon: LibraryBig, tone: 'cyan' },
  { route: 'grades', label: 'common.tabs.grades', icon: ChartLine, tone: 'amber' },
  { route: 'notes', label: 'common.tabs.notes', icon: NotebookPen, tone: 'violet' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const current = state.routes[state.index].name;
  return (
    <View
      role="tablist"
      className="-mx-px flex-row rounded-t-feature border border-b-0 border-line bg-white px-2 pt-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {TABS.map(({ route, label, icon, tone }) => (
        <TabButton
          key={route}
          icon={icon}
          tone={tone}
          label={t(label)}
          selected={route === current}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}
