import { View } from "react-native";
import { SOFT_SHADOW, themedStyles } from "@assets/theme";
import TouchTarget from "../TouchTarget";

const Card = ({ onPress, style, children }) => {
  const styles = useStyles();
  return onPress ? (
    <TouchTarget onPress={onPress} style={[styles.card, style]}>
      {children}
    </TouchTarget>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
};

export default Card;

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 8,
    padding: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: SOFT_SHADOW,
  },
}));
