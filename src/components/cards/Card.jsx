import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { SOFT_SHADOW } from "@assets/theme";
import TouchTarget from "../TouchTarget";

const Card = ({ onPress, style, children }) =>
  onPress ? (
    <TouchTarget onPress={onPress} style={[styles.card, style]}>
      {children}
    </TouchTarget>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
    boxShadow: SOFT_SHADOW,
  },
});
