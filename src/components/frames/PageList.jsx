import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { pageContent } from "./pageContent";

// A browser gives the rows of a covered screen no height, and a list that believed it would draw them all.
const Cell = ({ style, onLayout, onFocusCapture, children }) => (
  <View
    style={[styles.cell, style]}
    onFocusCapture={onFocusCapture}
    onLayout={(event) =>
      event.nativeEvent.layout.width > 0 && onLayout?.(event)
    }
  >
    {children}
  </View>
);

// The header is the first row. A list whose window lies wholly in a header of its own draws every row.
const HEADER = {};

/** A page's list, which ends clear of a floating button. It draws one screenful, and more once it is scrolled. */
const PageList = ({
  data,
  keyOf = ({ id }) => id,
  renderItem,
  rowsAtFirst = 6,
  header,
  footer,
  empty,
  ...props
}) => {
  const [hasScrolled, setHasScrolled] = useState(false);
  const head = <View style={styles.stack}>{header}</View>;
  const isEmpty = data.length === 0;
  return (
    <FlatList
      data={isEmpty ? data : [HEADER, ...data]}
      keyExtractor={(item) =>
        item === HEADER ? "header" : `row ${keyOf(item)}`
      }
      renderItem={({ item, index }) =>
        item === HEADER ? head : renderItem({ item, index: index - 1 })
      }
      contentContainerStyle={styles.content}
      initialNumToRender={rowsAtFirst + 1}
      windowSize={hasScrolled ? 5 : 1}
      onScroll={() => setHasScrolled(true)}
      tabIndex={0}
      CellRendererComponent={Cell}
      ListHeaderComponent={isEmpty ? head : null}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={footer}
      ListFooterComponentStyle={isEmpty ? styles.underEmpty : undefined}
      ListEmptyComponent={empty}
      {...props}
    />
  );
};

export default PageList;

const styles = StyleSheet.create({
  content: { ...pageContent, gap: 0, paddingBottom: 88 },
  // Not a gap: a list whose window ends between two rows finds no last row, and draws them all.
  cell: { paddingBottom: 12 },
  stack: { gap: 12 },
  underEmpty: { paddingTop: 12 },
});
