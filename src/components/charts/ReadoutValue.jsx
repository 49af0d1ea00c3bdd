import { createContext, useContext } from "react";
import StyledText from "../StyledText";

/** The words of the month under the cursor. A drag renders the values that read it, and none of their frame. */
export const MonthWords = createContext(null);

const ReadoutValue = ({ pick, look = "label", style }) => {
  const text = pick(useContext(MonthWords));
  return text ? (
    <StyledText look={look} style={style}>
      {text}
    </StyledText>
  ) : null;
};

export default ReadoutValue;
