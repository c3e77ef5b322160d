import Constants from 'expo-constants';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { openPaywall } from '@/components/paywall/open-paywall';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { openLink } from '@/components/ui/open-link';
import { useLanguage } from '@/hooks/useLanguage';
import { useSubscription } from '@/hooks/useSubscription';
import { formatInstant } from '@/i18n/format';
import { StatusLine } from './StatusLine';

function storePageOf(productId: string | undefined): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const page = 'https://play.google.com/store/account/subscriptions';
  const app = Constants.expoConfig?.android?.package;
  return productId && app ? `${page}?sku=${productId}&package=${app}` : page;
}

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { subscribed, entitlement, proofWaiting } = useSubscription();

  function status(): string {
    if (subscribed && entitlement) {
      return t('settings.premiumUntil', { date: formatInstant(entitlement.expiresAt, language) });
    }
    return t(proofWaiting ? 'paywall.outcomes.waiting' : 'settings.freePlan');
  }

  return (
    <Card className="gap-3">
      <StatusLine icon={Crown} tone="amber" name={t('settings.subscription')} status={status()} />
      {!subscribed && <Button label={t('settings.seePlan')} size="compact" onPress={openPaywall} />}
      <Button
        label={t('settings.manage')}
        icon={ExternalLink}
        variant="light"
        size="compact"
        onPress={() => openLink(storePageOf(entitlement?.productId))}
      />
    </Card>
  );
}
