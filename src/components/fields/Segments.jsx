import { View } from "react-native";
import { SOFT_SHADOW, themedStyles } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";
import { useFieldStyles } from "./fieldStyles";

/** One of a few `{ value, label }` options. */
const Segments = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View style={fieldStyles.field}>
      <StyledText look="label">{label}</StyledText>
      <View role="radiogroup" aria-label={label} style={styles.tray}>
        {options.map((option) => (
          <TouchTarget
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.active]}
          >
            <StyledText look={option.value === value ? "label" : "body"}>
              {option.label}
            </StyledText>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
};

export default Segments;

const useStyles = themedStyles((colors) => ({
  tray: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: SOFT_SHADOW,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 8,
  },
  active: { backgroundColor: colors.selected },
}));
