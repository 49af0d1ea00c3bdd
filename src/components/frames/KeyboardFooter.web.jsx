import { View } from "react-native";

// The browser makes room for its own keyboard.
const KeyboardFooter = ({ style, children }) => (
  <View style={style}>{children}</View>
);

export default KeyboardFooter;
