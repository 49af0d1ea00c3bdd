import { createListenerMiddleware } from "@reduxjs/toolkit";
import { selectDollarSign, selectLosses } from "./selectors";
import { checkClock } from "./slices/clockSlice";
import { reloadRecords } from "./slices/recordsSlice";
import {
  askPermission,
  checkPermission,
  scheduleReminders,
} from "./slices/remindersSlice";
import { gradingEnded } from "./slices/storageSlice";
import { restorePurchase } from "./thunks/billingThunks";
import { finishUnsavedEdits } from "./thunks/draftThunks";
import { gradeVerdicts } from "./thunks/verdictThunks";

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
    dispatch(finishUnsavedEdits(IN_BACKGROUND)).catch(tryLater),
    dispatch(checkPermission()),
    dispatch(restorePurchase(IN_BACKGROUND)).catch(tryLater),
    dispatch(gradeInBackground()),
  ]);
};

// Updates that are missing would seem to prove things that never happened.
const hasEveryUpdate = (state) => {
  const { troubles, replaced } = selectLosses(state);
  return !troubles.balanceUpdates && !replaced.includes("balanceUpdates");
};

export const gradeInBackground = () => async (dispatch, getState) => {
  try {
    if (getState().records.verdicts.length && hasEveryUpdate(getState()))
      await dispatch(gradeVerdicts(null, IN_BACKGROUND));
    if (getState().storage.gradingFailure) dispatch(gradingEnded());
  } catch ({ code, message }) {
    dispatch(gradingEnded({ code, message }));
  }
};

const hasExpiryDate = ({ records }) =>
  records.currencies.some(({ expiryType }) =>
    ["fixed", "inactivity"].includes(expiryType),
  ) || records.expectedChanges.some(({ kind }) => kind === "expire");

const wantsMonthly = ({ records }) => Boolean(records.settings.monthlyReminder);

const reminderInputs = (state) => [
  state.records.currencies,
  state.records.balanceUpdates,
  state.records.expectedChanges,
  selectDollarSign(state),
  wantsMonthly(state),
  state.clock.today,
  state.clock.zoneOffset,
  state.reminders.permission,
];

const gradingInputs = (state) => [
  state.records.verdicts,
  state.records.balanceUpdates,
  state.clock.today,
  hasEveryUpdate(state),
];

const changed = (inputs, now, before) => {
  const old = inputs(before);
  return inputs(now).some((input, at) => input !== old[at]);
};

/** Middleware that keeps reminders and automatic grades in step with the records and the clock. */
export const makeUpkeep = (services) => {
  const { middleware, startListening } = createListenerMiddleware();
  const when = (holds, makeAction) =>
    startListening({
      predicate: (action, now, before) =>
        now.records.isLoaded && holds(now, before),
      effect: (action, { dispatch }) => dispatch(makeAction()),
    });

  when(
    (now, before) =>
      before.records.isLoaded &&
      [hasExpiryDate, wantsMonthly].some(
        (wants) => !wants(before) && wants(now),
      ),
    askPermission,
  );
  when(
    (now, before) =>
      now.reminders.permission !== "unknown" &&
      changed(reminderInputs, now, before),
    scheduleReminders,
  );
  // The first grading is left to `wakeUp`, so that the first screen does not wait for it.
  when(
    (now, before) =>
      before.records.isLoaded && changed(gradingInputs, now, before),
    gradeInBackground,
  );
  // Some browsers put this to the user, so it waits until there is something to keep.
  when(
    (now, before) =>
      now.records.currencies.length > 0 && !before.records.currencies.length,
    () => () => services.askToKeepStorage().catch(tryLater),
  );
  return middleware;
};
