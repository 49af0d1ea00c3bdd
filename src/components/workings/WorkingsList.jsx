import { useCallback, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { longColumn } from "@utils/display";
import { pageContent } from "../frames/pageContent";
import PageScroll from "../frames/PageScroll";
import { useRowsInView } from "./useRowsInView";
import WorkingsRows from "./WorkingsRows";

const ROOM_ABOVE_ROW = 56;

/** The core's workings under their section titles, opened at the row `rowId`. */
const WorkingsList = ({ rows, rowId, intro, editor, onUpdateBalance }) => {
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

  const [opening, rest] = useMemo(() => {
    const secondSection = rows.findIndex(
      ({ section }) => section !== rows[0].section,
    );
    return secondSection < 0
      ? [rows, []]
      : [rows.slice(0, secondSection), rows.slice(secondSection)];
  }, [rows]);
  const { drawn, onRowsLayout, onScroll } = useRowsInView(rest);
  const shared = { rowId, onFound: handleFound, editor, onUpdateBalance };

  return (
    <PageScroll
      ref={scroll}
      onScroll={onScroll}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
    >
      {intro && <View style={styles.intro}>{intro}</View>}
      <WorkingsRows rows={opening} {...shared} />
      <WorkingsRows rows={drawn} onTopLayout={onRowsLayout} {...shared} />
    </PageScroll>
  );
};

export default WorkingsList;

const styles = StyleSheet.create({
  content: { ...pageContent, ...longColumn, gap: 0 },
  intro: { paddingTop: 8 },
});
