import type { NoteItem, NoteTag } from '@atamakin/models';
import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Footer } from '@/components/layouts/Footer';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { openReview } from '@/components/problem/links';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Segments } from '@/components/ui/Segments';
import { StateCard } from '@/components/ui/StateCard';
import { sizes } from '@/configs/theme';
import { useNoteActions } from '@/hooks/useNotes';
import { EditItemDialog } from './EditItemDialog';
import { ItemCard } from './ItemCard';
import { useNotedProblems } from './useNotedProblems';

interface Props {
  noteName: string;
  items: readonly NoteItem[];
}

/** A note's items under a tag filter. Review runs over those that the filter shows. */
export function ItemList({ noteName, items }: Props): ReactElement {
  const { t } = useTranslation();
  const { removeItem } = useNoteActions();
  const problemOf = useNotedProblems(items);
  const [tag, setTag] = useState<NoteTag | null>(null);
  const [editing, setEditing] = useState<NoteItem | null>(null);
  const [removing, setRemoving] = useState<NoteItem | null>(null);
  const shown = useMemo(
    () => (tag ? items.filter((item) => item.tag === tag) : items),
    [items, tag],
  );

  const review = useLatestCallback((some: readonly NoteItem[]) =>
    openReview({ title: noteName, problemIds: some.map(({ problemId }) => problemId) }),
  );

  function remove(item: NoteItem): void {
    removeItem(item.id);
    setRemoving(null);
  }

  return (
    <>
      <View className="px-4 py-3">
        <Segments<NoteTag | null>
          choices={[
            { value: null, label: t('notes.note.all') },
            { value: 'strong', label: t('notes.tags.strong') },
            { value: 'weak', label: t('notes.tags.weak') },
          ]}
          value={tag}
          onChange={setTag}
        />
      </View>
      {tag && shown.length === 0 ? (
        <ScrollBody>
          <StateCard
            icon={ListFilter}
            title={t(`notes.note.noneTagged.${tag}`)}
            action={{ label: t('notes.note.showAll'), onPress: () => setTag(null) }}
          />
        </ScrollBody>
      ) : (
        <>
          <FlashList
            // Each filter starts at its own top.
            key={tag}
            data={shown}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ItemCard
                item={item}
                {...problemOf(item)}
                onReview={review}
                onEdit={setEditing}
                onRemove={setRemoving}
              />
            )}
            contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
          />
          <Footer className="border-t border-line bg-white">
            <Button
              label={t('notes.note.review', { number: shown.length })}
              icon={Play}
              onPress={() => review(shown)}
            />
          </Footer>
        </>
      )}
      {editing && <EditItemDialog item={editing} onClose={() => setEditing(null)} />}
      {removing && (
        <ConfirmDialog
          title={t('notes.item.removeTitle')}
          message={t('notes.item.removeMessage', { name: problemOf(removing).name })}
          confirmLabel={t('notes.item.remove')}
          onConfirm={() => remove(removing)}
          onCancel={() => setRemoving(null)}
        />
      )}
    </>
  );
}
