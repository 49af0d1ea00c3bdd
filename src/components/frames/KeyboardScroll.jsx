import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Enough for the message under the focused field, and for the page's footer.
const ROOM_UNDER_FIELD = 120;

const KeyboardScroll = (props) => (
  <KeyboardAwareScrollView
    bottomOffset={ROOM_UNDER_FIELD}
    keyboardDismissMode="on-drag"
    {...props}
  />
);

export default KeyboardScroll;
