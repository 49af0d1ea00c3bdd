import { useCallback, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { longColumn } from "@utils/display";
import { pageContent } from "../frames/pageContent";
import PageScroll from "../frames/PageScroll";
import { useRowsInView } from "./useRowsInView";
import WorkingsRows from "./WorkingsRows";

const ROOM_ABOVE_ROW = 56;

/** The core's workings under their section titles, opened at the row `rowId`. */
const WorkingsList = ({ rows, rowId, intro, onEdit, onUpdateBalance }) => {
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

  const [assumptions, sums] = useMemo(() => {
    const firstSum = rows.findIndex(
      ({ section }) => section !== rows[0].section,
    );
    return firstSum < 0
      ? [rows, []]
      : [rows.slice(0, firstSum), rows.slice(firstSum)];
  }, [rows]);
  const { drawn, onSumsLayout, onScroll } = useRowsInView(sums);
  const finding = { rowId, onFound: handleFound };

  return (
    <PageScroll
      ref={scroll}
      onScroll={onScroll}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
    >
      {intro && <View style={styles.intro}>{intro}</View>}

      <WorkingsRows
        rows={assumptions}
        onEdit={onEdit}
        onUpdateBalance={onUpdateBalance}
        {...finding}
      />
      <WorkingsRows rows={drawn} onTopLayout={onSumsLayout} {...finding} />
    </PageScroll>
  );
};

export default WorkingsList;

const styles = StyleSheet.create({
  content: { ...pageContent, ...longColumn, gap: 0 },
  intro: { paddingTop: 8 },
});
