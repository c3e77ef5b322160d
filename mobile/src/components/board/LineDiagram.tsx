import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { readLine } from '@/practice/solving/line';
import { readPosition } from '@/practice/solving/puzzle';
import { Diagram, type DiagramProps } from './Diagram';
import { DiagramPicture } from './diagrams/DiagramPicture';
import { frame } from './diagrams/framing';
import { MoveStepper } from './MoveStepper';

interface Props extends DiagramProps {
  /** In USI. With none, or with one that cannot be played, the diagram is a still one. */
  moves: readonly string[];
}

/** A diagram whose reader steps through a line of moves. */
export function LineDiagram({ moves, ...diagram }: Props): ReactElement {
  const [shown, setShown] = useState(0);
  const start = readPosition(diagram.sfen);
  const line = start && readLine(start, moves);
  if (!start || !line || line.length === 0) return <Diagram {...diagram} />;

  const positions = [start, ...line.map((step) => step.after)];
  const framing = frame(positions, diagram.bottom ?? start.turn, diagram.crop ?? false);
  const step = line.slice(0, shown).at(-1);
  return (
    <View className="items-center gap-2 self-stretch">
      <DiagramPicture
        position={step?.after ?? start}
        lastMove={step?.move}
        framing={framing}
        width={diagram.width}
      />
      <MoveStepper line={line} shown={shown} onShow={setShown} />
    </View>
  );
}
