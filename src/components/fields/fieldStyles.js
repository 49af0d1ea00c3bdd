import { StyleSheet } from "react-native";
import colors from "@assets/colors";

export const fieldStyles = StyleSheet.create({
  field: { gap: 5 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.sky,
    backgroundColor: colors.sky,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.red },
});
