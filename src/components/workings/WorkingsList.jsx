import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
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
  // A sum is measured from the top of the sums, and either may report its place first.
  const places = useRef({});
  const isSumWanted = !rows.some(({ id }) => id === rowId);

  const scrollOnceKnown = (place) => {
    const { row, sumsTop } = Object.assign(places.current, place);
    const y = row + (isSumWanted ? sumsTop : 0);
    if (hasScrolled.current || Number.isNaN(y)) return;
    hasScrolled.current = true;
    scroll.current?.scrollTo({
      y: Math.max(0, y - ROOM_ABOVE_ROW),
      animated: false,
    });
  };
  const handleFound = useLatestCallback(({ nativeEvent }) =>
    scrollOnceKnown({ row: nativeEvent.layout.y }),
  );
  const handleSumsLayout = (event) => {
    onSumsLayout(event);
    scrollOnceKnown({ sumsTop: event.nativeEvent.layout.y });
  };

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
        <View style={styles.sums} onLayout={handleSumsLayout}>
          <WorkingsRows rows={sums} {...shared} />
        </View>
      )}
    </PageScroll>
  );
};

export default memo(WorkingsList);

const styles = StyleSheet.create({
  content: { ...pageContent, ...longColumn, gap: 0 },
  // In a box of their own, which a key in a field above does not lay out again.
  sums: longColumn,
  intro: { paddingTop: 8 },
});
