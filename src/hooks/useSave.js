import { useCallback } from "react";
import Toast from "react-native-toast-message";
import { useDispatch } from "react-redux";
import { useDialog } from "./useDialog";

export const announce = (text) => Toast.show({ type: "done", text1: text });

export const tellSaveFailure = ({ code, message }) =>
  code === "refused"
    ? message
    : `The device's storage failed (${message}). If it is full, free some space and try again.`;

/** Runs a saving thunk and resolves to whether it landed. The user is told when it did not. */
export const useSave = () => {
  const dispatch = useDispatch();
  const { confirm, tell } = useDialog();

  return useCallback(
    (thunk, input, doneText) => {
      const attempt = async (options) => {
        try {
          await dispatch(thunk(input, options));
          if (doneText) announce(doneText);
          return true;
        } catch (error) {
          if (error.code === "unreadable") {
            const agreed = await confirm({
              title: "Replace data that cannot be read?",
              message: `${error.message} Saving now replaces them for good. Restarting the app may bring them back.`,
              action: "Replace and save",
            });
            return Boolean(agreed) && attempt({ overUnreadable: true });
          }
          await tell(
            "Not saved",
            `${tellSaveFailure(error)} Nothing was changed.`,
          );
          return false;
        }
      };
      return attempt();
    },
    [dispatch, confirm, tell],
  );
};
