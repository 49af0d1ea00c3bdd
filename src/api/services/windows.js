// A phone runs one copy of the app, so there is no other window to wait for or to tell.
export const openWindows = () => ({
  alone: (task) => task(),
  announce: () => {},
  listen: () => {},
});
