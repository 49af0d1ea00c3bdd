import { ScrollView } from "react-native";

// The browser keeps a focused field clear of its keyboard. The tab stop lets keys scroll a page of plain text.
const KeyboardScroll = (props) => <ScrollView tabIndex={0} {...props} />;

export default KeyboardScroll;
