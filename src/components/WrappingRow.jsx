import { StyleSheet, View } from "react-native";

/** Things in a row, which wrap when large text leaves no room. */
const WrappingRow = ({ spread = false, style, children }) => (
  <View style={[styles.line, spread && styles.spread, style]}>{children}</View>
);

export default WrappingRow;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 4,
  },
  spread: { justifyContent: "space-between" },
});
