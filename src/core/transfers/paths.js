import { describeCurrency } from "../currency/describeCurrency";
import {
  countOf,
  formatCents,
  formatDecimal,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../numbers/format";
import { addDollars, worthInDollars } from "../numbers/rounding";
import { lapseEffect } from "../plan/lapseEffect";
import { feeRow, receivedRow } from "./linkRows";
import { feeUsdFor, hasExtra, linkOn, pointsToTransfer } from "./linkTerms";
import { sortedStably } from "../records/order";
import { ratioSides } from "./ratio";
import { linksInto } from "./suggestion";

/** The trips that links can pay for, that of the newest link first, and the links that serve none. */
export const transferPaths = (trips, links) => {
  const newestInto = new Map(links.map((link, at) => [link.toCurrencyId, at]));
  const priced = new Set(trips.map(({ currencyId }) => currencyId));
  return {
    idleLinks: links.filter((link) => !priced.has(link.toCurrencyId)).reverse(),
    trips: sortedStably(
      trips.filter(({ currencyId }) => newestInto.has(currencyId)),
      (a, b) => newestInto.get(b.currencyId) - newestInto.get(a.currencyId),
    ),
  };
};

const sendRows = (needed, link, sent) => {
  const row = {
    id: "sent",
    label: "Points to transfer",
    result: formatPoints(sent),
    unit: "points",
  };
  if (link.blockPoints || hasExtra(link))
    return [
      { ...row, formula: `the fewest that bring ${formatPoints(needed)}` },
      receivedRow(link, sent, { id: "received", label: "Received" }),
    ];
  const sides = ratioSides(link);
  const terms = [
    sides.sent !== sides.received &&
      sides.sent !== 1 &&
      ` × ${formatDecimal(sides.sent)}`,
    sides.sent !== sides.received &&
      sides.received !== 1 &&
      ` ÷ ${formatDecimal(sides.received)}`,
    link.bonusPct && ` ÷ (1 + ${formatPercent(link.bonusPct)})`,
  ].filter(Boolean);
  return [
    {
      ...row,
      arithmetic: terms.length
        ? formatPoints(needed) + terms.join("")
        : undefined,
    },
  ];
};

const valueRow = (id, label, points, cents, dollarSign) => ({
  id,
  label,
  arithmetic: `${formatPoints(points)} × ${formatCents(cents)} ÷ 100`,
  result: formatUsd(worthInDollars(points, cents), dollarSign),
});

/** What it takes to bring `needed` points through a link: the points `sent`, their cost with fees, and its rows. */
const priceOf = (needed, link, { currency, dollarSign }) => {
  const sent = pointsToTransfer(needed, link);
  return {
    sent,
    costUsd: addDollars(
      worthInDollars(sent, currency.cppCents),
      feeUsdFor(link, sent),
    ),
    rows: [
      ...sendRows(needed, link, sent),
      valueRow("value", "Their value", sent, currency.cppCents, dollarSign),
      ...(link.feeCents
        ? [feeRow(link, sent, dollarSign, { id: "fee", label: "Fee" })]
        : []),
    ],
  };
};

const coverage = ({ balance, answer }, sent) => {
  if (balance < sent)
    return `Your ${formatPoints(balance)} are ${countOf(sent - balance, "point")} short of that.`;
  return `Your ${formatPoints(balance)} cover it${answer.badge === "expired" ? ", but only if the expired points are restored" : ""}.`;
};

const pathOf = (stored, source, { plan, price, topUp }) => {
  const link = linkOn(stored, plan.today);
  const usd = (dollars) => formatUsd(dollars, plan.dollarSign);
  const whole = priceOf(price, link, source);
  const needed = topUp ? priceOf(topUp, link, source) : null;
  const costing = ({ sent, costUsd }) =>
    `${countOf(sent, "point")}, ${link.feeCents ? `costing ${usd(costUsd)} with fees` : `worth ${usd(costUsd)}`}`;
  return {
    link: stored,
    sourceName: source.currency.name,
    costUsd: (needed ?? whole).costUsd,
    topUp: needed && {
      text: `Send ${costing(needed)}. ${coverage(source, needed.sent)}`,
      isCovered:
        source.balance >= needed.sent && source.answer.badge !== "expired",
      rows: needed.rows,
    },
    whole: {
      text: `The whole price this way is ${costing(whole)}, against ${usd(worthInDollars(price, plan.trip.cppCents))} in ${plan.account.name}.`,
      rows: [
        ...whole.rows,
        valueRow(
          "direct",
          "Direct cost",
          price,
          plan.trip.cppCents,
          plan.dollarSign,
        ),
      ],
    },
  };
};

/** Every link into a plan's currency at today's price, cheapest first: the top-up after own points, and the whole price. */
export const tellPaths = ({ records, today, dollarSign }, plan) => {
  const { own, price } = plan.months[0];
  const topUp = Math.max(0, price - own);
  const held = `You hold ${formatPoints(own)} of ${formatPoints(price)} in ${plan.account.name}${lapseEffect(plan).lapses.some(({ account, t }) => !t && account.id === plan.account.id) ? ", if the expired points are restored" : ""}`;
  return {
    held: topUp
      ? `${held}, so the top-up is ${formatPoints(topUp)}.`
      : `${held}, so no top-up is needed.`,
    caveat:
      plan.sources.length > 1 || plan.scenario.earlierTrips
        ? "Each path is priced on its own, today, before any other trip. The trip's result has the combined plan."
        : null,
    paths: linksInto(records, plan.currencyId)
      .map((link) => {
        const source = describeCurrency({
          records,
          currencyId: link.fromCurrencyId,
          today,
          dollarSign,
        });
        return pathOf(link, source, { plan, price, topUp });
      })
      .sort((a, b) => a.costUsd - b.costUsd),
  };
};
