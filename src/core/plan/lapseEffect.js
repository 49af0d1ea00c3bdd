import { HORIZON_MONTHS } from "../limits";
import { oncePer } from "../records/lookup";

const sentIn = ({ booking }) =>
  booking?.transfers.map(({ link, sent }) => [link.id, sent]).join();

const isLeftAlone = ({ booking, sources }, { account }) =>
  Boolean(booking) &&
  sources.some((source) => source.account.id === account.id) &&
  !booking.transfers.some((transfer) => transfer.account.id === account.id);

/**
 * What letting expiry rules lapse does to a plan: whether it `movesMonth`, `closesWindow` sooner, or
 * changes what is sent (`movesTransfers`), the target or the rate needed. `lapses` has the first of
 * each account, and `cause` the largest that comes in time to matter, among the accounts that the
 * booking uses if it can. `expiredInUse` is one of those that has already passed.
 */
export const lapseEffect = oncePer((plan) => {
  const { lapsed, answer, today } = plan;
  if (!lapsed) return { lapses: [] };
  const lapses = lapsed.lapses.filter(
    (lapse) =>
      lapse ===
      lapsed.lapses.find(({ account }) => account.id === lapse.account.id),
  );
  const movesMonth = answer.lapsesFirst;
  const closesWindow = answer.lastBookableMonthIfLapsed !== null;
  const mattersUntil = closesWindow
    ? lapsed.lastBookable + 1
    : (plan.booking?.t ?? HORIZON_MONTHS);
  const [cause = lapses[0]] = lapses
    .filter(({ t }) => t <= mattersUntil)
    .sort(
      (a, b) =>
        isLeftAlone(plan, a) - isLeftAlone(plan, b) || a.points - b.points,
    );
  return {
    lapses,
    cause,
    expiredInUse: lapses.find(
      (lapse) => lapse.date < today && !isLeftAlone(plan, lapse),
    ),
    hasExpired: cause.date < today,
    movesMonth,
    closesWindow,
    movesTransfers: !movesMonth && sentIn(plan) !== sentIn(lapsed),
    movesTarget: plan.target?.shortfall !== lapsed.target?.shortfall,
    movesRate: !movesMonth && plan.toReach?.rate !== lapsed.toReach?.rate,
  };
});
