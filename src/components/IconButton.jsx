import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import TouchTarget from "./TouchTarget";

const IconButton = ({ name, Icon, onPress, repeats, fill = colors.grey }) => (
  <TouchTarget
    aria-label={name}
    onPress={onPress}
    repeats={repeats}
    style={styles.target}
  >
    <View style={[styles.circle, { backgroundColor: fill }]}>
      <Icon size={20} color={colors.ink} aria-hidden />
    </View>
  </TouchTarget>
);

export default IconButton;

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
  circle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: "center",
    justifyContent: "center",
  },
});
