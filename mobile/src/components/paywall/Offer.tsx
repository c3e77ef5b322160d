import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useProduct } from '@/hooks/useBilling';

interface Props {
  busy: boolean;
  onSubscribe: () => void;
}

/** The store's price with Subscribe, or why there is none. */
export function Offer({ busy, onSubscribe }: Props): ReactElement {
  const { t } = useTranslation();
  const product = useProduct();

  if (product.isPending) return <Skeleton heights={[36, 60]} />;
  if (product.isError) {
    return (
      <>
        <Notice tone="amber" message={t('paywall.priceFailed')} />
        <Button label={t('common.retry')} variant="light" onPress={product.refetch} />
      </>
    );
  }
  if (product.data === null) {
    return <Notice tone="amber" icon={Info} message={t('paywall.outcomes.unavailable')} />;
  }
  return (
    <>
      <Text variant="title" color="white">
        {t('paywall.price', { price: product.data.localizedPrice })}
      </Text>
      <Button label={t('paywall.subscribe')} variant="light" busy={busy} onPress={onSubscribe} />
    </>
  );
}
