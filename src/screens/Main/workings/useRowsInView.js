import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

const PAUSE_MS = 400;

/**
 * The rows to draw. While they are all below the screen they wait for a pause
 * in typing, so that a keystroke works out and redraws only what can be seen.
 */
export const useRowsInView = (readRows) => {
  const { height } = useWindowDimensions();
  const [isInView, setIsInView] = useState(true);
  const [, redraw] = useState(null);
  const drawn = useRef(readRows);
  const position = useRef({ top: 0, scrolled: 0 });
  if (isInView) drawn.current = readRows;

  useEffect(() => {
    if (drawn.current === readRows) return undefined;
    const timer = setTimeout(() => {
      drawn.current = readRows;
      redraw({});
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [readRows]);

  const move = useCallback(
    (change) => {
      const { top, scrolled } = Object.assign(position.current, change);
      setIsInView(top < scrolled + height);
    },
    [height],
  );

  const handlers = useMemo(
    () => ({
      onRowsLayout: ({ nativeEvent }) => move({ top: nativeEvent.layout.y }),
      onScroll: ({ nativeEvent }) =>
        move({ scrolled: nativeEvent.contentOffset.y }),
    }),
    [move],
  );
  const readDrawn = drawn.current;
  return { drawn: useMemo(() => readDrawn?.(), [readDrawn]), ...handlers };
};
