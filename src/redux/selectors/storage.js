export const selectTroubles = (state) => state.records.troubles;
