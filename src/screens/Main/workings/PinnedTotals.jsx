import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { GUTTER } from "@assets/theme";
import PlanTotals from "@components/cards/PlanTotals";

/** Stays above the rows, so that the answer is in view while an assumption is edited. */
const PinnedTotals = ({ figures }) => (
  <View aria-live="polite" testID="pinned-totals" style={styles.strip}>
    <PlanTotals figures={figures} />
  </View>
);

export default PinnedTotals;

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.paleSky,
  },
});
