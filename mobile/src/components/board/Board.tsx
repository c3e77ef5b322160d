import type { Color } from '@atamakin/shogi';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePreferences } from '@/hooks/usePreferences';
import { useSettings } from '@/hooks/useSettings';
import { Table, type Play } from './Table';
import { layOutTable, type Size } from './table-layout';
import { usePieceSound } from './usePieceSound';

export interface BoardProps extends Play {
  /** The learner's side. */
  bottom: Color;
}

/** The one interactive board, with both hands. It fills the free space of a column. */
export function Board({ bottom, ...play }: BoardProps): ReactElement {
  const { soundOn, showCoords } = useSettings();
  const { preferences } = usePreferences();
  const window = useWindowDimensions();
  const space = useRef<View>(null);
  const [{ width, height }, setSize] = useState<Size>(window);
  const layout = useMemo(() => layOutTable({ width, height }, bottom), [width, height, bottom]);
  usePieceSound(play.lastMove, soundOn);

  // Measured before the first paint, so the board never jumps to its size.
  useLayoutEffect(() => {
    space.current?.measure((_x, _y, width, height) => setSize({ width, height }));
  }, []);

  return (
    <View ref={space} className="flex-1" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View className="absolute inset-0 justify-center">
        <Table
          {...play}
          layout={layout}
          pieceStyle={preferences.pieceStyle}
          showCoords={showCoords}
        />
      </View>
    </View>
  );
}
