import { createSlice } from "@reduxjs/toolkit";

export const checkClock =
  () =>
  (dispatch, getState, { readClock }) =>
    dispatch(clockRead(readClock()));

const clockSlice = createSlice({
  name: "clock",
  initialState: null,
  reducers: { clockRead: (state, { payload }) => payload },
});

const { clockRead } = clockSlice.actions;
export default clockSlice.reducer;
