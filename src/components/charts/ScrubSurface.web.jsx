import { useRef } from "react";
import { flushSync } from "react-dom";
import { StyleSheet, View } from "react-native";

const SLOP = 6;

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
  const press = useRef(null);

  // Rendered at once, so that the figures change in the same frame as the pointer.
  const report = ({ clientX }) =>
    flushSync(() => onPoint(clientX - press.current.left));

  const handleDown = ({
    currentTarget,
    pointerId,
    pointerType,
    clientX,
    clientY,
  }) => {
    currentTarget.setPointerCapture(pointerId);
    const isDragging = pointerType === "mouse";
    press.current = {
      left: currentTarget.getBoundingClientRect().left,
      clientX,
      clientY,
      isDragging,
    };
    if (isDragging) report({ clientX });
  };

  // A finger may be starting a scroll, so it counts only once it moves sideways or lifts.
  const handleMove = (event) => {
    const start = press.current;
    if (!start) return;
    start.isDragging ||=
      Math.abs(event.clientX - start.clientX) >
      Math.max(SLOP, Math.abs(event.clientY - start.clientY));
    if (start.isDragging) report(event);
  };

  const release = () => {
    press.current = null;
  };

  const handleUp = (event) => {
    if (press.current) report(event);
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
      onPointerMove={handleMove}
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
