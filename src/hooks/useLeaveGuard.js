import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useDialog } from "./useDialog";
import { useUnloadWarning } from "./useUnloadWarning";

export const DISCARD_QUESTION = {
  title: "Discard your changes?",
  message: "What you typed here has not been saved.",
  action: "Discard",
  dismiss: "Keep editing",
};

/** Asks before typed text is lost. Returns a function that leaves without asking, for after a save. */
export const useLeaveGuard = (isDirty, isSaving) => {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const mayLeave = useRef(false);
  useUnloadWarning(isDirty);

  // A save under way closes the screen when it lands, and keeps what was typed when it fails.
  usePreventRemove(isDirty, async ({ data }) => {
    if (mayLeave.current || (!isSaving() && (await confirm(DISCARD_QUESTION))))
      navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    mayLeave.current = true;
    if (navigation.isFocused()) return go();
    // Going now would close whichever screen is in front.
    const stopWaiting = navigation.addListener("focus", () => {
      stopWaiting();
      go();
    });
  };
};
