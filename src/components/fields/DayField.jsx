import { useState } from "react";
import { Keyboard } from "react-native";
import { CalendarIcon } from "@assets/icons";
import { formatDay, readDay, tidyDay } from "@core";
import { loadLate } from "@utils/loadLate";
import IconButton from "../IconButton";
import TextField from "./TextField";

const DayPicker = loadLate(() => import("./DayPicker"));

/** A date that can be typed, since it may be years back, or picked from a calendar. */
const DayField = ({ today, latest, ...props }) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handlePick = (day) => {
    props.onChange(formatDay(day));
    setIsOpen(false);
  };

  return (
    <>
      <TextField
        placeholder="Day, month and year"
        tidy={tidyDay}
        accessory={
          <IconButton
            name={`Calendar for ${props.label}`}
            Icon={CalendarIcon}
            fill="card"
            onPress={handleOpen}
          />
        }
        {...props}
      />
      {isOpen && (
        <DayPicker
          selected={readDay(props.value).value}
          today={today}
          latest={latest}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DayField;
