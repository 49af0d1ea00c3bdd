import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { useColumn } from "@utils/useColumn";
import Copy from "../Copy";
import Tap from "../Tap";
import ReadoutCell from "./ReadoutCell";

const CELLS = [
  ["held", "Points held"],
  ["price", "Trip cost"],
  ["gap", "Gap"],
  ["inflation", "Inflation"],
  ["devaluation", "Devaluation"],
  ["total", "Total"],
];

const MonthReadout = ({ words, hasLapse, onPress }) => {
  const { fitsPairs } = useColumn();
  return (
    <Tap
      aria-label={`Workings for ${words.month}`}
      onPress={onPress}
      style={styles.readout}
    >
      <View style={styles.head}>
        <Copy look="label">{`In ${words.month}`}</Copy>
        <Copy look="caption">Drag the chart for any month</Copy>
      </View>
      {CELLS.map(([key, label]) => (
        <ReadoutCell
          key={key}
          label={label}
          value={words[key]}
          isWide={!fitsPairs}
          isLast={key === "gap" || key === "total"}
        />
      ))}
      {hasLapse && (
        <Copy look="tag" style={styles.lapsed}>
          {words.ifLapsed ?? "Before the expiry date"}
        </Copy>
      )}
    </Tap>
  );
};

export default MonthReadout;

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 4,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  head: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  lapsed: { width: "100%", color: colors.red },
});
