import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { selectReminders } from "@redux/selectors";
import {
  scheduleReminders,
  turnOnReminders,
} from "@redux/slices/remindersSlice";

const ReminderStatus = () => {
  const dispatch = useDispatch();
  const { permission, hasFailed } = useFocusedSelector(selectReminders);

  if (permission === "unavailable") {
    return (
      <StyledText look="muted">
        Reminders need the phone app. In a browser, watch the badges on
        Currencies.
      </StyledText>
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        text="Reminders could not be scheduled, so do not rely on them."
      >
        <Button
          look="small"
          label="Schedule again"
          onPress={() => dispatch(scheduleReminders())}
        />
      </Notice>
    );
  }
  if (permission === "allowed") {
    return (
      <StyledText look="muted">
        Reminders are on. They come at 9 in the morning, 30 days before, 7 days
        before and on each last safe date.
      </StyledText>
    );
  }
  return (
    <Notice
      tone="warning"
      text="Reminders are off, because notifications are not allowed."
    >
      <Button
        look="small"
        label="Allow reminders"
        onPress={() => dispatch(turnOnReminders())}
      />
    </Notice>
  );
};

export default ReminderStatus;
