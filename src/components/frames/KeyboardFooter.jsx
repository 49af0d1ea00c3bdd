import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Rides on the keyboard, which already covers the home bar. */
const KeyboardFooter = ({ staysDown, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={!staysDown}
      offset={{ opened: bottom }}
      {...props}
    />
  );
};

export default KeyboardFooter;
