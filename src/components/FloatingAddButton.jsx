import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import { AddIcon } from "@assets/icons";
import { GUTTER, SOFT_SHADOW } from "@assets/theme";
import TouchTarget from "./TouchTarget";

const FloatingAddButton = ({ name, onPress }) => (
  <TouchTarget aria-label={name} onPress={onPress} style={styles.button}>
    <AddIcon size={26} color={colors.white} aria-hidden />
  </TouchTarget>
);

export default FloatingAddButton;

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.ink,
    boxShadow: SOFT_SHADOW,
  },
});
