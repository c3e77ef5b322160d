import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Skeleton } from './Skeleton';
import { StateCard } from './StateCard';

interface Props {
  status: 'loading' | 'offline' | 'error';
  onRetry: () => void;
  /** The heights of the blocks shown while loading. */
  skeleton?: number[];
  offlineTitle?: string;
}

/** Stands in for content that is not on the device: a skeleton, or why it is missing. */
export function Pending({
  status,
  onRetry,
  skeleton = [84, 84, 84, 84],
  offlineTitle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };

  if (status === 'loading') return <Skeleton heights={skeleton} />;
  if (status === 'offline') {
    return (
      <StateCard
        icon={WifiOff}
        title={offlineTitle ?? t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={retry}
      />
    );
  }
  return (
    <StateCard
      icon={CircleAlert}
      tone="wrong"
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={retry}
    />
  );
}
