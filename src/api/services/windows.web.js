import { DATABASE_NAME } from "./storedKeys";

/** Lets browser tabs take turns at the stored data, and hear of each other's saves. */
export const openWindows = () => {
  const channel = new BroadcastChannel(DATABASE_NAME);
  return {
    alone: (task) => navigator.locks.request(DATABASE_NAME, task),
    announce: () => channel.postMessage(null),
    listen: (listener) => channel.addEventListener("message", listener),
  };
};
