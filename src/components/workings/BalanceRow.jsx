import { SOURCES } from "@core";
import Button from "../Button";
import Pill from "../cards/Pill";
import StyledText from "../StyledText";
import WrappingRow from "../WrappingRow";

/** The balance is a dated fact, so it changes through an update and not in place. */
const BalanceRow = ({ label, result, unit, note, source, onUpdateBalance }) => (
  <>
    <WrappingRow spread>
      <StyledText look="label">{label}</StyledText>
      <Pill text={SOURCES[source]} />
    </WrappingRow>
    <WrappingRow spread>
      <StyledText look="title">{`${result} ${unit}`}</StyledText>
      <Button look="small" label="Update balance" onPress={onUpdateBalance} />
    </WrappingRow>
    {note ? <StyledText look="caption">{note}</StyledText> : null}
  </>
);

export default BalanceRow;
