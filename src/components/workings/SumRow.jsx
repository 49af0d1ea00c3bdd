import { StyleSheet, View } from "react-native";
import StyledText from "../StyledText";
import UpdatesUsed from "./UpdatesUsed";

/** A row of workings, in reading order: the formula in words, the same with numbers, the result. */
const SumRow = ({
  label,
  formula,
  arithmetic,
  result,
  unit,
  note,
  updates,
}) => (
  <View style={styles.row}>
    <StyledText look="label">{label}</StyledText>
    {formula ? <StyledText look="caption">{formula}</StyledText> : null}
    {arithmetic ? <StyledText>{arithmetic}</StyledText> : null}
    <StyledText look="title">{`${arithmetic ? "= " : ""}${result}${unit ? ` ${unit}` : ""}`}</StyledText>
    {note ? <StyledText look="caption">{note}</StyledText> : null}
    {updates && <UpdatesUsed entries={updates} />}
  </View>
);

export default SumRow;

const styles = StyleSheet.create({ row: { gap: 2 } });
