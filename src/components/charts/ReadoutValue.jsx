import { createContext, useContext } from "react";
import Copy from "../Copy";

/** The words of the month under the cursor. A drag renders the values that read it, and none of their frame. */
export const MonthWords = createContext(null);

const ReadoutValue = ({ pick, look = "label", style }) => (
  <Copy look={look} style={style}>
    {pick(useContext(MonthWords))}
  </Copy>
);

export default ReadoutValue;
