// A phone has no address bar, and its back button reaches dialogs by itself.
export const linking = undefined;

export const isBrowserBack = () => false;
