// A phone has no reload or tab to close.
export const useUnloadWarning = () => {};
