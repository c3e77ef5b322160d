import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Point } from './grid';

/** A touch that travels less than this is left to the squares, as a tap. */
const DRAG_DISTANCE = 8;

interface Handlers {
  onLift: (from: Point) => void;
  /** `to` is missing when the system took the touch away. */
  onRelease: (from: Point, to?: Point) => void;
}

/** One pan gesture for the whole table. The finger is followed on the UI thread. */
export function usePieceDrag(handlers: Handlers): {
  gesture: PanGesture;
  finger: SharedValue<Point>;
} {
  const touchDown = useSharedValue<Point>({ x: 0, y: 0 });
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const onLift = useLatestCallback(handlers.onLift);
  const onRelease = useLatestCallback(handlers.onRelease);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('piece-drag')
        .minDistance(DRAG_DISTANCE)
        .maxPointers(1)
        .onBegin(({ x, y }) => touchDown.set({ x, y }))
        .onStart(({ x, y }) => {
          finger.set({ x, y });
          scheduleOnRN(onLift, touchDown.get());
        })
        .onUpdate(({ x, y }) => finger.set({ x, y }))
        .onEnd(({ x, y }, isComplete) => {
          scheduleOnRN(onRelease, touchDown.get(), isComplete ? { x, y } : undefined);
        }),
    [touchDown, finger, onLift, onRelease],
  );

  return { gesture, finger };
}
