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

function strokeOf(direction: Direction): string {
  const [inner, outer] = [toward(direction, 0.72), toward(direction, 1.12)];
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}

/** A dot for each single step that a piece can take, and a stroke for each line that it runs along. */
export function MovementMarks({ role, color }: { role: Role; color: string }): ReactElement {
  const { steps, slides } = MOVEMENTS[role];
  return (
    <G>
      {steps
        .map((step) => toward(step, 1))
        .map(({ x, y }) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={4} fill={color} />
        ))}
      {slides.length > 0 && (
        <Path
          d={slides.map(strokeOf).join('')}
          stroke={color}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}
