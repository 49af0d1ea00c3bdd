import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import Tap from "./Tap";

const IconAction = ({ name, Icon, onPress, fill = colors.grey }) => (
  <Tap aria-label={name} onPress={() => onPress()} style={styles.target}>
    <View style={[styles.circle, { backgroundColor: fill }]}>
      <Icon size={20} color={colors.ink} aria-hidden />
    </View>
  </Tap>
);

export default IconAction;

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
