import { memo, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { longColumn } from "@utils/display";
import { pageContent } from "../frames/pageContent";
import PageScroll from "../frames/PageScroll";
import WorkingsRows from "./WorkingsRows";

const ROOM_ABOVE_ROW = 56;

/** The core's workings under their section titles, opened at the row `rowId`. Any `sums` follow the `rows`. */
const WorkingsList = ({
  rows,
  sums,
  onSumsLayout,
  onScroll,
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
      {sums && (
        <WorkingsRows rows={sums} onTopLayout={onSumsLayout} {...shared} />
      )}
    </PageScroll>
  );
};

export default memo(WorkingsList);

const styles = StyleSheet.create({
  content: { ...pageContent, ...longColumn, gap: 0 },
  intro: { paddingTop: 8 },
});
