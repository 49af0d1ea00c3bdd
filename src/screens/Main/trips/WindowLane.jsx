import { View } from "react-native";
import { themedStyles, useColors } from "@assets/theme";
import StyledText from "@components/StyledText";
import WrappingRow from "@components/WrappingRow";
import { cautiousPlan, HORIZON_MONTHS, tellWindow, tracePlan } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectPlan } from "@redux/selectors";

const FILLS = { sure: "good", ifAlive: "warning" };

const share = (months) => `${(months / HORIZON_MONTHS) * 100}%`;

const WindowLane = ({ trip }) => {
  const colors = useColors();
  const styles = useStyles();
  const stored = useFocusedSelector(selectPlan, trip.id);
  if (!stored) return null;
  const plan = cautiousPlan(stored);
  return (
    <View style={styles.lane}>
      <WrappingRow spread>
        <StyledText look="label" style={styles.words}>
          {trip.name}
        </StyledText>
        <StyledText look="caption" style={styles.words}>
          {tellWindow(plan)}
        </StyledText>
      </WrappingRow>
      <View style={styles.track} aria-hidden>
        {tracePlan(plan).shading.map(({ from, to, state }) => (
          <View
            key={from}
            style={[
              styles.span,
              {
                left: share(from),
                width: share(to - from),
                backgroundColor: colors[FILLS[state]],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
};

export default WindowLane;

const useStyles = themedStyles((colors) => ({
  lane: { gap: 3 },
  words: { flexShrink: 1 },
  track: {
    height: 10,
    borderRadius: 3,
    overflow: "hidden",
    backgroundColor: colors.quiet,
  },
  span: { position: "absolute", height: 10, minWidth: 4 },
}));
