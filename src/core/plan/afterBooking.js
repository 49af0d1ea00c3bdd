import { datedEntries, runLedger } from "./ledger";
import { withBooking } from "./schedule";

/** The planned spends that booking in the earliest month would leave `short`, each with its `account`. */
export const spendsLeftShort = (plan) => {
  const { booking, scenario, schedule, trip } = plan;
  if (!booking) return [];
  const entries = withBooking(schedule.entries, trip, booking);
  return [plan, ...booking.transfers].flatMap(({ account, rate }) => {
    if (!account.changes) return [];
    const ledger = runLedger(account, scenario, entries, rate);
    return datedEntries(ledger)
      .filter(
        ({ kind, t, short }) => kind === "spend" && t > booking.t && short,
      )
      .map((spend) => ({ ...spend, account }));
  });
};
