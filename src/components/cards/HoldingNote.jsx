import StyledText from "../StyledText";
import Notice from "./Notice";

const HoldingNote = ({ reason, against, onPress }) => (
  <Notice tone="good" title="Worth holding" text={reason} onPress={onPress}>
    {against ? (
      <StyledText>
        <StyledText look="label">Pulling the other way: </StyledText>
        {against}
      </StyledText>
    ) : null}
  </Notice>
);

export default HoldingNote;
