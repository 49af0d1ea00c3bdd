import { StyleSheet, View } from "react-native";
import { LeftIcon, RightIcon } from "@assets/icons";
import IconButton from "../IconButton";
import StyledText from "../StyledText";

/** Moves a calendar back or on by one `unit`: "month" or "year". */
const CalendarStepper = ({ unit, text, onStep }) => (
  <View style={styles.stepper}>
    <IconButton
      name={`Previous ${unit}`}
      Icon={LeftIcon}
      repeats
      onPress={() => onStep(-1)}
    />
    <View aria-live="polite" style={styles.shown}>
      <StyledText look="title">{text}</StyledText>
    </View>
    <IconButton
      name={`Next ${unit}`}
      Icon={RightIcon}
      repeats
      onPress={() => onStep(1)}
    />
  </View>
);

export default CalendarStepper;

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  shown: { minWidth: 44, alignItems: "center" },
});
