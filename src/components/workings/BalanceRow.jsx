import { SOURCES } from "@core";
import Action from "../Action";
import Pill from "../cards/Pill";
import Copy from "../Copy";
import Line from "../Line";

/** The balance is a dated fact, so it changes through an update and not in place. */
const BalanceRow = ({ label, result, unit, note, source, onUpdateBalance }) => (
  <>
    <Line spread>
      <Copy look="label">{label}</Copy>
      <Pill text={SOURCES[source]} />
    </Line>
    <Line spread>
      <Copy look="title">{`${result} ${unit}`}</Copy>
      <Action look="small" label="Update balance" onPress={onUpdateBalance} />
    </Line>
    {note ? <Copy look="caption">{note}</Copy> : null}
  </>
);

export default BalanceRow;
