import type { Square } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { Refusal } from '@/practice/solving/move-input';
import { placeCard, STAND_INSET, type TableLayout } from './table-layout';

/** The pieces that explain a refusal stand near its square, so the notice keeps this far off. */
const ROWS_CLEAR = 2.5;
const TALLEST_NOTICE = 144;

interface Props {
  layout: TableLayout;
  square: Square;
  reason: Refusal;
}

/** Names the rule that a move broke. Touches pass through it to the board. */
export function RefusalNotice({ layout, square, reason }: Props): ReactElement {
  const { t } = useTranslation();
  const card = {
    width: layout.width - 2 * STAND_INSET,
    height: TALLEST_NOTICE,
    distance: ROWS_CLEAR * layout.grid.cellHeight,
  };
  return (
    <View pointerEvents="none" className="absolute px-3" style={placeCard(layout, square, card)}>
      <Notice tone="wrong" message={t(`board.refusals.${reason}`)} />
    </View>
  );
}
