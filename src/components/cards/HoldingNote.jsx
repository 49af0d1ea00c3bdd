import Copy from "../Copy";
import Notice from "./Notice";

const HoldingNote = ({ reason, against, onPress }) => (
  <Notice tone="good" title="Worth holding" text={reason} onPress={onPress}>
    {against ? (
      <Copy>
        <Copy look="label">Pulling the other way: </Copy>
        {against}
      </Copy>
    ) : null}
  </Notice>
);

export default HoldingNote;
