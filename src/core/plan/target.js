import { monthsApart } from "../dates/calendar";
import { formatMonth } from "../dates/format";
import { HORIZON_MONTHS } from "../limits";
import { isBookable, heldAndPriceRows } from "./projection";
import { rateToCover, rateToCoverRow } from "./reach";

const section = "Target month";

/** How the plan stands in the month that the user hopes for. It never moves the earliest month. */
export const findTarget = (inputs, months) => {
  const { today, targetMonth } = inputs;
  if (!targetMonth) return null;
  const t = monthsApart(today, targetMonth);
  const point = months[t];
  const monthRow = {
    id: "target",
    section,
    label: "Target month",
    result: formatMonth(targetMonth),
  };
  if (!point) {
    const outside =
      t < 0 ? "has passed" : `is over ${HORIZON_MONTHS} months away`;
    return {
      t,
      outside,
      shortfall: null,
      rate: null,
      rows: [{ ...monthRow, note: `It ${outside}.` }],
    };
  }

  const needsRate = t > 0 && !isBookable(point) && point.price > inputs.balance;
  const gap = point.gap ?? (point.price > inputs.balance ? null : 0);
  return {
    t,
    point,
    shortfall: gap === null ? null : Math.max(0, -gap),
    rate: needsRate ? rateToCover(inputs, point) : null,
    rows: [
      monthRow,
      ...heldAndPriceRows(inputs, point, { id: "target", section }),
      ...(needsRate
        ? [
            rateToCoverRow(inputs, point, {
              id: "rateForTarget",
              section,
              label: "Rate that meets the target",
            }),
          ]
        : []),
    ],
  };
};
