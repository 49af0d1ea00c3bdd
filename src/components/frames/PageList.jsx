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

/** A page's list, which ends clear of a floating button. It draws one screenful, and more once it is scrolled. */
const PageList = ({ header, footer, empty, ...props }) => {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlatList
      contentContainerStyle={styles.content}
      initialNumToRender={6}
      windowSize={hasScrolled ? 5 : 1}
      onScroll={() => setHasScrolled(true)}
      tabIndex={0}
      CellRendererComponent={Cell}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListFooterComponent={footer}
      ListFooterComponentStyle={
        props.data.length ? undefined : styles.underEmpty
      }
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
  stack: { gap: 12, paddingBottom: 12 },
  underEmpty: { paddingTop: 12 },
});
