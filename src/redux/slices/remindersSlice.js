import { createSlice } from "@reduxjs/toolkit";
import { planReminders } from "@core";
import { selectDollarSign } from "../selectors";

// Reminders are an extra: a refusal or a failure shows in Settings and stops nothing.
const noting = (task) => () => async (dispatch, getState, services) => {
  try {
    dispatch(remindersChanged(await task(services, getState())));
  } catch {
    dispatch(remindersChanged({ hasFailed: true }));
  }
};

export const checkPermission = noting(async ({ reminders }) => ({
  permission: await reminders.readPermission(),
  canHibernate: reminders.canHibernate,
}));

export const askPermission = noting(async ({ reminders }) => ({
  permission: await reminders.askPermission(),
}));

/** The system asks only once. After a refusal, only its settings can allow them. */
export const turnOnReminders = noting(async ({ reminders }) => {
  const permission = await reminders.askPermission();
  if (permission === "off") await reminders.openSettings();
  return { permission };
});

export const openPhoneSettings = noting(async ({ reminders }) => {
  await reminders.openSettings();
  return {};
});

export const watchReminderTaps =
  (onTap) =>
  (dispatch, getState, { reminders }) =>
    reminders.onTap(onTap);

export const scheduleReminders = noting(
  async ({ reminders, readClock }, state) => {
    const { records } = state;
    const hasGaps = ["currencies", "balanceUpdates", "expectedChanges"].some(
      (name) => records.troubles[name],
    );
    const { permission } = state.reminders;
    // Reminders for records that failed to load are the only trace of them, so they stay.
    if (hasGaps || permission === "unavailable") return {};
    const dollarSign = selectDollarSign(state);
    // iOS rejects scheduling without permission. What was set before is cleared, or it would go out of date.
    await reminders.replaceAll(
      permission === "allowed"
        ? planReminders({ ...readClock(), records, dollarSign })
        : [],
    );
    return { hasFailed: false };
  },
);

const remindersSlice = createSlice({
  name: "reminders",
  initialState: {
    permission: "unknown",
    canHibernate: false,
    hasFailed: false,
  },
  reducers: {
    remindersChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { remindersChanged } = remindersSlice.actions;
export default remindersSlice.reducer;
