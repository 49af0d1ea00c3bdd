import { countOf, unexplainedDrop } from "@core";
import { useDialog } from "./useDialog";

/** Resolves to whether an update is flagged, asking about an unflagged drop. Undefined when the user backs out. */
export const useDropQuestion = (updates) => {
  const { ask } = useDialog();
  return async (draft) => {
    const drop = unexplainedDrop(updates, draft);
    if (!drop) return draft.isRedemption;
    return ask({
      title: "Was this a redemption or transfer?",
      message: `The balance is ${countOf(drop, "point")} lower than the update before it. Spending is left out of your earning rate; any other drop lowers it.`,
      choices: [
        { label: "Yes, I spent or moved them", value: true },
        { label: "No, just save it", value: false, look: "quiet" },
      ],
    });
  };
};
