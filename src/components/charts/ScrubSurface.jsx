import { useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** Reports sideways drags and taps as an x position, and screen-reader swipes as steps. */
const ScrubSurface = ({ onPoint, onStep, ...props }) => {
  const gesture = useMemo(() => {
    const report = ({ x }) => onPoint(x);
    // A drag that starts up or down fails, which leaves it to the page's scroll.
    const drag = Gesture.Pan()
      .withTestId("chart-drag")
      .activeOffsetX([-6, 6])
      .failOffsetY([-10, 10])
      .runOnJS(true)
      .onStart(report)
      .onUpdate(report);
    return Gesture.Race(
      drag,
      Gesture.Tap().maxDistance(10).runOnJS(true).onStart(report),
    );
  }, [onPoint]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        {...props}
      />
    </GestureDetector>
  );
};

export default ScrubSurface;
