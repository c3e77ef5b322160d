import { dailyLevelSchema } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReviewCard } from '@/components/coach/ReviewCard';
import { TabBody } from '@/components/layouts/TabBody';
import { TabScreen } from '@/components/layouts/TabScreen';
import { UnsyncedRow } from '@/components/sync/UnsyncedRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useStreak } from '@/hooks/useDailyResults';
import { useLanguage } from '@/hooks/useLanguage';
import { useSubscribed } from '@/hooks/useSubscription';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/i18n/format';
import { ContinueCard } from './ContinueCard';
import { DailyCard } from './DailyCard';
import { HomeActions } from './HomeActions';
import { Shortcuts } from './Shortcuts';
import { SubscriptionBanner } from './SubscriptionBanner';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const subscribed = useSubscribed();
  const today = useToday();
  const streak = useStreak(today);
  return (
    <TabScreen title={t('common.appName')} actions={<HomeActions streak={streak} />}>
      <TabBody>
        <View>
          <Text variant="label" color="muted">
            {formatDay(today, language, { weekday: 'long', month: 'long', day: 'numeric' })}
          </Text>
          <Section title={t(streak.includesToday ? 'home.greetingDone' : 'home.greeting')}>
            <View className="flex-row gap-3">
              {dailyLevelSchema.options.map((level) => (
                <View key={level} className="flex-1">
                  <DailyCard today={today} level={level} />
                </View>
              ))}
            </View>
          </Section>
        </View>
        <ReviewCard />
        <ContinueCard />
        {!subscribed && <SubscriptionBanner />}
        <UnsyncedRow />
        <Section title={t('home.explore')}>
          <Shortcuts />
        </Section>
      </TabBody>
    </TabScreen>
  );
}
