import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import { formatDay } from "@core";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const CalendarDay = ({ date, state, marking, onPress }) => (
  <TouchTarget
    aria-label={formatDay(date.dateString)}
    disabled={state === "disabled"}
    onPress={() => onPress(date)}
    style={[styles.day, marking?.selected && styles.selected]}
  >
    <StyledText look={state === "today" ? "title" : "body"}>
      {date.day}
    </StyledText>
  </TouchTarget>
);

export default CalendarDay;

const styles = StyleSheet.create({
  day: { alignItems: "center", justifyContent: "center", borderRadius: 22 },
  selected: { backgroundColor: colors.sky },
});
