import { useState } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { TOUCH } from "@assets/theme";
import { formatMonth, shiftMonths } from "@core";
import { useAnnouncement } from "@utils/useAnnouncement";
import Button from "../Button";
import Card from "../cards/Card";
import Scrim from "../frames/Scrim";
import StyledText from "../StyledText";
import CalendarDay from "./CalendarDay";
import CalendarStepper from "./CalendarStepper";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const THEME = {
  calendarBackground: "transparent",
  "stylesheet.calendar.main": {
    container: { minHeight: 6 * TOUCH },
    week: { flexDirection: "row" },
  },
};

const noHeader = () => null;

// The library's own header and days are too small for a thumb, and unnamed.
const DayPicker = ({ selected, today, latest, onPick, onClose }) => {
  const [shown, setShown] = useState(selected ?? today);
  const [month, year] = formatMonth(shown).split(" ");
  // iOS has no live regions.
  useAnnouncement(Platform.OS === "ios" && formatMonth(shown));
  return (
    <Modal transparent aria-label="Calendar" onRequestClose={onClose}>
      <Scrim>
        <Card style={styles.card}>
          <View style={[styles.head, styles.steppers]}>
            <CalendarStepper
              unit="month"
              text={month}
              onStep={(step) => setShown(shiftMonths(shown, step))}
            />
            <CalendarStepper
              unit="year"
              text={year}
              onStep={(step) => setShown(shiftMonths(shown, 12 * step))}
            />
          </View>
          <View style={styles.head} aria-hidden>
            {WEEKDAYS.map((day) => (
              <StyledText key={day} look="caption" style={styles.weekday}>
                {day[0]}
              </StyledText>
            ))}
          </View>
          <Calendar
            initialDate={shown}
            maxDate={latest}
            markedDates={selected ? { [selected]: { selected: true } } : {}}
            onDayPress={({ dateString }) => onPick(dateString)}
            hideExtraDays
            customHeader={noHeader}
            dayComponent={CalendarDay}
            theme={THEME}
          />
          <Button
            look="quiet"
            label="Cancel"
            onPress={onClose}
            style={styles.cancel}
          />
        </Card>
      </Scrim>
    </Modal>
  );
};

export default DayPicker;

const styles = StyleSheet.create({
  cancel: { margin: 8 },
  // Seven 44-point days need nearly all of a 320-point screen.
  card: {
    width: "100%",
    maxWidth: 350,
    paddingHorizontal: 0,
    paddingVertical: 6,
    gap: 2,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  steppers: { flexWrap: "wrap", justifyContent: "space-around" },
  weekday: { flex: 1, textAlign: "center" },
});
