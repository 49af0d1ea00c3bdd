import { StyleSheet, View } from "react-native";
import StyledText from "../StyledText";

/** A plan's month and cost, from `summarisePlan`. */
const PlanTotals = ({ figures, isStacked = false }) => (
  <View style={isStacked ? styles.stacked : styles.totals}>
    {figures.map(({ label, value, caption }) => (
      <View key={label} style={!isStacked && styles.figure}>
        <StyledText look="caption">{label}</StyledText>
        <StyledText look={value.length > 14 ? "label" : "section"}>
          {value}
        </StyledText>
        {caption ? <StyledText look="caption">{caption}</StyledText> : null}
      </View>
    ))}
  </View>
);

export default PlanTotals;

const styles = StyleSheet.create({
  totals: { flexDirection: "row", gap: 12 },
  stacked: { gap: 6 },
  figure: { flex: 1 },
});
