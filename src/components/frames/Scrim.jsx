import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import TapShield from "./TapShield";

/** Dims the app behind one card, which it centres. */
const Scrim = ({ style, children }) => (
  <View style={[styles.scrim, style]}>
    {children}
    <TapShield />
  </View>
);

export default Scrim;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    backgroundColor: colors.scrim,
  },
});
