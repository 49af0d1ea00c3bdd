import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";

/** `share` is from 0 to 1. The figures stand beside it in words. */
const ProgressBar = ({ share }) => (
  <View style={styles.track} aria-hidden>
    <View style={[styles.filled, { width: `${share * 100}%` }]} />
  </View>
);

export default ProgressBar;

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
    backgroundColor: colors.grey,
  },
  filled: { height: 6, backgroundColor: colors.held },
});
