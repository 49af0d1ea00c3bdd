import { StyleSheet, View } from "react-native";
import { useColors } from "@assets/theme";
import TouchTarget from "./TouchTarget";

const IconButton = ({ name, Icon, onPress, repeats, fill = "quiet" }) => {
  const colors = useColors();
  return (
    <TouchTarget
      aria-label={name}
      onPress={onPress}
      repeats={repeats}
      style={styles.target}
    >
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon size={20} color={colors.text} aria-hidden />
      </View>
    </TouchTarget>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  target: { alignItems: "center", justifyContent: "center" },
  circle: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: "center",
    justifyContent: "center",
  },
});
