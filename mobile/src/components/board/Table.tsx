import { isSameMove, opposite, type Move, type Position } from '@atamakin/shogi';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Verdict } from '@/practice/solving/judge';
import type { Spot } from '@/practice/solving/move-input';
import type { PieceStyle } from '@/stores/preferences';
import { BoardSurface } from './BoardSurface';
import { LiftedPiece } from './LiftedPiece';
import { MarkLayer } from './MarkLayer';
import { PieceLayer } from './PieceLayer';
import { PieceStand, rolesOnStand } from './PieceStand';
import { PromotionPrompt } from './PromotionPrompt';
import { RefusalNotice } from './RefusalNotice';
import { Shake } from './Shake';
import { marksOf, targetsOf } from './square-marks';
import { SquareLayer } from './SquareLayer';
import { isSlip, spotAt, type TableLayout } from './table-layout';
import { useMoveInput } from './useMoveInput';
import { usePieceDrag } from './usePieceDrag';
import { VerdictBadge } from './VerdictBadge';

export interface Play {
  position: Position;
  lastMove?: Move;
  /** Shown as a badge on the last move. */
  verdict?: Verdict;
  /** The piece that a hint points at. */
  hint?: Spot;
  /** Hides pieces and hands, from screen readers too, for an answer from memory. */
  hidden?: boolean;
  /** Gets legal moves only. Without it the board takes no input. */
  onMove?: (move: Move) => void;
}

interface Props extends Play {
  layout: TableLayout;
  pieceStyle: PieceStyle;
  showCoords: boolean;
}

/** The board between its two stands, in layers from the wood up. */
export function Table({
  layout,
  pieceStyle,
  showCoords,
  position,
  lastMove,
  verdict,
  hint,
  hidden = false,
  onMove,
}: Props): ReactElement {
  const { grid, width, height } = layout;
  const sight = useMemo(() => ({ position, hidden }), [position, hidden]);
  const { intent, selected, lifted, carried, ...input } = useMoveInput(sight, onMove);
  const marks = marksOf(sight, { lastMove, hint, selected });
  const targets = intent.kind === 'askPromotion' ? [intent.move.to] : targetsOf(sight, selected);
  const ownRoles = rolesOnStand(sight, grid.bottom, grid.bottom);
  const { gesture, finger } = usePieceDrag({
    onLift: (from) => input.lift(spotAt(layout, ownRoles, from)),
    onRelease: (from, to) =>
      input.release(
        spotAt(layout, ownRoles, from),
        to && spotAt(layout, ownRoles, isSlip(layout, from, to) ? from : to),
      ),
  });
  const wasCarried = carried && lastMove && isSameMove(carried, lastMove);
  const shared = { layout, sight, pieceStyle };

  return (
    <Shake cause={intent.kind === 'refuse' ? intent : undefined}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          aria-hidden={intent.kind === 'askPromotion'}
          className="justify-between"
          style={{ width, height }}
        >
          <BoardSurface layout={layout} showCoords={showCoords} />
          <MarkLayer grid={grid} position={position} marks={marks} targets={targets} />
          <PieceStand {...shared} color={opposite(grid.bottom)} onPress={input.tap} />
          <SquareLayer
            grid={grid}
            sight={sight}
            selected={selected}
            targets={targets}
            onPress={input.tap}
          />
          <PieceStand {...shared} color={grid.bottom} marks={marks} onPress={input.tap} />
          {!hidden && (
            <PieceLayer
              layout={layout}
              position={position}
              pieceStyle={pieceStyle}
              arriving={wasCarried ? undefined : lastMove}
              lifted={lifted}
            />
          )}
          {verdict && lastMove && (
            <VerdictBadge grid={grid} square={lastMove.to} verdict={verdict} />
          )}
          {lifted !== undefined && (
            <LiftedPiece
              grid={grid}
              position={position}
              origin={lifted}
              pieceStyle={pieceStyle}
              finger={finger}
            />
          )}
        </View>
      </GestureDetector>
      {intent.kind === 'askPromotion' && (
        <PromotionPrompt
          {...shared}
          move={intent.move}
          onChoose={input.play}
          onCancel={input.cancel}
        />
      )}
      {intent.kind === 'refuse' && (
        <RefusalNotice layout={layout} square={intent.to} reason={intent.reason} />
      )}
    </Shake>
  );
}
