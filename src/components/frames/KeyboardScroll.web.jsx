import { ScrollView, StyleSheet } from "react-native";

// The browser keeps a focused field clear of its keyboard. The tab stop lets keys scroll a page of plain text.
const KeyboardScroll = (props) => (
  <ScrollView tabIndex={0} style={styles.scroll} {...props} />
);

export default KeyboardScroll;

// Keeps an edit from laying out the frame around it again.
const styles = StyleSheet.create({
  scroll: { contain: "strict", willChange: "scroll-position" },
});
