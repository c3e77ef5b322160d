import { MOVEMENTS, type Direction, type Role } from '@atamakin/shogi';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Point } from '../grid';

/** A point toward the rim of the face, which is narrower at the tip than at the base. */
function toward({ right, forward }: Direction, reach: number): Point {
  const share = reach / Math.max(Math.abs(right), Math.abs(forward));
  const halfWidth = 27 - 3.5 * Math.sign(forward);
  const halfHeight = right === 0 && forward > 0 ? 35 : 29;
  return { x: right * share * halfWidth, y: 4 - forward * share * halfHeight };
}

/** How far an arrowhead reaches from its centre, forward and to each side. */
const ARROW = 5.5;

function arrowOf(direction: Direction): string {
  const { x, y } = toward(direction, 1.06);
  const unit = ARROW / Math.hypot(direction.right, direction.forward);
  const [dx, dy] = [direction.right * unit, -direction.forward * unit];
  const base = { x: x - 0.7 * dx, y: y - 0.7 * dy };
  return `M${x + dx} ${y + dy}L${base.x - dy} ${base.y + dx}L${base.x + dy} ${base.y - dx}Z`;
}

/** A dot for each single step that a piece can take, and an arrow for each line that it runs along. */
export function MovementMarks({ role, color }: { role: Role; color: string }): ReactElement {
  const { steps, slides } = MOVEMENTS[role];
  return (
    <G>
      {steps
        .map((step) => toward(step, 1))
        .map(({ x, y }) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={4} fill={color} />
        ))}
      {slides.length > 0 && <Path d={slides.map(arrowOf).join('')} fill={color} />}
    </G>
  );
}
