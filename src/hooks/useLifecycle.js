import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { checkClock } from "@redux/slices/clockSlice";
import { wakeUp } from "@redux/upkeep";

const MINUTE_MS = 60000;

const selectStage = ({ records }) => {
  if (!records.isLoaded) return "loading";
  return records.settings.disclaimerAccepted ? "main" : "firstRun";
};

/** Loads storage and keeps the clock current. Returns "loading", "firstRun" or "main". */
export const useLifecycle = () => {
  const dispatch = useDispatch();

  useEffect(() => {
    let timer;
    // On the minute, so that midnight is noticed as it strikes.
    const waitForMinute = () => {
      timer = setTimeout(
        () => {
          dispatch(checkClock());
          waitForMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    waitForMinute();
    dispatch(wakeUp());
    const foreground = AppState.addEventListener("change", (status) => {
      if (status === "active") dispatch(wakeUp());
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [dispatch]);

  return useSelector(selectStage);
};
