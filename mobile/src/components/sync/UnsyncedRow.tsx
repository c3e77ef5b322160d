import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Shown only while something has not reached the server. It leads to the details in Settings. */
export function UnsyncedRow(): ReactElement | null {
  const { t } = useTranslation();
  const { waiting, refused } = useSyncStatus();
  const link = { summary: t('sync.keptHere'), onPress: (): void => router.navigate('/settings') };

  if (refused.length > 0) {
    return (
      <Row
        {...link}
        icon={CloudAlert}
        tone="wrong"
        title={t('sync.refused', { count: refused.length })}
      />
    );
  }
  if (waiting > 0) {
    return (
      <Row
        {...link}
        icon={CloudUpload}
        tone="amber"
        title={t('sync.waiting', { count: waiting })}
      />
    );
  }
  return null;
}
