import { useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { longColumn } from "@utils/display";
import { pageContent } from "../frames/pageContent";
import PageScroll from "../frames/PageScroll";
import { useRowsInView } from "./useRowsInView";
import WorkingsRows from "./WorkingsRows";

const ROOM_ABOVE_ROW = 56;

const noRows = () => [];

/**
 * The core's workings under their section titles, opened at the row `rowId`.
 * `readLaterRows` makes any that follow `rows`, and is not called for each key while they are out of view.
 */
const WorkingsList = ({
  rows,
  readLaterRows = noRows,
  rowId,
  intro,
  editor,
  onUpdateBalance,
}) => {
  const scroll = useRef(null);
  const hasScrolled = useRef(false);

  const handleFound = useCallback(({ nativeEvent }) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scroll.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - ROOM_ABOVE_ROW),
      animated: false,
    });
  }, []);

  const { drawn, onRowsLayout, onScroll } = useRowsInView(readLaterRows);
  const shared = { rowId, onFound: handleFound, editor, onUpdateBalance };

  return (
    <PageScroll
      ref={scroll}
      onScroll={onScroll}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
    >
      {intro && <View style={styles.intro}>{intro}</View>}
      <WorkingsRows rows={rows} {...shared} />
      <WorkingsRows rows={drawn} onTopLayout={onRowsLayout} {...shared} />
    </PageScroll>
  );
};

export default WorkingsList;

const styles = StyleSheet.create({
  content: { ...pageContent, ...longColumn, gap: 0 },
  intro: { paddingTop: 8 },
});
