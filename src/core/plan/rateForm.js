import * as v from "valibot";
import { readField } from "../forms/numberFields";
import { orBlank, typedNumber } from "../forms/typedFields";
import { writeNumber } from "../numbers/readNumber";
import { roundNearest } from "../numbers/rounding";

export const rateForm = {
  defaults: { rateEstimate: "", cardSpendUsd: "", pointsPerDollar: "1" },
  schema: v.object({
    rateEstimate: typedNumber("rateEstimate"),
    cardSpendUsd: orBlank(typedNumber("cardSpendUsd", "USD")),
    pointsPerDollar: orBlank(typedNumber("pointsPerDollar")),
  }),

  /** The rate's text for the typed card spending: empty until both figures can be read. */
  fromSpending: ({ cardSpendUsd, pointsPerDollar }) => {
    const points =
      readField("cardSpendUsd", cardSpendUsd, "USD").value *
      readField("pointsPerDollar", pointsPerDollar).value;
    return {
      rateEstimate: Number.isNaN(points)
        ? ""
        : writeNumber(roundNearest(points), "points"),
    };
  },
};
