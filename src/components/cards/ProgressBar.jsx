import { View } from "react-native";
import { themedStyles } from "@assets/theme";

/** `share` is from 0 to 1. The figures stand beside it in words. */
const ProgressBar = ({ share }) => {
  const styles = useStyles();
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.filled, { width: `${share * 100}%` }]} />
    </View>
  );
};

export default ProgressBar;

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
    backgroundColor: colors.quiet,
  },
  filled: { height: 6, backgroundColor: colors.held },
}));
