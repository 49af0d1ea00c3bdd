import { dayOf } from "@core";

export const readClock = () => {
  const date = new Date();
  return {
    now: date.toISOString(),
    today: dayOf(date),
    hour: date.getHours(),
    zoneOffset: date.getTimezoneOffset(),
  };
};
