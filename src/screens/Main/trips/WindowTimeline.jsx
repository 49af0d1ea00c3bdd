import { StyleSheet, View } from "react-native";
import Card from "@components/cards/Card";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import { HORIZON_MONTHS, monthName } from "@core";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectToday } from "@redux/selectors";
import WindowLane from "./WindowLane";

const renderLane = (trip) => <WindowLane key={trip.id} trip={trip} />;

/** Each trip's bookable months, on one time axis. */
const WindowTimeline = ({ trips }) => {
  const today = useFocusedSelector(selectToday);
  return (
    <Card>
      <StyledText look="title">When each can be booked</StyledText>
      <View style={styles.axis} aria-hidden>
        {[0, HORIZON_MONTHS / 2, HORIZON_MONTHS].map((t) => (
          <StyledText key={t} look="caption" style={styles.tick}>
            {monthName({ today }, t)}
          </StyledText>
        ))}
      </View>
      <ShowMoreList
        items={trips}
        count={5}
        noun="trips on the timeline"
        renderItem={renderLane}
      />
    </Card>
  );
};

export default WindowTimeline;

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between", gap: 8 },
  tick: { flexShrink: 1 },
});
