import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import Action from "./Action";
import Copy from "./Copy";

/** A page with nothing to show: it says why, and what to do next. */
const Blank = ({ Icon, title, text, action, onPress }) => (
  <View style={styles.blank}>
    <View style={styles.glyph}>
      <Icon size={32} color={colors.ink} aria-hidden />
    </View>
    <Copy look="section" style={styles.centred}>
      {title}
    </Copy>
    <Copy look="muted" style={styles.centred}>
      {text}
    </Copy>
    {action && (
      <Action label={action} onPress={onPress} style={styles.action} />
    )}
  </View>
);

export default Blank;

const styles = StyleSheet.create({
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
    backgroundColor: colors.paleSky,
  },
  centred: { textAlign: "center", maxWidth: "100%" },
  action: { marginTop: 12 },
});
