import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAdapters } from '@/adapters';
import { StateCard } from '@/components/ui/StateCard';

/** Replaces the app when a screen throws. Records live above it, so none is lost. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();

  useEffect(() => {
    hideSplash();
    crashReporter.report(error);
  }, [crashReporter, error]);

  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-4 py-16">
      <StateCard
        icon={CircleAlert}
        tone="wrong"
        title={t('common.errorTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.goHome'), onPress: retry }}
      />
    </ScrollView>
  );
}
