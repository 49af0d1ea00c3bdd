import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { SOFT_SHADOW } from "@assets/theme";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";
import { fieldStyles } from "./fieldStyles";

/** One of a few `{ value, label }` options. */
const Segments = ({ label, options, value, onChange }) => (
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
          <StyledText look={option.value === value ? "label" : "muted"}>
            {option.label}
          </StyledText>
        </TouchTarget>
      ))}
    </View>
  </View>
);

export default Segments;

const styles = StyleSheet.create({
  tray: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
    boxShadow: SOFT_SHADOW,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: 8,
  },
  active: { backgroundColor: colors.sky },
});
