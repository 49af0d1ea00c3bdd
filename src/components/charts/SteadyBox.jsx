import { StyleSheet, View } from "react-native";
import { sealed } from "@utils/display";
import { useGreatestHeight } from "@utils/useGreatestHeight";

/** Keeps the greatest height that its content has needed, so that the page does not jump as the content changes. */
const SteadyBox = ({ children }) => {
  const [height, handleLayout] = useGreatestHeight();
  return (
    <View style={height > 0 && { height }}>
      <View style={height > 0 && styles.sealed}>
        <View onLayout={handleLayout}>{children}</View>
      </View>
    </View>
  );
};

export default SteadyBox;

const styles = StyleSheet.create({ sealed });
