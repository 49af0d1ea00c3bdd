import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import colors from "@assets/colors";
import { LeftIcon, RightIcon } from "@assets/icons";

import { TOUCH } from "@assets/theme";
import { formatMonth, shiftMonths } from "@core";
import Button from "../Button";
import Card from "../cards/Card";
import StyledText from "../StyledText";
import IconButton from "../IconButton";
import CalendarDay from "./CalendarDay";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const THEME = {
  "stylesheet.calendar.main": {
    container: { minHeight: 6 * TOUCH },
    week: { flexDirection: "row" },
  },
};

const noHeader = () => null;

// The library's own header and days are too small for a thumb, and unnamed.
const DayPicker = ({ selected, today, latest, onPick, onClose }) => {
  const [shown, setShown] = useState(selected ?? today);
  return (
    <Modal transparent aria-label="Calendar" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Card style={styles.card}>
          <View style={styles.head}>
            <IconButton
              name="Previous month"
              Icon={LeftIcon}
              onPress={() => setShown(shiftMonths(shown, -1))}
            />
            <StyledText look="title" aria-live="polite">
              {formatMonth(shown)}
            </StyledText>
            <IconButton
              name="Next month"
              Icon={RightIcon}
              onPress={() => setShown(shiftMonths(shown, 1))}
            />
          </View>
          <View style={styles.head} aria-hidden>
            {WEEKDAYS.map((day) => (
              <StyledText
                key={day}
                look="caption"

                style={styles.weekday}
              >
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
      </View>
    </Modal>
  );
};

export default DayPicker;

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    backgroundColor: colors.scrim,
  },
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
  weekday: { flex: 1, textAlign: "center" },
});
