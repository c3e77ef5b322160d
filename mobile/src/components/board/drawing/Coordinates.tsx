import { fileOf } from '@atamakin/shogi';
import { Fragment, type ReactElement } from 'react';
import { G, Text } from 'react-native-svg';
import { PIECE_FONT, woodColors } from '@/configs/board-theme';
import { useLanguage } from '@/hooks/useLanguage';
import { centreOf, squareIn, type Grid } from '../grid';
import { squareText } from '../move-text';

/** Files along the top and ranks down the right, named as the language's move text names them. */
export function Coordinates({ grid }: { grid: Grid }): ReactElement {
  const language = useLanguage();
  const { region, corner, margin } = grid;
  const fontSize = Math.min(11, 0.75 * margin);
  const toBaseline = 0.35 * fontSize;
  const font = { fontFamily: PIECE_FONT, fontSize, textAnchor: 'middle' } as const;
  const diagonal = Array.from({ length: region.size }, (_, index) =>
    squareIn({ column: region.column + index, row: region.row + index }, grid.bottom),
  );
  return (
    <G fill={woodColors.coordinate}>
      {diagonal.map((square) => (
        <Fragment key={square}>
          <Text {...font} x={centreOf(grid, square).x} y={corner.y - margin / 2 + toBaseline}>
            {fileOf(square)}
          </Text>
          <Text
            {...font}
            x={corner.x + region.size * grid.cellWidth + margin / 2}
            y={centreOf(grid, square).y + toBaseline}
          >
            {squareText(square, language).slice(1)}
          </Text>
        </Fragment>
      ))}
    </G>
  );
}
