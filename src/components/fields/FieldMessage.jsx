import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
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
        <StyledText look="tag" role="alert" color="danger">
          {error}
        </StyledText>
      ) : null}
      {hint ? <StyledText look="caption">{hint}</StyledText> : null}
    </>
  );
};

export default FieldMessage;
