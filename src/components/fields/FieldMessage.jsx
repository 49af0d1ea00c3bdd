import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import Copy from "../Copy";

const FieldMessage = ({ error, hint }) => {
  if (!error) return hint ? <Copy look="caption">{hint}</Copy> : null;
  return (
    <Copy look="tag" role="alert" aria-live="polite" style={styles.error}>
      {error}
    </Copy>
  );
};

export default FieldMessage;

const styles = StyleSheet.create({ error: { color: colors.red } });
