import { themedStyles, useColors } from "@assets/theme";
import StyledText from "./StyledText";
import TouchTarget from "./TouchTarget";

const INK = {
  primary: "onAction",
  danger: "danger",
  quiet: "text",
  small: "link",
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
}) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TouchTarget
      aria-label={name}
      onPress={onPress}
      disabled={disabled}
      style={[styles.base, styles[look], style]}
    >
      {Icon && <Icon size={16} color={colors[INK[look]]} aria-hidden />}
      <StyledText
        look={look === "small" ? "label" : "title"}
        color={INK[look]}
        style={styles.label}
      >
        {label}
      </StyledText>
    </TouchTarget>
  );
};

export default Button;

const pill = { minHeight: 48, borderRadius: 30, paddingHorizontal: 20 };

const useStyles = themedStyles((colors) => ({
  primary: { ...pill, backgroundColor: colors.action },
  danger: { ...pill, borderWidth: 1.5, borderColor: colors.danger },
  quiet: { ...pill, backgroundColor: colors.quiet },
  small: {
    borderRadius: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.link,
    backgroundColor: colors.card,
  },
  base: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: 6,
    maxWidth: "100%",
  },
  label: { textAlign: "center", flexShrink: 1 },
}));
