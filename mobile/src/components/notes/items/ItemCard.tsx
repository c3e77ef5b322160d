import type { NoteItem } from '@atamakin/models';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Diagram } from '@/components/board/Diagram';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/configs/theme';
import { TAG_LOOKS } from '../tag-looks';
import { AbsentDiagram } from './AbsentDiagram';
import type { NotedProblem } from './useNotedProblems';

const THUMBNAIL_WIDTH = 104;

interface Props extends NotedProblem {
  item: NoteItem;
  onReview: (items: NoteItem[]) => void;
  onEdit: (item: NoteItem) => void;
  onRemove: (item: NoteItem) => void;
}

export const ItemCard = memo(function ItemCard({
  item,
  name,
  detail,
  sfen,
  absence,
  onReview,
  onEdit,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tag = t(`notes.tags.${item.tag}`);
  const fullName = detail ? `${name}, ${detail}` : name;
  const spoken = sfen ? [fullName, tag] : [fullName, tag, t(`notes.item.absent.${absence}`)];

  return (
    <View className="mb-3 rounded-card border border-line bg-white">
      <View className="flex-row">
        <Touchable
          aria-label={spoken.join(', ')}
          onPress={() => onReview([item])}
          className="flex-1 flex-row gap-3 py-3 pl-3"
        >
          {sfen ? (
            <Diagram sfen={sfen} width={THUMBNAIL_WIDTH} crop />
          ) : (
            <AbsentDiagram absence={absence} width={THUMBNAIL_WIDTH} />
          )}
          <View className="flex-1 items-start gap-1">
            <Badge {...TAG_LOOKS[item.tag]} label={tag} />
            <Text variant="row" color="heading">
              {name}
            </Text>
            {detail !== '' && (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            )}
          </View>
        </Touchable>
        <View className="p-1">
          <IconButton
            icon={Pencil}
            label={t('notes.item.edit', { name: fullName })}
            color={colors.muted}
            onPress={() => onEdit(item)}
          />
          <IconButton
            icon={Trash}
            label={t('notes.item.removeNamed', { name: fullName })}
            color={colors.muted}
            onPress={() => onRemove(item)}
          />
        </View>
      </View>
      {item.memo !== '' && (
        <Touchable
          onPress={() => onEdit(item)}
          className="mx-3 mb-3 min-h-11 justify-center rounded-row border border-dashed border-edge bg-page px-3 py-2"
        >
          <Text variant="small">{item.memo}</Text>
        </Touchable>
      )}
    </View>
  );
});
