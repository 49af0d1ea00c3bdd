import { createSlice } from "@reduxjs/toolkit";
import { recordsStored } from "./recordsSlice";

const storageSlice = createSlice({
  name: "storage",
  initialState: { notes: {}, gradingFailure: null },
  reducers: {
    gradingEnded: (state, { payload: failure = null }) => {
      state.gradingFailure = failure;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsStored, (state, { payload }) => {
      state.notes = payload.notes;
    }),
});

export const { gradingEnded } = storageSlice.actions;
export default storageSlice.reducer;
