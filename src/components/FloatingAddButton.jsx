import { AddIcon } from "@assets/icons";
import { GUTTER, SOFT_SHADOW, themedStyles, useColors } from "@assets/theme";
import TouchTarget from "./TouchTarget";

const FloatingAddButton = ({ name, onPress }) => {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TouchTarget aria-label={name} onPress={onPress} style={styles.button}>
      <AddIcon size={26} color={colors.onAction} aria-hidden />
    </TouchTarget>
  );
};

export default FloatingAddButton;

const useStyles = themedStyles((colors) => ({
  button: {
    position: "absolute",
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.action,
    boxShadow: SOFT_SHADOW,
  },
}));
