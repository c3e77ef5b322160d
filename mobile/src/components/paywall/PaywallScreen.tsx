import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from '@/components/layouts/go-back';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useCheckout, type CheckoutAction, type CheckoutOutcome } from '@/hooks/useBilling';
import { useSubscribed } from '@/hooks/useSubscription';
import { Benefits } from './Benefits';
import { LegalTerms } from './LegalTerms';
import { Offer } from './Offer';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const subscribed = useSubscribed();
  const { mutate, data: outcome, isPending, variables: action } = useCheckout();

  function leaveIfSubscribed(result: CheckoutOutcome): void {
    if (result !== 'subscribed') return;
    showToast('success', t('paywall.outcomes.subscribed'));
    goBack();
  }

  function checkOut(chosen: CheckoutAction): void {
    if (!isPending) mutate(chosen, { onSuccess: leaveIfSubscribed });
  }

  return (
    <StackScreen title={t('paywall.title')}>
      <ScrollBody>
        <View className="gap-4 overflow-hidden rounded-feature p-5">
          <Gradient name="premium" />
          <View className="flex-row items-center gap-3">
            <IconDisc icon={Crown} tone="amber" />
            <View className="flex-1">
              <Text role="heading" variant="section" color="white">
                {t('paywall.plan')}
              </Text>
              <Text variant="small" color="white">
                {t('paywall.period')}
              </Text>
            </View>
          </View>
          <Benefits />
          {subscribed ? (
            <Notice tone="correct" icon={Check} message={t('paywall.active')} />
          ) : (
            <Offer
              busy={isPending && action === 'purchase'}
              onSubscribe={() => checkOut('purchase')}
            />
          )}
        </View>
        {outcome && !subscribed && (
          <Notice tone="amber" message={t(`paywall.outcomes.${outcome}`)} />
        )}
        <Button
          label={t('paywall.restore')}
          variant="light"
          size="compact"
          busy={isPending && action === 'restore'}
          onPress={() => checkOut('restore')}
        />
        <LegalTerms />
      </ScrollBody>
    </StackScreen>
  );
}
