import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

const PAUSE_MS = 400;

/**
 * The rows to draw. While they are all below the screen they wait for a pause
 * in typing, so that a keystroke redraws only what can be seen.
 */
export const useRowsInView = (rows) => {
  const { height } = useWindowDimensions();
  const [isInView, setIsInView] = useState(true);
  const [, redraw] = useState(null);
  const drawn = useRef(rows);
  const position = useRef({ top: 0, scrolled: 0 });
  if (isInView) drawn.current = rows;

  useEffect(() => {
    if (drawn.current === rows) return undefined;
    const timer = setTimeout(() => {
      drawn.current = rows;
      redraw(rows);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rows]);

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
  return { drawn: drawn.current, ...handlers };
};
