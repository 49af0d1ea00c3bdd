import { restorePurchase } from "./thunks/billingThunks";
import { selectDollarSign } from "./selectors";
import { checkClock } from "./slices/clockSlice";
import { reloadRecords } from "./slices/recordsSlice";
import { gradeVerdicts } from "./thunks/verdictThunks";
import {
  askPermission,
  checkPermission,
  scheduleReminders,
} from "./slices/remindersSlice";

// Work that the user did not ask for. It never writes over a collection that
// failed to load, and what fails now is tried again at the next change or launch.
const IN_BACKGROUND = { inBackground: true };
const tryLater = () => {};

export const catchUp = () => (dispatch) =>
  dispatch(reloadRecords()).catch(tryLater);

/** Runs at launch, and whenever the app returns to the foreground. */
export const wakeUp = () => async (dispatch) => {
  dispatch(checkClock());
  await dispatch(catchUp());
  await Promise.all([
    dispatch(checkPermission()),
    dispatch(restorePurchase(IN_BACKGROUND)).catch(tryLater),
  ]);
};

const hasExpiryRule = ({ records }) =>
  records.currencies.some(({ expiryType }) => expiryType !== "none");

const reminderInputs = (state) => [
  state.records.currencies,
  state.records.balanceUpdates,
  selectDollarSign(state),
  state.clock.today,
  state.clock.zoneOffset,
  state.reminders.permission,
];

const gradingInputs = ({ records, clock }) => [
  records.verdicts,
  records.balanceUpdates,
  clock.today,
];

/** Middleware that keeps reminders and automatic grades in step with the records and the clock. */
export const upkeep =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const before = getState();
    const result = next(action);
    const after = getState();
    if (!after.records.isLoaded) return result;

    const changed = (inputs) => {
      const old = inputs(before);
      return inputs(after).some((input, at) => input !== old[at]);
    };
    if (
      before.records.isLoaded &&
      !hasExpiryRule(before) &&
      hasExpiryRule(after)
    )
      dispatch(askPermission());
    if (changed(reminderInputs) && after.reminders.permission !== "unknown")
      dispatch(scheduleReminders());
    if (changed(gradingInputs) && after.records.verdicts.length)
      dispatch(gradeVerdicts(null, IN_BACKGROUND)).catch(tryLater);
    return result;
  };
