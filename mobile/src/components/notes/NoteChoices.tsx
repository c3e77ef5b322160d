import type { NoteCollection } from '@atamakin/models';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNotes } from '@/hooks/useNotes';

interface Props {
  problemId: string;
  onChoose: (note: NoteCollection) => void;
}

/** The user's notes. They scroll by themselves, so that fifty leave the dialog's buttons in reach. */
export function NoteChoices({ problemId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const notes = useNotes();
  const holderIds = notes.itemsWith(problemId).map((item) => item.noteCollectionId);

  return (
    <View className="gap-1.5">
      <Text role="heading" variant="label">
        {t('notes.add.choose')}
      </Text>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        className="max-h-40"
        contentContainerClassName="gap-2"
      >
        {notes.collections.map((note) => {
          const holdsIt = holderIds.includes(note.id);
          const size = t('notes.items', { count: notes.itemsOf(note.id).length });
          return (
            <Touchable
              key={note.id}
              aria-label={`${note.name}, ${size}`}
              aria-selected={holdsIt}
              onPress={() => onChoose(note)}
              className="flex-row items-center gap-3 rounded-row border border-line bg-page px-3 py-1.5"
            >
              <View className="flex-1">
                <Text variant="row" color="heading" numberOfLines={2}>
                  {note.name}
                </Text>
                <Text variant="badge" color="muted">
                  {size}
                </Text>
              </View>
              <IconDisc
                icon={holdsIt ? BookmarkCheck : Plus}
                tone={holdsIt ? 'correct' : 'violet'}
                size={34}
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
