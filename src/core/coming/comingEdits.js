import { putExpectedChange } from "../currency/index";
import { planTrip } from "../plan/planTrip";
import { putPriceChange } from "../trips/tripEdits";

/** Saves what `comingForm` gives: a trip's new price, or a currency's expected change. */
export const putComing = (
  data,
  { tripId, oldDate, awardPoints, changePoints, ...change },
  context,
) =>
  awardPoints === undefined
    ? putExpectedChange(
        data,
        { ...change, ...(changePoints && { points: changePoints }) },
        context,
      )
    : putPriceChange(data, { tripId, oldDate, date: change.date, awardPoints });

/** The plan as it would be with this change saved, or undefined when it could not be. `input` is what `planTrip` is handed. */
export const tryComing = (input, change) => {
  try {
    const edited = putComing(input.records, change, { newId: () => "tried" });
    return planTrip({ ...input, records: { ...input.records, ...edited } });
  } catch (error) {
    if (error.code === "refused") return undefined;
    throw error;
  }
};
