import { useDispatch } from "react-redux";
import Action from "@components/Action";
import Notice from "@components/cards/Notice";
import Copy from "@components/Copy";
import { useLive } from "@hooks/useLive";
import { selectReminders } from "@redux/selectors";
import {
  scheduleReminders,
  turnOnReminders,
} from "@redux/slices/remindersSlice";

const ReminderStatus = () => {
  const dispatch = useDispatch();
  const { permission, hasFailed } = useLive(selectReminders);

  if (permission === "unavailable") {
    return (
      <Copy look="muted">
        Reminders need the phone app. In a browser, watch the badges on
        Currencies.
      </Copy>
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        text="Reminders could not be scheduled, so do not rely on them."
      >
        <Action
          look="small"
          label="Schedule again"
          onPress={() => dispatch(scheduleReminders())}
        />
      </Notice>
    );
  }
  if (permission === "allowed") {
    return (
      <Copy look="muted">
        Reminders are on. They come at 9 in the morning, 30 days before, 7 days
        before and on each last safe date.
      </Copy>
    );
  }
  return (
    <Notice
      tone="warning"
      text="Reminders are off, because notifications are not allowed."
    >
      <Action
        look="small"
        label="Allow reminders"
        onPress={() => dispatch(turnOnReminders())}
      />
    </Notice>
  );
};

export default ReminderStatus;
