import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "@assets/theme";

/** Anything that can be pressed: big enough for a thumb, and dimmed under it. */
const TouchTarget = ({
  role = "button",
  style,
  disabled = false,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      (pressed || disabled) && styles.dimmed,
    ]}
    {...props}
  />
);

export default TouchTarget;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.55 },
});
