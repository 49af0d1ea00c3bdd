import { tidyMonth } from "@core";
import TextField from "./TextField";

const MonthField = (props) => (
  <TextField placeholder="Month and year" tidy={tidyMonth} {...props} />
);

export default MonthField;
