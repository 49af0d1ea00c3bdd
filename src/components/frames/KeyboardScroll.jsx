import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Enough for the message under the focused field to show as well.
const ROOM_UNDER_FIELD = 72;

const KeyboardScroll = (props) => (
  <KeyboardAwareScrollView
    bottomOffset={ROOM_UNDER_FIELD}
    keyboardDismissMode="on-drag"
    {...props}
  />
);

export default KeyboardScroll;
