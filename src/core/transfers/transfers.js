import {
  countOf,
  formatCents,
  formatDecimal,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { roundUp, cutNoise, worthInDollars } from "../numbers/rounding";

export const pointsToTransfer = (awardPoints, { ratio, bonusPct }) =>
  roundUp(awardPoints / (ratio * (1 + bonusPct / 100)));

/** The stored ratio as the two numbers that people type: 1/3 is "3 to 1". */
export const ratioSides = (ratio) => {
  for (let sent = 1; sent <= 1000; sent += 1) {
    const received = cutNoise(ratio * sent);
    if (Number.isInteger(received)) return { sent, received };
  }
  return ratio < 1
    ? { sent: cutNoise(1 / ratio), received: 1 }
    : { sent: 1, received: cutNoise(ratio) };
};

export const tellLink = ({ ratio, bonusPct }) => {
  const { sent, received } = ratioSides(ratio);
  return `${formatDecimal(sent)} to ${formatDecimal(received)}${bonusPct ? `, with a ${formatPercent(bonusPct)} bonus` : ""}`;
};

const coverage = ({ balance, answer }, points) => {
  if (balance < points)
    return `Your ${formatPoints(balance)} are ${countOf(points - balance, "point")} short.`;
  return `Your ${formatPoints(balance)} cover it${answer.badge === "expired" ? ", but only if the expired points are restored" : ""}.`;
};

/** A trip's whole award price, paid through `link` from the described `source` currency. */
export const priceTransfer = ({
  plan: { inputs, dollarSign },
  link,
  source,
}) => {
  const points = pointsToTransfer(inputs.awardPoints, link);
  const { sent, received } = ratioSides(link.ratio);
  const valueRow = (id, label, amount, cents) => ({
    id,
    label,
    arithmetic: `${formatPoints(amount)} × ${formatCents(cents)} ÷ 100`,
    result: formatUsd(worthInDollars(amount, cents), dollarSign),
  });
  return {
    covered: source.balance >= points && source.answer.badge !== "expired",
    coverage: coverage(source, points),
    workings: [
      {
        id: "points",
        label: "Points to transfer",
        arithmetic: `${formatPoints(inputs.awardPoints)} ÷ (${formatDecimal(received)} ÷ ${formatDecimal(sent)} × (1 + ${formatPercent(link.bonusPct)}))`,
        result: formatPoints(points),
      },
      valueRow("value", "Their value", points, source.currency.cppCents),
      valueRow("direct", "Direct cost", inputs.awardPoints, inputs.cppCents),
    ],
  };
};

/** Each link, followed by the link again with each trip that is priced in the currency it leads to. */
export const transferPaths = (trips, links) =>
  links.flatMap((link) => {
    const served = trips.filter(
      (trip) => trip.currencyId === link.toCurrencyId,
    );
    return [
      { link, hasTrips: served.length > 0 },
      ...served.map((trip) => ({ link, trip })),
    ];
  });
