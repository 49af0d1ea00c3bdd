import { memo } from "react";
import { StyleSheet, View } from "react-native";
import StyledText from "../StyledText";

const Figure = memo(({ label, value, caption, style }) => (
  <View style={style}>
    <StyledText look="caption">{label}</StyledText>
    <StyledText look={value.length > 14 ? "label" : "section"}>
      {value}
    </StyledText>
    {caption ? <StyledText look="caption">{caption}</StyledText> : null}
  </View>
));

/** A plan's month and cost, from `summarisePlan`. */
const PlanTotals = ({ figures, isStacked = false }) => (
  <View style={isStacked ? styles.stacked : styles.totals}>
    {figures.map((figure, at) => (
      <Figure key={at} {...figure} style={!isStacked && styles.figure} />
    ))}
  </View>
);

export default PlanTotals;

const styles = StyleSheet.create({
  totals: { flexDirection: "row", gap: 12 },
  stacked: { gap: 6 },
  figure: { flex: 1 },
});
