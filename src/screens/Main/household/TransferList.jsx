import Notice from "@components/cards/Notice";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import StyledText from "@components/StyledText";
import { CANNOT_UNDO, tellTransfers } from "@core";

const TransferList = ({ plan, onOpenRow }) => {
  const transfers = tellTransfers(plan);
  if (!transfers) return null;
  return (
    <Section title={transfers.title}>
      {transfers.sends.map(({ rowId, ...send }) => (
        <MenuRow key={rowId} {...send} onPress={() => onOpenRow(rowId)} />
      ))}
      <StyledText>{transfers.remarks.join(" ")}</StyledText>
      <Notice tone="warning" text={CANNOT_UNDO} />
    </Section>
  );
};

export default TransferList;
