import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import { flipSign, numberField, tidyField } from "@core";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";
import TextField from "./TextField";

/** The number field that the core knows as `name`. */
const NumberField = ({ name, cashCurrency, ...props }) => {
  const { kind, signed } = numberField(name, cashCurrency);
  // The decimal pad of iOS has no minus key.
  const signKey = signed && (
    <TouchTarget
      aria-label={`Change the sign of ${props.label}`}
      onPress={() => props.onChange(flipSign(props.value))}
      style={styles.key}
    >
      <StyledText look="title" style={styles.sign}>
        ±
      </StyledText>
    </TouchTarget>
  );
  return (
    <TextField
      inputMode={kind === "points" ? "numeric" : "decimal"}
      tidy={(text) => tidyField(name, text, cashCurrency)}
      accessory={signKey}
      {...props}
    />
  );
};

export default NumberField;

const styles = StyleSheet.create({
  key: { alignItems: "center", justifyContent: "center" },
  sign: {
    minWidth: 30,
    paddingVertical: 4,
    borderRadius: 6,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: colors.white,
  },
});
