import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "@assets/theme";
import { useSinglePress } from "./frames/useSinglePress";

/** Marks a control where each Enter counts, however quick. The browser's key handling reads it. */
export const REPEATS = { repeats: true };

/**
 * Anything that can be pressed: big enough for a thumb, and dimmed under it.
 * A double tap acts once, unless the control `repeats`, as a calendar's arrows do.
 */
const TouchTarget = ({
  role = "button",
  style,
  disabled = false,
  repeats = false,
  onPress,
  ...props
}) => {
  const pressOnce = useSinglePress(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      dataSet={repeats ? REPEATS : undefined}
      onPress={repeats ? () => onPress() : pressOnce}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
};

export default TouchTarget;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  dimmed: { opacity: 0.55 },
});
