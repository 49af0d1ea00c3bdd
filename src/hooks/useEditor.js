import { useLeaveGuard } from "./useLeaveGuard";
import { useSave } from "./useSave";
import { useTypedForm } from "./useTypedForm";

/** A screen that edits one record: a typed form that asks before its text is lost. */
export const useEditor = (definition, onValid) => {
  const save = useSave();
  const form = useTypedForm(definition, onValid);
  const leave = useLeaveGuard(form.formState.isDirty, form.isSaving);

  /** Resolves to whether the save landed. `go` leaves the screen, and `doneText` is a toast. */
  const saveAndLeave = async (thunk, input, go, doneText) => {
    const hasLanded = await save(thunk, input, doneText);
    if (hasLanded) leave(go);
    return hasLanded;
  };
  return { form, saveAndLeave, leave };
};
