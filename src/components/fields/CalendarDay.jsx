import { StyleSheet } from "react-native";
import colors from "@assets/colors";
import { formatDay } from "@core";
import Copy from "../Copy";
import Tap from "../Tap";

const CalendarDay = ({ date, state, marking, onPress }) => (
  <Tap
    aria-label={formatDay(date.dateString)}
    disabled={state === "disabled"}
    onPress={() => onPress(date)}
    style={[styles.day, marking?.selected && styles.selected]}
  >
    <Copy look={state === "today" ? "title" : "body"}>{date.day}</Copy>
  </Tap>
);

export default CalendarDay;

const styles = StyleSheet.create({
  day: { alignItems: "center", justifyContent: "center", borderRadius: 22 },
  selected: { backgroundColor: colors.sky },
});
