import { useDispatch } from "react-redux";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import StyledText from "@components/StyledText";
import {
  openPhoneSettings,
  scheduleReminders,
  turnOnReminders,
} from "@redux/slices/remindersSlice";

const ReminderStatus = ({ permission, hasFailed, canHibernate }) => {
  const dispatch = useDispatch();
  const buttonFor = (label, thunk) => (
    <Button look="small" label={label} onPress={() => dispatch(thunk())} />
  );

  if (permission !== "allowed") {
    return (
      <Notice
        tone="warning"
        text="Reminders are off, because notifications are not allowed."
      >
        {buttonFor("Allow reminders", turnOnReminders)}
      </Notice>
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        text="Reminders could not be scheduled, so do not rely on them."
      >
        {buttonFor("Schedule again", scheduleReminders)}
      </Notice>
    );
  }
  return (
    <>
      <StyledText look="muted">
        Reminders are on. They come at about 9 in the morning, 30 days before, 7
        days before and on each last safe date.
      </StyledText>
      {canHibernate && (
        <Notice text="Android stops the reminders of an app that you have not opened for a few months. To keep them, turn off “Pause app activity if unused” or “Manage app if unused” in this app's settings.">
          {buttonFor("Open the app's settings", openPhoneSettings)}
        </Notice>
      )}
    </>
  );
};

export default ReminderStatus;
