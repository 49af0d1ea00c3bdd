import { useRef } from "react";
import { StyleSheet, View } from "react-native";

const KEY_STEPS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 12,
  PageDown: -12,
  End: Infinity,
  Home: -Infinity,
};

/** Reports sideways drags and taps as an x position, and arrow keys as steps. */
const ScrubSurface = ({ onPoint, onStep, ...props }) => {
  const left = useRef(null);

  const report = ({ clientX }) =>
    left.current !== null && onPoint(clientX - left.current);

  const handleDown = (event) => {
    left.current = event.currentTarget.getBoundingClientRect().left;
    event.currentTarget.setPointerCapture(event.pointerId);
    // A finger may be starting a scroll, so it counts only once it moves or lifts.
    if (event.pointerType === "mouse") report(event);
  };

  const release = () => {
    left.current = null;
  };

  const handleUp = (event) => {
    report(event);
    release();
  };

  const handleKey = (event) => {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    onStep(KEY_STEPS[event.key]);
  };

  return (
    <View
      role="slider"
      tabIndex={0}
      onPointerDown={handleDown}
      onPointerMove={report}
      onPointerUp={handleUp}
      onPointerCancel={release}
      onKeyDown={handleKey}
      style={styles.surface}
      {...props}
    />
  );
};

export default ScrubSurface;

const styles = StyleSheet.create({
  surface: { touchAction: "pan-y", userSelect: "none", cursor: "ew-resize" },
});
