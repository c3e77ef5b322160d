import { noteTagSchema, type NoteCollection, type NoteItem } from '@atamakin/models';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/configs/theme';
import { TAG_LOOKS } from '../tag-looks';
import { commandsAt, type NoteCommand } from './commands';

/** With no wait, a quick tap could lift the card after the finger had gone, and leave it lifted. */
const HANDLE_HOLD_MS = 50;

interface Props {
  note: NoteCollection;
  items: readonly NoteItem[];
  index: number;
  total: number;
  onCommand: (note: NoteCollection, command: NoteCommand) => void;
  onMenu: (noteId: string) => void;
}

/** Drawn as a notebook. It is dragged by its spine, or from anywhere after a long press. */
export const NoteCard = memo(function NoteCard({
  note,
  items,
  index,
  total,
  onCommand,
  onMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const size = t('notes.items', { count: items.length });
  const badges = noteTagSchema.options.flatMap((tag) => {
    const number = items.filter((item) => item.tag === tag).length;
    return number > 0
      ? { ...TAG_LOOKS[tag], label: t(`notes.list.tagged.${tag}`, { number }) }
      : [];
  });

  function lift(): void {
    void selectionAsync();
    drag();
  }

  return (
    <View className="mb-3 flex-row overflow-hidden rounded-card border border-line bg-white">
      <Pressable
        aria-hidden
        onLongPress={lift}
        delayLongPress={HANDLE_HOLD_MS}
        className="w-12 items-center justify-center border-l-4 border-violet bg-violet-tint"
      >
        <GripVertical size={22} color={tones.violet.solid} />
      </Pressable>
      <Touchable
        aria-label={[note.name, size, ...badges.map(({ label }) => label)].join(', ')}
        accessibilityActions={commandsAt(index, total).map((name) => ({
          name,
          label: t(`notes.list.actions.${name}`),
        }))}
        onAccessibilityAction={(event) =>
          onCommand(note, event.nativeEvent.actionName as NoteCommand)
        }
        onPress={() => router.navigate({ pathname: '/note/[id]', params: { id: note.id } })}
        onLongPress={lift}
        className="flex-1 gap-1 py-3 pl-3"
      >
        <Text variant="row" color="heading">
          {note.name}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" color="muted">
            {size}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.tone} {...badge} />
          ))}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('notes.list.menu', { name: note.name })}
        color={colors.muted}
        onPress={() => onMenu(note.id)}
        className="self-center"
      />
    </View>
  );
});
