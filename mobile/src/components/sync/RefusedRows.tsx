import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { RefusedRow } from '@/offline/records/records';

/** A refused note takes all its items with it, and one retry mends them all. */
const MOST_SHOWN = 5;

export function RefusedRows(): ReactElement {
  const { t } = useTranslation();
  const { refused, retryRefused, discardRefused } = useSyncStatus();
  const [discarding, setDiscarding] = useState<RefusedRow | null>(null);

  function discard(row: RefusedRow): void {
    discardRefused(row);
    setDiscarding(null);
  }

  return (
    <View className="gap-2 rounded-row bg-wrong-tint p-3">
      <Text variant="label" color="wrong">
        {t('sync.refused', { count: refused.length })}
      </Text>
      {refused.slice(0, MOST_SHOWN).map((each) => (
        <View key={each.row.id} className="flex-row items-center">
          <View className="flex-1">
            <Text variant="label">
              {each.kind === 'noteCollections' ? each.row.name : t(`sync.kinds.${each.kind}`)}
            </Text>
            <Text variant="small">{t(`sync.reasons.${each.reason}`)}</Text>
          </View>
          <IconButton icon={Trash} label={t('sync.discard')} onPress={() => setDiscarding(each)} />
        </View>
      ))}
      <Button label={t('common.retry')} variant="light" size="compact" onPress={retryRefused} />
      {discarding && (
        <ConfirmDialog
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discard')}
          onConfirm={() => discard(discarding)}
          onCancel={() => setDiscarding(null)}
        />
      )}
    </View>
  );
}
