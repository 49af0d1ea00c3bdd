import { useEffect, useReducer, useRef } from "react";
import { useWindowDimensions } from "react-native";
import { shallowEqual } from "react-redux";
import useLatestCallback from "use-latest-callback";

const PAUSE_MS = 400;
// No row is shorter, even in small text.
const LEAST_ROW_HEIGHT = 56;

/**
 * The rows to draw, from `readRows(count)`. While those that may be in view stay the same, the
 * rest wait for a scroll or a pause in typing, so that a key works out only what can be seen.
 */
export const useRowsInView = (readRows) => {
  const { height } = useWindowDimensions();
  const [, redraw] = useReducer((count) => count + 1, 0);
  const position = useRef({ top: 0, scrolled: 0 });
  const drawn = useRef({});
  const readAll = () => {
    drawn.current = { readRows, rows: readRows?.(Infinity) };
  };

  const changesInView = () => {
    const { top, scrolled } = position.current;
    const count = Math.ceil((scrolled + height - top) / LEAST_ROW_HEIGHT);
    if (count <= 0) return false;
    const [before, after] = [
      drawn.current.rows.slice(0, count),
      readRows(count),
    ];
    return (
      before.length !== after.length ||
      after.some((row, at) => !shallowEqual(row, before[at]))
    );
  };
  const isBehind = () => drawn.current.readRows !== readRows;
  if (isBehind() && (!readRows || !drawn.current.rows || changesInView()))
    readAll();

  const catchUp = useLatestCallback(() => {
    if (!isBehind()) return;
    readAll();
    redraw();
  });
  useEffect(() => {
    const timer = setTimeout(catchUp, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [readRows, catchUp]);

  const onRowsLayout = useLatestCallback(({ nativeEvent }) => {
    position.current.top = nativeEvent.layout.y;
  });
  const onScroll = useLatestCallback(({ nativeEvent }) => {
    position.current.scrolled = nativeEvent.contentOffset.y;
    catchUp();
  });
  return { drawn: drawn.current.rows, onRowsLayout, onScroll };
};
