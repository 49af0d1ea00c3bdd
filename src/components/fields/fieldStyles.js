import { themedStyles } from "@assets/theme";

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: 5 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 48,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
