import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useColumn } from "@utils/useColumn";

/** Two things side by side, or one above the other when the text is large. */
const SideBySide = ({ children }) => {
  const { fitsPairs } = useColumn();
  return (
    <View style={[styles.pair, fitsPairs && styles.across]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={fitsPairs && styles.half}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default SideBySide;

const styles = StyleSheet.create({
  pair: { gap: 10 },
  across: { flexDirection: "row" },
  half: { flex: 1 },
});
