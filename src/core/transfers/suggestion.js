import { LIMITS } from "../limits";
import { planTrip } from "../plan/planTrip";
import { findById } from "../records/lookup";
import { countLinks } from "../trips/tripEdits";
import { listed, monthName } from "../wording/phrases";
import { averageYield, linkOn } from "./linkTerms";

/** The links into a trip's currency, from currencies that exist. */
export const linksInto = (records, currencyId) =>
  records.transferLinks.filter(
    (link) =>
      link.toCurrencyId === currencyId &&
      findById(records.currencies, link.fromCurrencyId),
  );

/** For each source that the plan does not count yet, its best link. */
const candidatesFor = (records, plan) => {
  const seen = new Set(plan.sources.map(({ account }) => account.id));
  const yieldOf = (link) => averageYield(linkOn(link, plan.today));
  return linksInto(records, plan.currencyId)
    .sort((a, b) => yieldOf(b) - yieldOf(a))
    .filter(
      ({ fromCurrencyId }) =>
        !seen.has(fromCurrencyId) && seen.add(fromCurrencyId),
    )
    .slice(0, LIMITS.linksOnTrip - plan.sources.length);
};

/**
 * Links that a trip does not count and that would bring its month forward: their `linkIds`,
 * and a sentence. Null when none would. `input` is what `planTrip` is handed.
 */
export const suggestLinks = (input, plan) => {
  const { records, tripId } = input;
  const candidates = candidatesFor(records, plan);
  if (!candidates.length) return null;
  const planWith = (links) => {
    const counted = countLinks(records, {
      tripId,
      linkIds: links.map(({ id }) => id),
      isCounted: true,
    });
    return planTrip({ ...input, records: { ...records, ...counted } });
  };
  const { booking } = planWith(candidates);
  if (!booking || booking.t >= plan.booking?.t) return null;

  const needed = candidates.filter((link) =>
    booking.transfers.some((sent) => sent.link.id === link.id),
  );
  const names = listed(
    needed.map(
      (link) => findById(records.currencies, link.fromCurrencyId).name,
    ),
  );
  const { lapsesFirst } = planWith(needed).answer;
  return {
    linkIds: needed.map(({ id }) => id),
    text: `With a transfer from ${names}, you could book ${booking.t ? `in ${monthName(plan, booking.t)}` : "today"}${lapsesFirst ? ", if no points lapse first" : ""}.`,
  };
};
