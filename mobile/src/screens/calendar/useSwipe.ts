import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const LEAST_TRAVEL = 64;

/** Watches touches without claiming them, so that taps and scrolling go on as usual. A swipe to the left steps forward. */
export function useSwipe(onStep: (by: number) => void): Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> {
  const start = useRef({ x: 0, y: 0 });
  const pointOf = ({ nativeEvent }: GestureResponderEvent): { x: number; y: number } => {
    const { pageX: x, pageY: y } = nativeEvent.changedTouches[0] ?? nativeEvent;
    return { x, y };
  };
  return {
    onTouchStart: (event) => void (start.current = pointOf(event)),
    onTouchEnd(event) {
      const { x, y } = pointOf(event);
      const across = start.current.x - x;
      if (Math.abs(across) > Math.max(LEAST_TRAVEL, 2 * Math.abs(start.current.y - y))) onStep(Math.sign(across));
    },
  };
}
