import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { PieceShape, type PieceLook } from './drawing/PieceShape';

/** The share of its box that a king takes, which leaves a square's mark showing around it. */
const FILL = 0.95;

/** One piece by itself. Whatever holds it carries its label and takes its touches. */
export const PieceImage = memo(function PieceImage({ size, ...look }: PieceLook): ReactElement {
  return (
    <Svg aria-hidden pointerEvents="none" width={size} height={size}>
      <PieceShape {...look} size={FILL * size} centre={{ x: size / 2, y: size / 2 }} />
    </Svg>
  );
});
