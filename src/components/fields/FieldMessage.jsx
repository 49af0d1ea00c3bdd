import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import StyledText from "../StyledText";

const FieldMessage = ({ error, hint }) => {
  if (!error)
    return hint ? <StyledText look="caption">{hint}</StyledText> : null;
  return (
    <StyledText look="tag" role="alert" aria-live="polite" style={styles.error}>
      {error}
    </StyledText>
  );
};

export default FieldMessage;

const styles = StyleSheet.create({ error: { color: colors.red } });
