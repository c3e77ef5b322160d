import type { DiagramPart } from '@atamakin/models';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LineDiagram } from '@/components/board/LineDiagram';
import { Text } from '@/components/ui/Text';

/** Leaves room on a small phone for some of the text that the diagram goes with. */
const SHARE_OF_SCREEN = 0.78;
const MAX_WIDTH = 340;

interface Props {
  diagram: DiagramPart;
  number: number;
}

/** A numbered diagram. As in print, sente is at the bottom whoever is to move. */
export function Figure({ diagram: { sfen, caption, moves }, number }: Props): ReactElement {
  const { t } = useTranslation();
  const width = Math.min(MAX_WIDTH, Math.round(SHARE_OF_SCREEN * useWindowDimensions().width));
  return (
    <View className="items-center gap-3 rounded-card border border-line bg-page p-3">
      <View accessible className="gap-0.5 self-stretch px-1">
        <Text variant="badge" color="primary">
          {t('lecture.figure', { number })}
        </Text>
        {caption !== '' && (
          <Text variant="label" color="heading">
            {caption}
          </Text>
        )}
      </View>
      <LineDiagram sfen={sfen} moves={moves} width={width} bottom="sente" crop />
    </View>
  );
}
