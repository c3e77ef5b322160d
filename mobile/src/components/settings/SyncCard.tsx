import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedRows } from '@/components/sync/RefusedRows';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/toast';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { StatusLine } from './StatusLine';

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const { waiting, refused, syncNow } = useSyncStatus();
  const { mutate, isPending } = useMutation({
    mutationFn: syncNow,
    onSuccess: (reached) => {
      if (!reached) showToast('error', t('sync.failed'));
    },
  });
  const count = waiting + refused.length;
  const look =
    count === 0
      ? ({ icon: CloudCheck, tone: 'correct', status: t('sync.upToDate') } as const)
      : ({ icon: CloudUpload, tone: 'amber', status: t('sync.waiting', { count }) } as const);
  return (
    <Card className="gap-3">
      <StatusLine name={t('sync.title')} {...look} />
      {refused.length > 0 && <RefusedRows />}
      <Button
        label={t('sync.syncNow')}
        variant="light"
        size="compact"
        busy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}
