import { useEffect } from "react";
import { View } from "react-native";
import { DOUBLE_TAP } from "./doubleTap";

const isPressKey = ({ key, target }) =>
  key === "Enter" || (key === " " && target.matches("button"));

/** A held or doubled Enter or Space is one press, wherever the first has moved the focus. */
const ignoreRepeatedKeys = () => {
  let pressedAt = -Infinity;
  const handleKey = (event) => {
    if (!isPressKey(event) || event.target.closest("[data-repeats]")) {
      pressedAt = -Infinity;
    } else if (event.repeat || event.timeStamp - pressedAt < DOUBLE_TAP.ms) {
      event.preventDefault();
      event.stopPropagation();
    } else {
      pressedAt = event.timeStamp;
    }
  };
  window.addEventListener("keydown", handleKey, true);
  return () => window.removeEventListener("keydown", handleKey, true);
};

const DeviceRoot = (props) => {
  useEffect(ignoreRepeatedKeys, []);
  return <View {...props} />;
};

export default DeviceRoot;
