import { useIsFocused } from "@react-navigation/native";
import { useRef } from "react";
import { useSelector } from "react-redux";

/** A selector's value while its screen is in front. A covered screen does no work until it returns. */
export const useFocusedSelector = (selector, argument) => {
  const isFocused = useIsFocused();
  const last = useRef(null);
  const value = useSelector((state) =>
    isFocused || !last.current ? selector(state, argument) : last.current.value,
  );
  last.current = { value };
  return value;
};
