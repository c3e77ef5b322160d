import type { Color } from '@atamakin/shogi';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { usePreferences } from '@/hooks/usePreferences';
import { useSettings } from '@/hooks/useSettings';
import { BOARD_SIZE } from './grid';
import { StayAbove } from './StayAbove';
import { Table, type Play } from './Table';
import { heightThrough, layOutTable } from './table-layout';
import { usePieceSound } from './usePieceSound';

export interface BoardProps extends Play {
  /** The learner's side. */
  bottom: Color;
  /** How far down the board's parent a sheet begins. */
  sheetTop?: SharedValue<number>;
  /** The rows, from the top, that stay in view above that sheet. */
  keptRows?: number;
}

/** The one interactive board, with both hands. It fills the free space of a column. */
export function Board({
  bottom,
  sheetTop,
  keptRows = BOARD_SIZE,
  ...play
}: BoardProps): ReactElement {
  const { soundOn, showCoords } = useSettings();
  const { pieceStyle } = usePreferences().preferences;
  const screen = useWindowDimensions();
  const view = useRef<View>(null);
  const [{ y, width, height }, setSpace] = useState({
    y: 0,
    width: screen.width,
    height: screen.height,
  });
  const layout = useMemo(() => layOutTable({ width, height }, bottom), [width, height, bottom]);
  // On a tall phone it takes no more room than it fills, so what is above it stays beside it.
  const maxHeight = layOutTable(screen, bottom).height;
  usePieceSound(play.lastMove, soundOn);

  // Measured before the first paint, so the board never jumps to its size.
  useLayoutEffect(() => {
    view.current?.measure((_x, y, width, height) => setSpace({ y, width, height }));
  }, []);

  return (
    <View
      ref={view}
      className="flex-1"
      style={{ maxHeight }}
      onLayout={(event) => setSpace(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 justify-center">
        <StayAbove
          edge={sheetTop}
          top={y + (height - layout.height) / 2}
          height={layout.height}
          keptHeight={heightThrough(layout, keptRows)}
        >
          <Table {...play} layout={layout} pieceStyle={pieceStyle} showCoords={showCoords} />
        </StayAbove>
      </View>
    </View>
  );
}
