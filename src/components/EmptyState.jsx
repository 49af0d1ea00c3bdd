import { View } from "react-native";
import { themedStyles, useColors } from "@assets/theme";
import Button from "./Button";
import StyledText from "./StyledText";

/** A page with nothing to show: it says why, and what to do next. */
const EmptyState = ({ Icon, title, text, action, onPress }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <View style={styles.glyph}>
        <Icon size={32} color={colors.text} aria-hidden />
      </View>
      <StyledText look="section" style={styles.centred}>
        {title}
      </StyledText>
      <StyledText look="muted" style={styles.centred}>
        {text}
      </StyledText>
      {action && (
        <Button label={action} onPress={onPress} style={styles.action} />
      )}
    </View>
  );
};

export default EmptyState;

const useStyles = themedStyles((colors) => ({
  blank: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 16,
  },
  glyph: {
    width: 72,
    height: 72,
    borderRadius: 36,
    marginBottom: 8,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.highlight,
  },
  centred: { textAlign: "center", maxWidth: "100%" },
  action: { marginTop: 12 },
}));
