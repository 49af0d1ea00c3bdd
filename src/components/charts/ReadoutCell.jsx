import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Copy from "../Copy";

const ReadoutCell = ({ label, value, isWide, isLast }) => (
  <View style={isWide ? styles.wide : isLast ? styles.last : styles.third}>
    <Copy look="caption">{label}</Copy>
    <Copy look="label">{value}</Copy>
  </View>
);

export default memo(ReadoutCell);

const styles = StyleSheet.create({
  third: { width: "30%" },
  last: { width: "40%" },
  wide: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
