import { tellStaleness } from "../../currency/currencyWords";
import { formatDay } from "../../dates/format";
import { HORIZON_MONTHS } from "../../limits";
import {
  countOf,
  formatPercent,
  formatPoints,
  formatUsd,
} from "../../numbers/format";
import { jumpsOf } from "../../plan/jumps";
import { lapseEffect } from "../../plan/lapseEffect";
import { tellCash } from "../cashWords";
import { tellHolding } from "../holding";
import { listed, monthName, pointsOf, sentences } from "../phrases";
import { CANNOT_UNDO, tellTransfers } from "../transferWords";

const CHANGES = {
  arrive: (points, when) => `${points} arriving in ${when}`,
  spend: (points, when) => `${points} spent in ${when}`,
  expire: (points, when, { date }) =>
    `${points} expiring on ${formatDay(date)}`,
  book: (points, when, { label }) => `${points} going to ${label} in ${when}`,
};

const changesText = (plan) => {
  const changes = jumpsOf(plan)
    .filter(
      ({ kind, t, points }) =>
        CHANGES[kind] && points && t <= (plan.booking?.t ?? HORIZON_MONTHS),
    )
    .map((jump) =>
      CHANGES[jump.kind](
        pointsOf(plan, jump.account, Math.abs(jump.points)),
        monthName(plan, jump.t),
        jump,
      ),
    );
  return changes.length > 0 && `That allows for ${listed(changes)}.`;
};

const sendText = ({ account, link, sent, received }) =>
  `${formatPoints(sent)} from ${account.name}${received === sent ? "" : ` (${link.bonusPct ? `with its ${formatPercent(link.bonusPct)} bonus, ` : ""}that brings ${formatPoints(received)})`}`;

const sourceText = ({ account: { name, balance, rate } }) =>
  `${name} (${formatPoints(balance)}${rate ? `, earning ${formatPoints(rate)} a month` : ""})`;

const transfersText = (plan) => {
  const transfers = tellTransfers(plan);
  if (!transfers) return null;
  const { feesUsd } = plan.booking;
  return sentences(
    `To book, you would send ${listed(plan.booking.transfers.map(sendText))}${feesUsd ? `, with ${formatUsd(feesUsd, plan.dollarSign)} in fees` : ""}.`,
    ...transfers.remarks.slice(1),
    CANNOT_UNDO,
  );
};

export const theReasons = (plan) => {
  const { account, months, rate, toReach, today } = plan;
  const holding = tellHolding(plan);
  return [
    sentences(
      `It costs ${countOf(months[0].price, "point")} today. You hold ${formatPoints(account.balance)} in ${account.name}${rate === null ? "" : `, and earn ${formatPoints(rate)} a month`}.`,
      plan.sources.length > 0 &&
        `You can also transfer from ${listed(plan.sources.map(sourceText))}.`,
      tellStaleness({ ...account, today }),
      changesText(plan),
      toReach &&
        `The least that gets you there is ${formatPoints(toReach.rate)} a month, in ${monthName(plan, toReach.t)}${lapseEffect(plan).movesRate ? ", and that counts on keeping points that an expiry rule takes" : ""}.`,
    ),
    transfersText(plan),
    sentences(
      tellCash(plan).text,
      !plan.cash.cashIsCheaper &&
        (plan.cash.isTie
          ? "So the two are level."
          : `So points ${plan.booking ? "are" : "would be"} the better value${plan.booking ? "" : ", if you had enough"}.`),
    ),
    holding &&
      sentences(
        holding.reason,
        "That is a reason to hold them.",
        holding.against &&
          `Against that: ${holding.against[0].toLowerCase()}${holding.against.slice(1)}`,
      ),
  ]
    .filter(Boolean)
    .join("\n\n");
};
