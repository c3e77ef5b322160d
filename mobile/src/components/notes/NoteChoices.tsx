import type { NoteCollection } from '@atamakin/models';
import { clsx } from 'clsx';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNotes } from '@/hooks/useNotes';

export interface Refusal {
  noteId: string;
  reason: string;
}

interface Props {
  problemId: string;
  /** Shown in the row that was tapped, which is in view however the dialog is scrolled. */
  refusal: Refusal | undefined;
  onChoose: (note: NoteCollection) => void;
}

/** The user's notes. They scroll by themselves, so that fifty leave the dialog's buttons in reach. */
export function NoteChoices({ problemId, refusal, onChoose }: Props): ReactElement {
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
        className="max-h-48"
        contentContainerClassName="gap-2"
      >
        {notes.collections.map((note) => {
          const holdsIt = holderIds.includes(note.id);
          const refused = refusal?.noteId === note.id;
          const detail = refused
            ? refusal.reason
            : t('notes.items', { count: notes.itemsOf(note.id).length });
          return (
            <Touchable
              key={note.id}
              aria-label={`${note.name}, ${detail}`}
              aria-selected={holdsIt}
              onPress={() => onChoose(note)}
              className={clsx(
                'flex-row items-center gap-3 rounded-row border px-3 py-1.5',
                refused ? 'border-amber bg-amber-tint' : 'border-line bg-page',
              )}
            >
              <View className="flex-1">
                <Text variant="row" color="heading" numberOfLines={2}>
                  {note.name}
                </Text>
                <Text variant={refused ? 'label' : 'badge'} color={refused ? 'amber' : 'muted'}>
                  {detail}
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
