import { StyleSheet, View } from "react-native";
import Copy from "../Copy";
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
    <Copy look="label">{label}</Copy>
    {formula ? <Copy look="caption">{formula}</Copy> : null}
    {arithmetic ? <Copy>{arithmetic}</Copy> : null}
    <Copy look="title">{`${arithmetic ? "= " : ""}${result}${unit ? ` ${unit}` : ""}`}</Copy>
    {note ? <Copy look="caption">{note}</Copy> : null}
    {updates && <UpdatesUsed entries={updates} />}
  </View>
);

export default SumRow;

const styles = StyleSheet.create({ row: { gap: 2 } });
