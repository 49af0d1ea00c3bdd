import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP, squareAround } from "./doubleTap";

let square = null;
let timer;
const listeners = new Set();

const cover = (next) => {
  square = next;
  listeners.forEach((listener) => listener());
};

const subscribe = (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) square = null;
  };
};

const isCovered = (x, y) =>
  square !== null &&
  x >= square.left &&
  x <= square.left + square.width &&
  y >= square.top &&
  y <= square.top + square.height;

/**
 * Shields the point of a press, and says whether the press may act. One that
 * lands before the shield is drawn may not. A screen reader's press has no point.
 */
export const admitPress = ({ pageX, pageY } = {}) => {
  if (pageX === undefined) return true;
  if (isCovered(pageX, pageY)) return false;
  cover(squareAround(pageX, pageY));
  clearTimeout(timer);
  timer = setTimeout(() => cover(null), DOUBLE_TAP.ms);
  return true;
};

/** Takes the second tap of a double tap, whatever is now under it. The app and each native modal end with one. */
const TapShield = () => {
  const place = useSyncExternalStore(subscribe, () => square);
  return (
    place && (
      <View
        testID="tap-shield"
        aria-hidden
        onStartShouldSetResponder={() => true}
        style={[styles.shield, place]}
      />
    )
  );
};

export default TapShield;

const styles = StyleSheet.create({ shield: { position: "absolute" } });
