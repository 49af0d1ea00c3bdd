import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import colors from "@assets/colors";
import StyledText from "../StyledText";

/** The error and the hint under the field of this `label`. */
const FieldMessage = ({ label, error, hint }) => {
  // Phones ignore the alert role on text, which is what a browser announces.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <>
      {error ? (
        <StyledText look="tag" role="alert" style={styles.error}>
          {error}
        </StyledText>
      ) : null}
      {hint ? <StyledText look="caption">{hint}</StyledText> : null}
    </>
  );
};

export default FieldMessage;

const styles = StyleSheet.create({ error: { color: colors.red } });
