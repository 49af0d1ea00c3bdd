import { View } from "react-native";
import { themedStyles } from "@assets/theme";
import TapShield from "./TapShield";

/** Dims the app behind one card, which it centres. */
const Scrim = ({ style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.scrim, style]}>
      {children}
      <TapShield />
    </View>
  );
};

export default Scrim;

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    backgroundColor: colors.scrim,
  },
}));
