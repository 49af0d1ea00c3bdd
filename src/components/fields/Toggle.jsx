import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

/** A switch whose whole row, label included, is the touch target. */
const Toggle = ({ label, value, onChange }) => {
  const styles = useStyles();
  return (
    <TouchTarget
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <StyledText look="label" style={styles.label}>
        {label}
      </StyledText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </TouchTarget>
  );
};

export default Toggle;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.mutedText,
    backgroundColor: colors.card,
  },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.action,
    backgroundColor: colors.action,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: 9,
    backgroundColor: colors.mutedText,
  },
  thumbOn: { backgroundColor: colors.onAction },
}));
