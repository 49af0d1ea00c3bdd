import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { watchReminderTaps } from "@redux/slices/remindersSlice";

/** Calls `onTap`, which must be stable, with each tapped reminder's `{ currencyId? }`, starting with one that launched the app. */
export const useReminderTaps = (onTap) => {
  const dispatch = useDispatch();
  useEffect(() => dispatch(watchReminderTaps(onTap)), [dispatch, onTap]);
};
