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

export const scheduleReminders = noting(
  async ({ reminders, readClock }, state) => {
    const { records } = state;
    const hasGaps = ["currencies", "balanceUpdates", "expectedChanges"].some(
      (name) => records.troubles[name],
    );
    const isSupported = state.reminders.permission !== "unavailable";
    // Reminders for records that failed to load are the only trace of them, so they stay.
    if (hasGaps || !isSupported) return {};
    const wanted = planReminders({
      ...readClock(),
      records,
      dollarSign: selectDollarSign(state),
    });
    await reminders.replaceAll(wanted);
    return { hasFailed: false };
  },
);

const remindersSlice = createSlice({
  name: "reminders",
  initialState: { permission: "unknown", hasFailed: false },
  reducers: {
    remindersChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { remindersChanged } = remindersSlice.actions;
export default remindersSlice.reducer;
