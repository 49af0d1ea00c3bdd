import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { pageContent } from "./pageContent";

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
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      {...props}
    />
  );
};

export default PageList;

const styles = StyleSheet.create({
  content: { ...pageContent, paddingBottom: 88 },
  stack: { gap: 12 },
});
