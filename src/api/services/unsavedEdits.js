// A phone lets a write finish after the app is left, so no edit needs noting elsewhere.
export const unsavedEdits = {
  note: () => {},
  forget: () => {},
  list: () => [],
};
