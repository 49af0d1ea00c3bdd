import { lapseEffect } from "../plan/lapseEffect";
import { cautiousPlan } from "../plan/cautiousPlan";

const LABELS = {
  pay_cash: "Pay cash",
  hold: "Hold",
  book_points: "Book with points",
  wait: "Wait",
};

const WAITS = {
  unreachable: "Out of reach",
  waits_on_trip: "Waits on another trip",
};

const ON_EXPIRED_POINTS = {
  book_points: "Book only if the points are still there",
  hold: "Hold, if the points are still there",
};

export const recommendationLabel = (recommendation) =>
  LABELS[recommendation] ?? "No verdict yet";

/** The verdict's `label`, with any condition, and its `kind`: the recommendation, "caution" or "none". */
export const labelVerdict = (plan) => {
  const { recommendation, reach } = plan;
  const { hasExpired, expiredInUse, movesMonth, closesWindow } = lapseEffect(
    cautiousPlan(plan),
  );
  const restsOnExpired = expiredInUse || (hasExpired && movesMonth);
  if (restsOnExpired && ON_EXPIRED_POINTS[recommendation])
    return { label: ON_EXPIRED_POINTS[recommendation], kind: "caution" };
  if (recommendation === "hold" && (movesMonth || closesWindow))
    return { label: "Hold, but they expire", kind: "caution" };
  if (recommendation === "wait" && WAITS[reach])
    return { label: WAITS[reach], kind: "none" };
  return {
    label: recommendationLabel(recommendation),
    kind: recommendation ?? "none",
  };
};
