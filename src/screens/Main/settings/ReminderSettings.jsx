import Toggle from "@components/fields/Toggle";
import StyledText from "@components/StyledText";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { selectReminders, selectSettings } from "@redux/selectors";
import { saveSettings } from "@redux/thunks/settingsThunks";
import ReminderStatus from "./ReminderStatus";

const ReminderSettings = () => {
  const save = useSave();
  const status = useFocusedSelector(selectReminders);
  const { monthlyReminder = false } = useFocusedSelector(selectSettings);

  if (status.permission === "unavailable") {
    return (
      <StyledText look="muted">
        Reminders need the phone app. In a browser, watch the badges on
        Currencies.
      </StyledText>
    );
  }
  return (
    <>
      <ReminderStatus {...status} />
      <Toggle
        label="Remind me to update balances on the 1st of each month"
        value={monthlyReminder}
        onChange={(isOn) => save(saveSettings, { monthlyReminder: isOn })}
      />
    </>
  );
};

export default ReminderSettings;
