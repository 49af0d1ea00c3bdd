import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

const INK = {
  primary: colors.white,
  danger: colors.red,
  quiet: colors.ink,
  small: colors.ink,
};

/** A button. `name` tells apart, for screen readers, buttons that share a label. */
const Button = ({
  label,
  name = label,
  look = "primary",
  Icon,
  onPress,
  disabled,
  style,
}) => (
  <TouchTarget
    aria-label={name}
    onPress={onPress}
    disabled={disabled}
    style={[styles.base, looks[look], style]}
  >
    {Icon && <Icon size={16} color={INK[look]} aria-hidden />}
    <StyledText
      look={look === "small" ? "label" : "title"}
      style={[styles.label, { color: INK[look] }]}
    >
      {label}
    </StyledText>
  </TouchTarget>
);

export default Button;

const pill = { minHeight: 48, borderRadius: 30, paddingHorizontal: 20 };

const looks = {
  primary: { ...pill, backgroundColor: colors.ink },
  danger: { ...pill, borderWidth: 1.5, borderColor: colors.red },
  quiet: { ...pill, backgroundColor: colors.grey },
  small: {
    borderRadius: 6,
    paddingHorizontal: 12,
    backgroundColor: colors.sky,
  },
};

const styles = StyleSheet.create({
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 6,
    maxWidth: "100%",
  },
  label: { textAlign: "center", flexShrink: 1 },
});
