import * as v from "valibot";
import { typedNumber } from "../forms/typedFields";

export const rateForm = {
  defaults: { rateEstimate: "" },
  schema: v.object({ rateEstimate: typedNumber("rateEstimate") }),
};
