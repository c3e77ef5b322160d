import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';

const ROWS = [
  [
    { href: '/daily', label: 'daily.title', icon: CalendarCheck, tone: 'streak' },
    { href: '/lecture', label: 'home.lecture', icon: GraduationCap, tone: 'blue' },
  ],
  [
    { href: '/library', label: 'common.tabs.library', icon: LibraryBig, tone: 'cyan' },
    { href: '/grades', label: 'common.tabs.grades', icon: ChartLine, tone: 'amber' },
    { href: '/notes', label: 'common.tabs.notes', icon: NotebookPen, tone: 'violet' },
  ],
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {ROWS.map((row) => (
        <View key={row[0].href} className="flex-row gap-3">
          {row.map(({ href, label, icon, tone }) => (
            <Touchable
              key={href}
              onPress={() => router.navigate(href)}
              className="flex-1 items-center gap-2 rounded-card border border-line bg-white px-1 py-4"
            >
              <IconDisc icon={icon} tone={tone} />
              <Text
                variant="label"
                maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
                className="text-center"
              >
                {t(label)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
