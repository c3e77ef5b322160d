import { collectionKindSchema, type CollectionKind } from '@atamakin/models';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabBody } from '@/components/layouts/TabBody';
import { TabScreen } from '@/components/layouts/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDownloadAll } from '@/hooks/useDownloads';
import { CollectionGroups } from './CollectionGroups';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<CollectionKind>('tsume');
  const { status, done, total, start } = useDownloadAll();
  const kinds = collectionKindSchema.options.map((value) => ({
    value,
    label: t(`library.kinds.${value}`),
  }));

  async function downloadAll(): Promise<void> {
    if ((await start()) === 'done') showToast('success', t('library.download.done'));
    else showToast('error', t('library.download.failed'));
  }

  return (
    <TabScreen
      title={t('common.tabs.library')}
      actions={
        <IconButton
          icon={Download}
          label={t('library.download.action')}
          disabled={status === 'running'}
          onPress={downloadAll}
          className="bg-white"
        />
      }
    >
      {status === 'running' && (
        <View className="gap-2 border-b border-line bg-white px-4 py-3">
          <Text variant="label">{t('library.download.progress', { done, total })}</Text>
          <ProgressBar done={done} total={total} tone="cyan" />
        </View>
      )}
      <TabBody>
        <Segments choices={kinds} value={kind} onChange={setKind} />
        <CollectionGroups kind={kind} />
      </TabBody>
    </TabScreen>
  );
}
