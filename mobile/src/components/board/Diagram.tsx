import type { Color } from '@atamakin/shogi';
import { memo, type ReactElement } from 'react';
import { readPosition } from '@/practice/solving/puzzle';
import { DiagramPicture } from './diagrams/DiagramPicture';
import { frame } from './diagrams/framing';
import { MissingDiagram } from './diagrams/MissingDiagram';

export interface DiagramProps {
  sfen: string;
  /** The board is square. Each hand that is shown adds a fifth of this, at most 40, to the height. */
  width: number;
  /** Shows only the part of a sparse board where the pieces are. */
  crop?: boolean;
  /** The side to move, unless given. */
  bottom?: Color;
}

/** A still position, cheap enough for the rows of a list. */
export const Diagram = memo(function Diagram({
  sfen,
  width,
  crop = false,
  bottom,
}: DiagramProps): ReactElement {
  const position = readPosition(sfen);
  if (!position) return <MissingDiagram width={width} />;
  const framing = frame([position], bottom ?? position.turn, crop);
  return <DiagramPicture position={position} framing={framing} width={width} />;
});
