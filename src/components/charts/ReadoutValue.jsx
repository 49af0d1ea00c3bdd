import { createContext, useContext } from "react";
import StyledText from "../StyledText";

/** The words of the month under the cursor. A drag renders the values that read it, and none of their frame. */
export const MonthWords = createContext(null);

const ReadoutValue = ({ pick, look = "label", style }) => (
  <StyledText look={look} style={style}>
    {pick(useContext(MonthWords))}
  </StyledText>
);

export default ReadoutValue;
