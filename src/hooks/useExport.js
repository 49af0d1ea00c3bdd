import { useDispatch } from "react-redux";
import { deliverFile } from "@redux/thunks/exportThunks";
import { useDialog } from "./useDialog";
import { announce } from "./useSave";

const WHICH_WAY = {
  title: "Save or share?",
  message:
    "Save the file on this phone or in a drive, or send it with another app. If you share it, check that it arrives.",
  choices: [
    { label: "Save to a file", value: "save" },
    { label: "Share", value: "share", look: "quiet" },
  ],
};

/** Exports the `{ name, text, type }` that a thunk makes, and resolves to whether it is known to be out. */
export const useExport = () => {
  const dispatch = useDispatch();
  const { ask, tell } = useDialog();

  return async (makeFile) => {
    try {
      const file = await dispatch(makeFile());
      const isOut = await dispatch(deliverFile(file, () => ask(WHICH_WAY)));
      if (isOut) announce("Exported");
      return isOut;
    } catch (error) {
      const isUnsure = error.code === "unconfirmed";
      await tell(isUnsure ? "Check the file" : "Not exported", error.message);
      return false;
    }
  };
};
