import { router, useLocalSearchParams } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { StackScreen } from '@/components/layouts/StackScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { StateCard } from '@/components/ui/StateCard';
import { Text } from '@/components/ui/Text';
import { FIXED_SPACE_FONT_SCALE } from '@/configs/theme';
import { useNotes } from '@/hooks/useNotes';
import { ItemList } from './ItemList';

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const { collections, itemsOf } = useNotes();
  const note = collections.find((each) => each.id === id);
  if (!note) return <NotFoundScreen />;

  const items = itemsOf(note.id);
  return (
    <StackScreen
      title={note.name}
      actions={
        <Text
          variant="label"
          color="muted"
          maxFontSizeMultiplier={FIXED_SPACE_FONT_SCALE}
          className="px-1"
        >
          {t('notes.items', { count: items.length })}
        </Text>
      }
    >
      {items.length > 0 ? (
        <ItemList noteName={note.name} items={items} />
      ) : (
        <ScrollBody>
          <StateCard
            icon={BookmarkPlus}
            tone="violet"
            title={t('notes.note.emptyTitle')}
            message={t('notes.note.emptyMessage')}
            action={{
              label: t('notes.note.findProblems'),
              onPress: () => router.dismissTo('/library'),
            }}
          />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
