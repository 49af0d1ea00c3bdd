import { useRef } from "react";
import { admitPress } from "./TapShield";

/** A press handler that acts once for a double tap, and not again until the work that it returned is over. */
export const useSinglePress = (onPress) => {
  const isWorking = useRef(false);
  return (event) => {
    if (isWorking.current || !admitPress(event?.nativeEvent)) return;
    const work = onPress();
    if (!work?.finally) return;
    isWorking.current = true;
    work.finally(() => {
      isWorking.current = false;
    });
  };
};
