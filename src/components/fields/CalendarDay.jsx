import { themedStyles } from "@assets/theme";
import { formatDay } from "@core";
import StyledText from "../StyledText";
import TouchTarget from "../TouchTarget";

const CalendarDay = ({ date, state, marking, onPress }) => {
  const styles = useStyles();
  return (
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
};

export default CalendarDay;

const useStyles = themedStyles((colors) => ({
  day: { alignItems: "center", justifyContent: "center", borderRadius: 22 },
  selected: { backgroundColor: colors.selected },
}));
