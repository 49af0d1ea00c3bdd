import { expiryDateRows } from "../../currency/expiry";
import { earliestText, pointsOf, worthText } from "../../wording/phrases";
import { lapseEffect } from "../lapseEffect";
import { costRows, heldAndPriceRows, worthRow } from "./monthRows";
import { closingRows, rateToReachRow } from "./reachRows";
import { withPrefix } from "./sections";
import { targetFigureRows } from "./targetRows";
import { transferRows } from "./transferRows";

export const lapseRows = (plan) => {
  const { lapsed, dollarSign } = plan;
  const { lapses, closesWindow, movesTransfers, movesTarget, movesRate } =
    lapseEffect(plan);
  if (!lapsed) return [];
  const { booking } = lapsed;
  const touchesBooking =
    lapses[0].t <= plan.booking?.t || plan.answer.lapsesFirst;
  return withPrefix("lapsed", [
    lapses.map(({ account, date, points }, at) =>
      withPrefix(at, [
        expiryDateRows(
          date,
          `From the expiry rule of ${account.name}`,
          undefined,
          account.inactivityMonths ? "inactivity" : "fixed",
        ),
        worthRow(
          -points,
          account.cppCents,
          worthText(plan, -points, account.cppCents),
          {
            id: "Worth",
            label: `The value of ${pointsOf(plan, account, -points)}`,
          },
        ),
      ]),
    ),
    touchesBooking && [
      booking && heldAndPriceRows(lapsed, booking.t),
      {
        id: "Month",
        label: "Earliest month if they lapse",
        formula: "the first month that is covered once those points are gone",
        result: earliestText(lapsed),
      },
      booking && costRows(lapsed, booking, dollarSign),
    ],
    (movesTransfers || plan.answer.lapsesFirst) &&
      transferRows(lapsed, dollarSign),
    closesWindow && closingRows(lapsed),
    movesRate && lapsed.toReach && rateToReachRow(lapsed),
    movesTarget &&
      !lapsed.target.outside &&
      withPrefix("Target", targetFigureRows(lapsed)),
  ]);
};
