import { FlatList, StyleSheet } from "react-native";
import { pageContent } from "./pageContent";

/** A page's list. It draws only what is near the screen, and ends clear of a floating button. */
const Rows = ({ header, footer, empty, ...props }) => (
  <FlatList
    contentContainerStyle={styles.content}
    initialNumToRender={7}
    maxToRenderPerBatch={6}
    windowSize={3}
    tabIndex={0}
    ListHeaderComponent={header}
    ListHeaderComponentStyle={styles.stack}
    ListFooterComponent={footer}
    ListEmptyComponent={empty}
    {...props}
  />
);

export default Rows;

const styles = StyleSheet.create({
  content: { ...pageContent, paddingBottom: 88 },
  stack: { gap: 12 },
});
