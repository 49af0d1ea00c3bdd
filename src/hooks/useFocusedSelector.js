import { useNavigation } from "@react-navigation/native";
import { useEffect, useReducer, useRef } from "react";
import { useSelector, useStore } from "react-redux";

/**
 * A selector's value while its screen is in front. A covered screen does no work,
 * and on its return draws again only what has changed.
 */
export const useFocusedSelector = (selector, argument) => {
  const navigation = useNavigation();
  const store = useStore();
  const [, redraw] = useReducer((count) => count + 1, 0);
  const last = useRef(null);
  const select = (state) =>
    navigation.isFocused() || !last.current
      ? selector(state, argument)
      : last.current.value;
  const value = useSelector(select);
  last.current = { value, select };

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        if (last.current.select(store.getState()) !== last.current.value)
          redraw();
      }),
    [navigation, store],
  );
  return value;
};
