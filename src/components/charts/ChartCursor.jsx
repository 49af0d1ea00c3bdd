import { View } from "react-native";
import { themedStyles } from "@assets/theme";

// Plain views, so that a drag moves three boxes and never redraws the chart.
const ChartCursor = ({
  layout: { plot, x, y },
  point: { t, held, price },
  showsHeld,
}) => {
  const styles = useStyles();
  const at = (value) => ({ transform: [{ translateY: y(value) - plot.top }] });
  return (
    <View
      style={[
        styles.rule,
        {
          top: plot.top,
          height: plot.bottom - plot.top,
          transform: [{ translateX: x(t) }],
        },
      ]}
    >
      <View style={[styles.dot, styles.cost, at(price)]} />
      {showsHeld && <View style={[styles.dot, styles.held, at(held)]} />}
    </View>
  );
};

export default ChartCursor;

const useStyles = themedStyles((colors) => ({
  rule: {
    position: "absolute",
    left: -0.5,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
  dot: {
    position: "absolute",
    top: -3.5,
    left: -3,
    width: 7,
    height: 7,
    borderRadius: 4,
  },
  held: { backgroundColor: colors.held },
  cost: { backgroundColor: colors.cost },
}));
