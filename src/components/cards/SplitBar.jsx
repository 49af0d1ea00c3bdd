import { View } from "react-native";
import { themedStyles, useColors } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

/** The two halves from `tellHalves`, each as long as its amount. A gain is hollow, so that it never reads as a cost. */
const SplitBar = ({ halves, onOpenRow }) => {
  const colors = useColors();
  const styles = useStyles();
  const fill = ({ kind, amount }) => ({
    borderColor: colors[kind],
    backgroundColor: amount < 0 ? undefined : colors[kind],
  });
  const sized = halves.filter(({ amount }) => amount);
  return (
    <View>
      <View style={[styles.bar, !sized.length && styles.empty]} aria-hidden>
        {sized.map((half) => (
          <View
            key={half.kind}
            style={[
              styles.part,
              fill(half),
              { flexGrow: Math.abs(half.amount) * 100 },
            ]}
          />
        ))}
      </View>
      <View style={styles.names}>
        {halves.map((half, at) => (
          <TouchTarget
            key={half.kind}
            onPress={() => onOpenRow(half.rowId)}
            style={[styles.name, at > 0 && styles.last]}
          >
            <StyledText look="tag" color={half.kind}>
              {half.label}
            </StyledText>
            <StyledText look="title">{half.value}</StyledText>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
};

export default SplitBar;

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", gap: 3, height: 12 },
  empty: { borderRadius: 6, backgroundColor: colors.quiet },
  part: { flexBasis: 6, borderWidth: 2, borderRadius: 6 },
  names: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 12,
  },
  name: { justifyContent: "center", maxWidth: "100%" },
  last: { alignItems: "flex-end", marginLeft: "auto" },
}));
